import AsyncStorage from '@react-native-async-storage/async-storage';

import { recordServerTime } from '@/lib/api/server-clock';
import { HOUR_MS } from '@/lib/format/dates';
import { DiskFullError } from '@/lib/photos/errors';
import { serveAssignments } from '@/tests/support/assignment-server';
import { buildAssignment } from '@/tests/support/assignments';
import { fakeApi } from '@/tests/support/fake-api';
import { createFakePhotoFiles } from '@/tests/support/fake-photo-adapters';
import {
  failNextActionWrite,
  fillDraft,
  loadTestStore,
  storeQueuedReport,
} from '@/tests/support/offline-store';

import { launchQueue, listReportBodies, stopQueue } from './queue-launcher';

const assignment = buildAssignment();
let photoFiles: ReturnType<typeof createFakePhotoFiles>;

beforeEach(() => {
  photoFiles = createFakePhotoFiles();
  serveAssignments(assignment);
});

afterEach(stopQueue);

it('keeps the first id when a report is enqueued twice at once', async () => {
  const createId = jest.fn().mockReturnValueOnce('first').mockReturnValueOnce('second');
  const { queue } = await loadTestStore(photoFiles, { createId });
  await Promise.all([queue.enqueueReport(assignment), queue.enqueueReport(assignment)]);
  expect(queue.records.listRecords()).toMatchObject([{ reportId: 'first' }]);
});

it.each([2, -2])(
  'stamps the server’s time when the device clock is off by %d hours',
  async (errorHours) => {
    const serverTime = new Date(Date.now() - errorHours * HOUR_MS).toISOString();
    recordServerTime(serverTime);
    await storeQueuedReport(photoFiles, assignment);
    await launchQueue(photoFiles);
    expect(listReportBodies()).toMatchObject([{ client_submitted_at: serverTime }]);
  },
);

it('stores no absolute path, so that a changed document directory breaks nothing', async () => {
  await storeQueuedReport(photoFiles, assignment);
  const storedRecords = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedRecords)).not.toContain('file://');
});

it('refuses a report whose photo file is missing rather than leaving the photo out', async () => {
  const [firstName] = await storeQueuedReport(photoFiles, assignment, 3);
  photoFiles.names.delete(firstName!);
  const queue = await launchQueue(photoFiles);
  expect(queue.records.listRecords()).toMatchObject([{ refusal: 'photo_missing' }]);
  expect(listReportBodies()).toEqual([]);
});

it('neither shows nor sends another user’s report', async () => {
  await storeQueuedReport(photoFiles, assignment);
  const queue = await launchQueue(photoFiles, 'worker-2');
  expect(queue.records.listRecords()).toEqual([]);
  expect(fakeApi.requests).toEqual([]);
});

it.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['another shape', '{"formatVersion":1,"value":{"type":"report"}}'],
  ['a later format version', '{"formatVersion":2,"value":{}}'],
])('sends the other records when one holds %s', async (_, text) => {
  await AsyncStorage.setItem('user/worker-1/queue/action/assignment-0/report', text);
  await storeQueuedReport(photoFiles, assignment);
  await launchQueue(photoFiles);
  expect(listReportBodies()).toHaveLength(1);
});

describe('a full disk', () => {
  it('rejects Submit and keeps the draft', async () => {
    const store = await loadTestStore(photoFiles);
    const photoNames = await fillDraft(store, photoFiles, assignment);
    failNextActionWrite();
    await expect(store.queue.enqueueReport(assignment)).rejects.toThrow(DiskFullError);
    expect(store.drafts.getDraft(assignment.id).photoNames).toEqual(photoNames);
  });

  it('does not stop a report that is already queued', async () => {
    await storeQueuedReport(photoFiles, assignment);
    failNextActionWrite();
    expect((await launchQueue(photoFiles)).records.listRecords()).toEqual([]);
  });
});

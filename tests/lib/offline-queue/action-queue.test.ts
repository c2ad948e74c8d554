import AsyncStorage from '@react-native-async-storage/async-storage';

import { recordServerTime } from '@/lib/api/server-clock';
import { HOUR_MS } from '@/lib/format/dates';
import type { OfflineStore } from '@/lib/offline-queue/offline-store';
import { DiskFullError } from '@/lib/photos/errors';
import { buildReportResponse, serveAssignments } from '@/tests/support/assignment-server';
import { buildAssignment } from '@/tests/support/assignments';
import {
  createErrorResponse,
  failWithNetworkError,
  failWithTimeout,
  fakeApi,
  type FakeRequest,
  FakeResponse,
} from '@/tests/support/fake-api';
import { DEVICE_POSITION } from '@/tests/support/fake-device';
import { createFakePhotoFiles } from '@/tests/support/fake-photo-adapters';
import {
  failNextActionWrite,
  fillDraft,
  loadTestStore,
  storeQueuedReport,
} from '@/tests/support/offline-store';

const START_ROUTE = 'POST /assignments/assignment-1/start';
const REPORT_ROUTE = 'POST /assignments/assignment-1/report';

const assignment = buildAssignment();
const otherAssignment = buildAssignment({ id: 'assignment-2', task_id: 'task-2' });
let photoFiles: ReturnType<typeof createFakePhotoFiles>;
let runningStore: OfflineStore | undefined;

/** Stops the previous launch, starts the queue and waits for its first flush. */
async function launchQueue(userId?: string) {
  runningStore?.queue.stop();
  runningStore = await loadTestStore(photoFiles, userId ? { userId } : {});
  runningStore.queue.start({ onConfirmed: jest.fn(), onRefused: jest.fn() });
  await runningStore.queue.flush();
  return runningStore.queue;
}

const listReportBodies = () => fakeApi.getRequests(REPORT_ROUTE).map(({ body }) => body);
const listUploadedNames = () => photoFiles.putPhoto.mock.calls.map(([name]) => name);

beforeEach(() => {
  photoFiles = createFakePhotoFiles();
  serveAssignments(assignment, otherAssignment);
});

afterEach(() => {
  runningStore?.queue.stop();
});

describe('a confirmed report', () => {
  it('carries the checklist and the uploaded paths', async () => {
    await storeQueuedReport(photoFiles, assignment);
    await launchQueue();
    expect(listReportBodies()).toMatchObject([
      {
        checklist: [
          { step: 1, done: true },
          { step: 2, done: true },
        ],
        photo_paths: ['upload-1', 'upload-2'],
      },
    ]);
  });

  it('leaves no record and no file', async () => {
    await storeQueuedReport(photoFiles, assignment);
    await launchQueue();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(photoFiles.names.size).toBe(0);
  });
});

describe('a failed attempt', () => {
  it.each([
    ['a 500', createErrorResponse(500, 'internal_error')],
    ['a timeout', failWithTimeout],
    ['a 429', createErrorResponse(429, 'rate_limited')],
    ['an expired session', createErrorResponse(401, 'unauthenticated')],
    ['a proxy’s 404 page', new FakeResponse(404, '<html>')],
    ['a captive portal’s 200', new FakeResponse(200, '<html>', { 'x-server-time': undefined })],
    ['a 200 with another id', { id: 'another-report' }],
  ])('keeps the report and its photos after %s', async (_, reply) => {
    await storeQueuedReport(photoFiles, assignment);
    fakeApi.setRoute(REPORT_ROUTE, reply);
    const queue = await launchQueue();
    expect(queue.records.listRecords()).toMatchObject([{ type: 'report', refusal: null }]);
    expect(photoFiles.names.size).toBe(2);
  });

  it('repeats the same id and client_submitted_at after a lost response and a restart', async () => {
    await storeQueuedReport(photoFiles, assignment);
    fakeApi.setRoute(REPORT_ROUTE, failWithNetworkError);
    await launchQueue();
    jest.setSystemTime(Date.now() + HOUR_MS);
    await launchQueue();
    const [firstBody, secondBody] = listReportBodies();
    expect(secondBody).toEqual(firstBody);
  });

  it('resumes at the first photo that was not uploaded', async () => {
    const [firstName, secondName] = await storeQueuedReport(photoFiles, assignment);
    photoFiles.putPhoto
      .mockResolvedValueOnce(200)
      .mockRejectedValueOnce(new Error('connection lost'));
    await launchQueue();
    await launchQueue();
    expect(listUploadedNames()).toEqual([firstName, secondName, secondName]);
  });

  it('signs a new URL after storage refused an expired one', async () => {
    await storeQueuedReport(photoFiles, assignment);
    photoFiles.putPhoto.mockResolvedValueOnce(403);
    await (await launchQueue()).flush();
    expect(listReportBodies()).toMatchObject([{ photo_paths: ['upload-2', 'upload-3'] }]);
  });

  it('uploads again when the server has deleted the unattached photos', async () => {
    await storeQueuedReport(photoFiles, assignment);
    fakeApi.setRoute(REPORT_ROUTE, (request: FakeRequest) =>
      request.body.photo_paths.includes('upload-1')
        ? createErrorResponse(422, 'upload_not_found')
        : buildReportResponse(request),
    );
    const queue = await launchQueue();
    await queue.flush();
    expect(listReportBodies().at(-1).photo_paths).toEqual(['upload-3', 'upload-4']);
    expect(queue.records.listRecords()).toEqual([]);
  });

  it('is retried after 2, 4 and 8 seconds', async () => {
    await storeQueuedReport(photoFiles, assignment);
    fakeApi.setRoute(REPORT_ROUTE, failWithNetworkError);
    await launchQueue();
    const attemptCounts = [];
    for (const delayMs of [1999, 1, 3999, 1, 7999, 1]) {
      await jest.advanceTimersByTimeAsync(delayMs);
      attemptCounts.push(listReportBodies().length);
    }
    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });

  it('does not block another assignment', async () => {
    await storeQueuedReport(photoFiles, assignment);
    await storeQueuedReport(photoFiles, otherAssignment);
    fakeApi.setRoute(REPORT_ROUTE, createErrorResponse(500, 'internal_error'));
    const queue = await launchQueue();
    expect(queue.records.listRecords()).toMatchObject([{ assignment: { id: assignment.id } }]);
  });
});

describe('a refused report', () => {
  beforeEach(() => fakeApi.setRoute(REPORT_ROUTE, createErrorResponse(409, 'assignment_expired')));

  it('keeps its reason and photos after a restart, and is not sent again', async () => {
    await storeQueuedReport(photoFiles, assignment);
    await launchQueue();
    const queue = await launchQueue();
    expect(queue.records.listRecords()).toMatchObject([{ refusal: 'assignment_expired' }]);
    expect(photoFiles.names.size).toBe(2);
    expect(listReportBodies()).toHaveLength(1);
  });

  it('does not block another assignment', async () => {
    await storeQueuedReport(photoFiles, assignment);
    await storeQueuedReport(photoFiles, otherAssignment);
    await launchQueue();
    expect(fakeApi.getRequests('POST /assignments/assignment-2/report')).toHaveLength(1);
  });
});

describe('a start', () => {
  beforeEach(async () => {
    await (await loadTestStore(photoFiles)).queue.enqueueStart(assignment, DEVICE_POSITION);
    await storeQueuedReport(photoFiles, assignment);
  });

  it('holds the report back until it has been sent', async () => {
    fakeApi.setRoute(START_ROUTE, failWithNetworkError);
    await launchQueue();
    expect(listReportBodies()).toEqual([]);
  });

  it('stops holding the report back at the third server error', async () => {
    fakeApi.setRoute(START_ROUTE, createErrorResponse(500, 'internal_error'));
    const queue = await launchQueue();
    await queue.flush();
    await queue.flush();
    expect(listReportBodies()).toHaveLength(1);
  });

  it('is dropped when it is refused', async () => {
    fakeApi.setRoute(START_ROUTE, createErrorResponse(409, 'assignment_not_active'));
    expect((await launchQueue()).records.listRecords()).toEqual([]);
  });
});

it('sends one request for two concurrent flushes', async () => {
  await storeQueuedReport(photoFiles, assignment);
  fakeApi.isOffline = true;
  const queue = await launchQueue();
  fakeApi.isOffline = false;
  await Promise.all([queue.flush(), queue.flush()]);
  expect(listReportBodies()).toHaveLength(1);
});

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
    await launchQueue();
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
  const queue = await launchQueue();
  expect(queue.records.listRecords()).toMatchObject([{ refusal: 'photo_missing' }]);
  expect(listReportBodies()).toEqual([]);
});

it('neither shows nor sends another user’s report', async () => {
  await storeQueuedReport(photoFiles, assignment);
  const queue = await launchQueue('worker-2');
  expect(queue.records.listRecords()).toEqual([]);
  expect(fakeApi.requests).toEqual([]);
});

it('sends nothing more once it is stopped during an upload', async () => {
  await storeQueuedReport(photoFiles, assignment);
  photoFiles.putPhoto.mockImplementationOnce(async () => {
    runningStore?.queue.stop();
    return 200;
  });
  await launchQueue();
  expect(fakeApi.requests.map(({ route }) => route)).toEqual(['POST /uploads']);
});

it.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['another shape', '{"formatVersion":1,"value":{"type":"report"}}'],
  ['a later format version', '{"formatVersion":2,"value":{}}'],
])('sends the other records when one holds %s', async (_, text) => {
  await AsyncStorage.setItem('user/worker-1/queue/action/assignment-0/report', text);
  await storeQueuedReport(photoFiles, assignment);
  await launchQueue();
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
    expect((await launchQueue()).records.listRecords()).toEqual([]);
  });
});

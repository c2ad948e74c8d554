import AsyncStorage from '@react-native-async-storage/async-storage';

import { HOUR_MS } from '@/lib/format/dates';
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
import { loadTestStore, storeQueuedReport } from '@/tests/support/offline-store';

import { launchQueue, listReportBodies, REPORT_ROUTE, stopQueue } from './queue-launcher';

const START_ROUTE = 'POST /assignments/assignment-1/start';

const assignment = buildAssignment();
const otherAssignment = buildAssignment({ id: 'assignment-2', task_id: 'task-2' });
let photoFiles: ReturnType<typeof createFakePhotoFiles>;

const listUploadedNames = () => photoFiles.putPhoto.mock.calls.map(([name]) => name);

beforeEach(() => {
  photoFiles = createFakePhotoFiles();
  serveAssignments(assignment, otherAssignment);
});

afterEach(stopQueue);

describe('a confirmed report', () => {
  it('carries the checklist and the uploaded paths', async () => {
    await storeQueuedReport(photoFiles, assignment);
    await launchQueue(photoFiles);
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
    await launchQueue(photoFiles);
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
    const queue = await launchQueue(photoFiles);
    expect(queue.records.listRecords()).toMatchObject([{ type: 'report', refusal: null }]);
    expect(photoFiles.names.size).toBe(2);
  });

  it('repeats the same id and client_submitted_at after a lost response and a restart', async () => {
    await storeQueuedReport(photoFiles, assignment);
    fakeApi.setRoute(REPORT_ROUTE, failWithNetworkError);
    await launchQueue(photoFiles);
    jest.setSystemTime(Date.now() + HOUR_MS);
    await launchQueue(photoFiles);
    const [firstBody, secondBody] = listReportBodies();
    expect(secondBody).toEqual(firstBody);
  });

  it('resumes at the first photo that was not uploaded', async () => {
    const [firstName, secondName] = await storeQueuedReport(photoFiles, assignment);
    photoFiles.putPhoto
      .mockResolvedValueOnce(200)
      .mockRejectedValueOnce(new Error('connection lost'));
    await launchQueue(photoFiles);
    await launchQueue(photoFiles);
    expect(listUploadedNames()).toEqual([firstName, secondName, secondName]);
  });

  it('signs a new URL after storage refused an expired one', async () => {
    await storeQueuedReport(photoFiles, assignment);
    photoFiles.putPhoto.mockResolvedValueOnce(403);
    await (await launchQueue(photoFiles)).flush();
    expect(listReportBodies()).toMatchObject([{ photo_paths: ['upload-2', 'upload-3'] }]);
  });

  it('uploads again when the server has deleted the unattached photos', async () => {
    await storeQueuedReport(photoFiles, assignment);
    fakeApi.setRoute(REPORT_ROUTE, (request: FakeRequest) =>
      request.body.photo_paths.includes('upload-1')
        ? createErrorResponse(422, 'upload_not_found')
        : buildReportResponse(request),
    );
    const queue = await launchQueue(photoFiles);
    await queue.flush();
    expect(listReportBodies().at(-1).photo_paths).toEqual(['upload-3', 'upload-4']);
    expect(queue.records.listRecords()).toEqual([]);
  });

  it('is retried after 2, 4 and 8 seconds', async () => {
    await storeQueuedReport(photoFiles, assignment);
    fakeApi.setRoute(REPORT_ROUTE, failWithNetworkError);
    await launchQueue(photoFiles);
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
    const queue = await launchQueue(photoFiles);
    expect(queue.records.listRecords()).toMatchObject([{ assignment: { id: assignment.id } }]);
  });
});

describe('a refused report', () => {
  beforeEach(() => fakeApi.setRoute(REPORT_ROUTE, createErrorResponse(409, 'assignment_expired')));

  it('is not sent again after a restart', async () => {
    await storeQueuedReport(photoFiles, assignment);
    await launchQueue(photoFiles);
    await launchQueue(photoFiles);
    expect(listReportBodies()).toHaveLength(1);
  });

  it('keeps its reason and photos after a restart', async () => {
    await storeQueuedReport(photoFiles, assignment);
    await launchQueue(photoFiles);
    const queue = await launchQueue(photoFiles);
    expect(queue.records.listRecords()).toMatchObject([{ refusal: 'assignment_expired' }]);
    expect(photoFiles.names.size).toBe(2);
  });

  it('does not block another assignment', async () => {
    await storeQueuedReport(photoFiles, assignment);
    await storeQueuedReport(photoFiles, otherAssignment);
    await launchQueue(photoFiles);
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
    await launchQueue(photoFiles);
    expect(listReportBodies()).toEqual([]);
  });

  it('stops holding the report back at the third server error', async () => {
    fakeApi.setRoute(START_ROUTE, createErrorResponse(500, 'internal_error'));
    const queue = await launchQueue(photoFiles);
    await queue.flush();
    await queue.flush();
    expect(listReportBodies()).toHaveLength(1);
  });

  it('is dropped when it is refused', async () => {
    fakeApi.setRoute(START_ROUTE, createErrorResponse(409, 'assignment_not_active'));
    expect((await launchQueue(photoFiles)).records.listRecords()).toEqual([]);
  });
});

it('sends one request for two concurrent flushes', async () => {
  await storeQueuedReport(photoFiles, assignment);
  fakeApi.isOffline = true;
  const queue = await launchQueue(photoFiles);
  fakeApi.isOffline = false;
  await Promise.all([queue.flush(), queue.flush()]);
  expect(listReportBodies()).toHaveLength(1);
});

it('sends nothing more once it is stopped during an upload', async () => {
  await storeQueuedReport(photoFiles, assignment);
  photoFiles.putPhoto.mockImplementationOnce(async () => {
    stopQueue();
    return 200;
  });
  await launchQueue(photoFiles);
  expect(fakeApi.requests.map(({ route }) => route)).toEqual(['POST /uploads']);
});

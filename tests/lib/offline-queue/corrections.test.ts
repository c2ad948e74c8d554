import { buildCorrectionDraft } from '@/lib/assignments/corrections';
import { listAssignmentEvents } from '@/lib/assignments/history';
import type { OfflineStore } from '@/lib/offline-queue/offline-store';
import { findAction } from '@/lib/offline-queue/records';
import { serveAssignments } from '@/tests/support/assignment-server';
import { buildAssignment } from '@/tests/support/assignments';
import { buildReturnedAssignment } from '@/tests/support/corrections';
import { createErrorResponse, fakeApi } from '@/tests/support/fake-api';
import { createFakePhotoFiles } from '@/tests/support/fake-photo-adapters';
import { fillDraft, loadTestStore } from '@/tests/support/offline-store';

const REPORT_ROUTE = 'POST /assignments/assignment-1/report';
const assignment = buildReturnedAssignment();
const report = assignment.report!;
const initialDraft = buildCorrectionDraft(assignment)!;
let photoFiles: ReturnType<typeof createFakePhotoFiles>;
let store: OfflineStore;

async function enqueueRevision() {
  await store.drafts.beginCorrection(assignment.id, initialDraft);
  await store.drafts.toggleStep(assignment.id, 2);
  await store.drafts.addPhoto(
    assignment.id,
    await photoFiles.importPhoto('file:///a.jpg', 'persistent'),
  );
  await store.queue.enqueueReport(assignment);
}

/** Makes one attempt, and resolves to the listener's `onConfirmed`. */
async function flushQueue() {
  const onConfirmed = jest.fn();
  store.queue.start({ onConfirmed, onRefused: jest.fn() });
  await store.queue.flush();
  store.queue.stop();
  return onConfirmed;
}

const getLastReportBody = () => fakeApi.getRequests(REPORT_ROUTE).at(-1)?.body;

beforeEach(async () => {
  photoFiles = createFakePhotoFiles();
  store = await loadTestStore(photoFiles);
  serveAssignments(assignment);
});

describe('draft', () => {
  it('keeps everything but the marked tick and photo', () => {
    expect(initialDraft).toMatchObject({
      checkedSteps: [1],
      defectNotes: { 1: 'One bulb is out' },
      reusedPhotoPaths: ['report/entrance'],
      comment: 'All floors checked',
    });
  });

  it('keeps a correction in progress after a restart', async () => {
    await store.drafts.beginCorrection(assignment.id, initialDraft);
    await store.drafts.setComment(assignment.id, 'Retaken');
    const { drafts } = await loadTestStore(photoFiles);
    await drafts.beginCorrection(assignment.id, initialDraft);
    expect(drafts.getDraft(assignment.id).comment).toBe('Retaken');
  });

  it('replaces a draft of an earlier round and deletes its photos', async () => {
    await fillDraft(store, photoFiles, assignment);
    await store.drafts.beginCorrection(assignment.id, initialDraft);
    expect(store.drafts.getDraft(assignment.id)).toEqual(initialDraft);
    expect(photoFiles.names.size).toBe(0);
  });

  it('saves the returned photos for offline use', async () => {
    await store.syncAssignment(assignment);
    expect(store.savedAssignments.getImageUri(assignment.id, 'report/stairs')).toMatch(/^file:/);
  });
});

describe('queue', () => {
  it('uploads only the new photo', async () => {
    await enqueueRevision();
    await flushQueue();
    expect(getLastReportBody().photo_paths).toEqual(['report/entrance', 'upload-1']);
    expect(photoFiles.putPhoto).toHaveBeenCalledTimes(1);
  });

  it('keeps the reused photo when the new one must be uploaded again', async () => {
    fakeApi.setRoute(REPORT_ROUTE, () => createErrorResponse(422, 'upload_not_found'));
    await enqueueRevision();
    await flushQueue();
    await flushQueue();
    expect(getLastReportBody().photo_paths).toEqual(['report/entrance', 'upload-2']);
  });

  it('restores the whole draft from a refused revision', async () => {
    await enqueueRevision();
    const expectedDraft = store.drafts.getDraft(assignment.id);
    await store.drafts.records.removeRecord(assignment.id);
    await store.queue.reopenReport(
      findAction(store.queue.records.listRecords(), assignment.id, 'report')!,
    );
    expect(store.drafts.getDraft(assignment.id)).toEqual(expectedDraft);
  });

  it('opens the correction when a replayed report has already been sent back', async () => {
    fakeApi.setRoute(REPORT_ROUTE, ({ body }) => ({ ...report, id: body.id }));
    await fillDraft(store, photoFiles, assignment);
    await store.queue.enqueueReport(buildAssignment());
    const onConfirmed = await flushQueue();
    expect(onConfirmed.mock.lastCall[1]).toMatchObject({
      status: 'correction_requested',
      correction_request: report.correction_request,
    });
  });
});

describe('history', () => {
  const listEventNames = (changes: Partial<typeof assignment>) =>
    listAssignmentEvents({ ...assignment, ...changes }).map(({ name }) => name);

  it('lists each round', () => {
    const revisions = [
      report,
      { ...report, revision: 2 },
      { ...report, revision: 3, correction_request: null },
    ];
    expect(listEventNames({ status: 'reported', correction_request: null, revisions })).toEqual([
      'applied',
      'reported',
      'correction_requested',
      'resubmitted',
      'correction_requested',
      'resubmitted',
    ]);
  });

  it('ends with the lapse of an unanswered request', () => {
    expect(listEventNames({ status: 'reported' }).at(-1)).toBe('correction_lapsed');
  });
});

import { ApiError } from '@/lib/api/errors';
import {
  type AssignmentDetail,
  cancelAssignment,
  startAssignment,
  submitReport,
} from '@/lib/api/generated';
import { getDefectNote } from '@/lib/assignments/report-rules';
import type { PhotoFiles } from '@/lib/device/photo-adapters';
import { uploadPhoto } from '@/lib/photos/upload-photo';

import type { QueuedAction, QueuedReport } from './records';

/** The requests that the queue makes. Each is safe to repeat. */
export interface QueueApi {
  /** Resolves to the storage path. Every call uses a newly signed URL. */
  uploadPhoto(
    name: string,
    signal: AbortSignal,
    onProgress: (fraction: number) => void,
  ): Promise<string>;
  /** Resolves to the changed assignment, and only once the server has confirmed the action. */
  sendAction(action: QueuedAction, signal: AbortSignal): Promise<AssignmentDetail>;
}

/** The generated client does not validate responses, and confirmation deletes the local photos. */
function checkResponseId(response: { id: string } | null, expectedId: string): void {
  if (response?.id !== expectedId) {
    throw new ApiError('unknown', `response has id=${response?.id}, expected id=${expectedId}`);
  }
}

async function sendReport(action: QueuedReport, signal: AbortSignal): Promise<AssignmentDetail> {
  const { assignment, reportId, checkedSteps, reusedPhotoPaths, photos, comment, createdAt } =
    action;
  const { data: report } = await submitReport({
    path: { assignment_id: assignment.id },
    body: {
      id: reportId,
      checklist: assignment.manual_steps.map(({ order }) => ({
        step: order,
        done: checkedSteps.includes(order),
        defect_note: getDefectNote(action, order)?.trim() || undefined,
      })),
      photo_paths: [...reusedPhotoPaths, ...photos.flatMap(({ path }) => path ?? [])],
      comment: comment.trim() || null,
      client_submitted_at: createdAt,
    },
    signal,
  });
  checkResponseId(report, reportId);
  return {
    ...assignment,
    // A replay after a lost response can return a report that the reviewer has since sent back.
    status: report.status === 'correction_requested' ? 'correction_requested' : 'reported',
    reported_at: report.client_submitted_at,
    correction_request: report.correction_request,
    report,
    revisions: [...assignment.revisions, report],
  };
}

async function sendAction(action: QueuedAction, signal: AbortSignal): Promise<AssignmentDetail> {
  if (action.type === 'report') return sendReport(action, signal);
  const request = { path: { assignment_id: action.assignment.id }, signal };
  const { data: assignment } =
    action.type === 'start'
      ? await startAssignment({
          ...request,
          body: { client_started_at: action.createdAt, ...action.position },
        })
      : await cancelAssignment({
          ...request,
          body: { client_cancelled_at: action.createdAt, reason: action.reason ?? undefined },
        });
  checkResponseId(assignment, action.assignment.id);
  return assignment;
}

export function createQueueApi(photoFiles: PhotoFiles): QueueApi {
  return {
    uploadPhoto: (name, signal, onProgress) =>
      uploadPhoto(photoFiles, name, 'report_photo', { signal, onProgress }),
    sendAction,
  };
}

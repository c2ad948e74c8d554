import { ApiError, hasErrorCode } from '@/lib/api/errors';
import type { AssignmentDetail } from '@/lib/api/generated';
import { PhotoMissingError } from '@/lib/photos/errors';

import type { QueueApi } from './queue-api';
import { type QueuedAction, type QueuedReport, type Refusal, refusalSchema } from './records';

interface SendContext {
  api: QueueApi;
  signal: AbortSignal;
  /** Stores the report after each upload, so that the next attempt resumes there. */
  saveReport(report: QueuedReport): Promise<void>;
  /** `fraction` is from 0 to 1, over all photos. */
  onProgress(fraction: number): void;
}

/** Returns null for a failure that a retry may overcome, which includes every unknown one. */
export function getRefusal(error: unknown): Refusal | null {
  if (error instanceof PhotoMissingError) return 'photo_missing';
  return error instanceof ApiError ? (refusalSchema.safeParse(error.code).data ?? null) : null;
}

async function uploadPhotos(report: QueuedReport, context: SendContext): Promise<QueuedReport> {
  const photos = [...report.photos];
  for (const [index, { name, path }] of photos.entries()) {
    const reportProgress = (fraction: number) =>
      context.onProgress((index + fraction) / photos.length);
    if (path === null) {
      photos[index] = {
        name,
        path: await context.api.uploadPhoto(name, context.signal, reportProgress),
      };
      await context.saveReport({ ...report, photos: [...photos] });
    }
    reportProgress(1);
  }
  return { ...report, photos };
}

async function sendReport(report: QueuedReport, context: SendContext): Promise<AssignmentDetail> {
  const uploadedReport = await uploadPhotos(report, context);
  try {
    return await context.api.sendAction(uploadedReport, context.signal);
  } catch (error) {
    // The server deletes uploads that stay unattached, so the next attempt uploads them again.
    if (hasErrorCode(error, 'upload_not_found')) {
      await context.saveReport({
        ...report,
        photos: report.photos.map(({ name }) => ({ name, path: null })),
      });
    }
    throw error;
  }
}

/** Makes one attempt, and resolves to the assignment as the server has confirmed it. */
export function sendAction(action: QueuedAction, context: SendContext): Promise<AssignmentDetail> {
  return action.type === 'report'
    ? sendReport(action, context)
    : context.api.sendAction(action, context.signal);
}

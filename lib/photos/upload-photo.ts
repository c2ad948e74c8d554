import { createUpload, type UploadPurpose } from '@/lib/api/generated';
import type { PhotoFiles } from '@/lib/device/photo-adapters';

import { PhotoMissingError, PhotoUploadError } from './errors';

/** Progress restarts the timeout, so a slow upload continues and a stalled one fails. */
export const UPLOAD_IDLE_TIMEOUT_MS = 15_000;

/** The object is write-once, so 412 means that the system's own retry of the PUT found it stored. */
const STORED_STATUSES = [200, 412];

interface UploadOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Uploads a local photo through a newly signed URL and resolves to its storage path. */
export async function uploadPhoto(
  photoFiles: PhotoFiles,
  photoName: string,
  purpose: UploadPurpose,
  { signal, onProgress }: UploadOptions = {},
): Promise<string> {
  const sizeBytes = photoFiles.getPhotoSize(photoName);
  if (!sizeBytes) throw new PhotoMissingError(photoName);

  const { data: target } = await createUpload({
    body: { purpose, content_type: 'image/jpeg', size_bytes: sizeBytes },
    signal,
  });

  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
  signal?.addEventListener('abort', abortUpload);

  let status: number;
  try {
    status = await photoFiles.putPhoto(photoName, target.url, {
      headers: target.headers,
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    throw new PhotoUploadError(null, { cause: error });
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortUpload);
  }

  if (!STORED_STATUSES.includes(status)) throw new PhotoUploadError(status);
  return target.path;
}

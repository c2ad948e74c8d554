import { getErrorMessage } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';

import { DiskFullError, PhotoMissingError, PhotoUploadError } from './errors';

/** Like `getErrorMessage`, for an operation that also stores or uploads photos. */
export function getPhotoErrorMessage(error: unknown): string {
  if (error instanceof DiskFullError) return i18n.t('photos.errors.diskFull');
  if (error instanceof PhotoMissingError) return i18n.t('photos.errors.missing');
  if (error instanceof PhotoUploadError) return i18n.t('photos.errors.uploadFailed');
  return getErrorMessage(error);
}

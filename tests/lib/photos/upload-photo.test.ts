import type { FileUploadOptions } from '@/lib/device/photo-adapters';
import { PhotoMissingError, PhotoUploadError } from '@/lib/photos/errors';
import { UPLOAD_IDLE_TIMEOUT_MS, uploadPhoto } from '@/lib/photos/upload-photo';
import { fakeApi } from '@/tests/support/fake-api';
import { createFakePhotoFiles } from '@/tests/support/fake-photo-adapters';

const PHOTO_NAME = 'photos/a.jpg';
const TARGET = { path: 'report_photo/a.jpg', url: 'https://storage.test/a', headers: {} };

let photoFiles: ReturnType<typeof createFakePhotoFiles>;

/** Resolves once the PUT has started; the PUT itself never finishes. */
function startStalledUpload(signal?: AbortSignal): Promise<FileUploadOptions> {
  return new Promise((resolve) => {
    photoFiles.putPhoto.mockImplementation((_name, _url, options) => {
      resolve(options);
      return new Promise(() => {});
    });
    void uploadPhoto(photoFiles, PHOTO_NAME, 'report_photo', { signal });
  });
}

beforeEach(() => {
  photoFiles = createFakePhotoFiles();
  photoFiles.names.add(PHOTO_NAME);
  fakeApi.setRoute('POST /uploads', TARGET);
});

it.each([200, 412])('resolves to the storage path when the PUT returns %i', async (status) => {
  photoFiles.putPhoto.mockResolvedValue(status);

  expect(await uploadPhoto(photoFiles, PHOTO_NAME, 'report_photo')).toBe(TARGET.path);
});

it('signs the exact size of the file', async () => {
  await uploadPhoto(photoFiles, PHOTO_NAME, 'report_photo');

  expect(fakeApi.getRequests('POST /uploads')[0]?.body.size_bytes).toBe(
    photoFiles.getPhotoSize(PHOTO_NAME),
  );
});

it.each([403, 500])('rejects with PhotoUploadError when the PUT returns %i', async (status) => {
  photoFiles.putPhoto.mockResolvedValue(status);

  await expect(uploadPhoto(photoFiles, PHOTO_NAME, 'report_photo')).rejects.toThrow(
    PhotoUploadError,
  );
});

it('rejects with PhotoMissingError when the file does not exist', async () => {
  await expect(uploadPhoto(photoFiles, 'purged.jpg', 'report_photo')).rejects.toThrow(
    PhotoMissingError,
  );
});

it('aborts a PUT that makes no progress', async () => {
  const { signal } = await startStalledUpload();

  jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS);

  expect(signal.aborted).toBe(true);
});

it('continues a slow PUT that makes progress', async () => {
  const { signal, onProgress } = await startStalledUpload();

  jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
  onProgress(0.5);
  jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);

  expect(signal.aborted).toBe(false);
});

it('aborts the PUT when the caller aborts', async () => {
  const controller = new AbortController();
  const { signal } = await startStalledUpload(controller.signal);

  controller.abort();

  expect(signal.aborted).toBe(true);
});

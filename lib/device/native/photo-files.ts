import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { computeEncodedSize, JPEG_QUALITY } from '@/lib/photos/encoding';
import { DiskFullError } from '@/lib/photos/errors';

import type { PhotoFiles, PhotoLifetime } from '../photo-adapters';

const DIRECTORY_NAMES: Record<PhotoLifetime, string> = {
  persistent: 'photos',
  temporary: 'temporary-photos',
};
const MIN_AVAILABLE_DISK_BYTES = 20 * 1024 * 1024;

function getFile(name: string): File {
  const isTemporary = name.startsWith(`${DIRECTORY_NAMES.temporary}/`);
  return new File(isTemporary ? Paths.cache : Paths.document, name);
}

function deleteFileIfExists(file: File): void {
  if (file.exists) file.delete();
}

async function storeFile(
  lifetime: PhotoLifetime,
  writeFile: (destination: File) => Promise<unknown>,
): Promise<string> {
  const name = `${DIRECTORY_NAMES[lifetime]}/${randomUUID()}.jpg`;
  const destination = getFile(name);
  try {
    destination.parentDirectory.create({ idempotent: true });
    await writeFile(destination);
    return name;
  } catch (error) {
    // Neither library has an error code for a full disk.
    const isDiskFull = Paths.availableDiskSpace < MIN_AVAILABLE_DISK_BYTES;
    deleteFileIfExists(destination);
    throw isDiskFull ? new DiskFullError({ cause: error }) : error;
  }
}

/** The manipulator applies the EXIF orientation when it decodes, and writes no EXIF. */
async function encodeJpeg(sourceUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const upright = await context.renderAsync();
    const resized = await context.resize(computeEncodedSize(upright)).renderAsync();
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A decoded photo holds about 50 MB of native memory, which the garbage collector cannot see.
    upright.release();
    resized.release();
    return new File(uri);
  } finally {
    context.release();
  }
}

export const photoFiles: PhotoFiles = {
  async importPhoto(sourceUri, lifetime) {
    try {
      return await storeFile(lifetime, async (destination) => {
        const encoded = await encodeJpeg(sourceUri);
        await encoded.move(destination);
      });
    } finally {
      // The camera and the picker leave a full-size copy, with its GPS position, in the cache.
      if (sourceUri.startsWith(Paths.cache.uri)) deleteFileIfExists(new File(sourceUri));
    }
  },

  downloadPhoto: (url) =>
    storeFile('persistent', (destination) => File.downloadFileAsync(url, destination)),

  getPhotoUri: (name) => getFile(name).uri,

  getPhotoSize(name) {
    const file = getFile(name);
    return file.exists ? file.size : null;
  },

  listPersistentPhotos() {
    const directory = new Directory(Paths.document, DIRECTORY_NAMES.persistent);
    if (!directory.exists) return [];
    return directory.list().map((file) => `${DIRECTORY_NAMES.persistent}/${file.name}`);
  },

  deletePhoto: async (name) => deleteFileIfExists(getFile(name)),

  async deleteTemporaryPhotos() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAMES.temporary);
    if (directory.exists) directory.delete();
  },

  async putPhoto(name, url, { headers, signal, onProgress }) {
    const { status } = await getFile(name).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      // A background session waits for connectivity instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    });
    return status;
  },
};

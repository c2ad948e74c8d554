import axios from 'axios';

import type { PhotoFiles, PhotoLifetime } from '@/lib/device/photo-adapters';
import { computeEncodedSize, JPEG_QUALITY } from '@/lib/photos/encoding';
import { DiskFullError } from '@/lib/photos/errors';

const CACHE_NAME = 'photos';

// Cache Storage survives a reload; this index serves the adapter's synchronous methods.
const photosByName = new Map<string, { blob: Blob; uri: string }>();

function indexPhoto(name: string, blob: Blob): void {
  photosByName.set(name, { blob, uri: URL.createObjectURL(blob) });
}

function listPhotos(lifetime: PhotoLifetime): string[] {
  return [...photosByName.keys()].filter((name) => name.startsWith(`${lifetime}/`));
}

/** Await it before the app renders. */
export async function loadStoredPhotos(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) indexPhoto(new URL(request.url).pathname.slice(1), await response.blob());
  }
}

async function storePhoto(blob: Blob, lifetime: PhotoLifetime): Promise<string> {
  const name = `${lifetime}/${crypto.randomUUID()}.jpg`;
  const cache = await caches.open(CACHE_NAME);
  try {
    await cache.put(`/${name}`, new Response(blob));
  } catch (error) {
    const isDiskFull = error instanceof DOMException && error.name === 'QuotaExceededError';
    throw isDiskFull ? new DiskFullError({ cause: error }) : error;
  }
  indexPhoto(name, blob);
  return name;
}

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`photo download failed with status=${response.status}`);
  return response.blob();
}

async function encodeJpeg(source: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = computeEncodedSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export const photoFiles: PhotoFiles = {
  async importPhoto(sourceUri, lifetime) {
    const source = await fetchBlob(sourceUri);
    URL.revokeObjectURL(sourceUri);
    return storePhoto(await encodeJpeg(source), lifetime);
  },

  downloadPhoto: async (url) => storePhoto(await fetchBlob(url), 'persistent'),

  getPhotoUri: (name) => photosByName.get(name)?.uri ?? `blob:${name}`,

  getPhotoSize: (name) => photosByName.get(name)?.blob.size ?? null,

  listPersistentPhotos: () => listPhotos('persistent'),

  async deletePhoto(name) {
    photosByName.delete(name);
    await (await caches.open(CACHE_NAME)).delete(`/${name}`);
  },

  async deleteTemporaryPhotos() {
    await Promise.all(listPhotos('temporary').map(photoFiles.deletePhoto));
  },

  async putPhoto(name, url, { headers, signal, onProgress }) {
    const { status } = await axios.put(url, photosByName.get(name)?.blob, {
      headers,
      signal,
      validateStatus: () => true,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    return status;
  },
};

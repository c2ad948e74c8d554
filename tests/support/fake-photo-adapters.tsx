import { useEffect, useImperativeHandle } from 'react';

import type {
  CameraAdapter,
  CameraPreviewProps,
  GalleryAdapter,
  PhotoFiles,
} from '@/lib/device/photo-adapters';

const PHOTO_SIZE_BYTES = 400_000;

function FakeCameraPreview({ ref, onReady }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/camera.jpg' }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

export function createFakeCamera() {
  return {
    getPermission: jest.fn<ReturnType<CameraAdapter['getPermission']>, []>(async () => 'granted'),
    requestPermission: jest.fn<ReturnType<CameraAdapter['requestPermission']>, []>(
      async () => 'granted',
    ),
    Preview: FakeCameraPreview as CameraAdapter['Preview'],
  };
}

export function createFakeGallery(): jest.Mocked<GalleryAdapter> {
  return {
    pickPhotos: jest.fn(async (_maxCount) => ['file:///cache/gallery.jpg']),
    takePendingPhotos: jest.fn(async () => []),
  };
}

/** `names` holds the files that exist: add to it to arrange a photo, delete from it to lose one. */
export function createFakePhotoFiles(): jest.Mocked<PhotoFiles> & { names: Set<string> } {
  const names = new Set<string>();
  let storedCount = 0;

  async function storePhoto(): Promise<string> {
    storedCount += 1;
    const name = `photos/${storedCount}.jpg`;
    names.add(name);
    return name;
  }

  return {
    names,
    importPhoto: jest.fn((_sourceUri, _lifetime) => storePhoto()),
    downloadPhoto: jest.fn((_url) => storePhoto()),
    getPhotoUri: jest.fn((name) => `file:///documents/${name}`),
    getPhotoSize: jest.fn((name) => (names.has(name) ? PHOTO_SIZE_BYTES : null)),
    listPersistentPhotos: jest.fn(() => [...names]),
    deletePhoto: jest.fn(async (name) => void names.delete(name)),
    deleteTemporaryPhotos: jest.fn(async () => {}),
    putPhoto: jest.fn(async (_name, _url, _options) => 200),
  };
}

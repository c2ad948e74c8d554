import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { photoFiles } from '@/lib/device/native/photo-files';
import { DiskFullError } from '@/lib/photos/errors';

// expo-file-system ships an in-memory implementation that jest-expo loads; the manipulator has none.
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ENCODED_CONTENT = 'encoded jpeg';

function createCacheFile(name: string, content: string): File {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

/** The manipulator reports the upright size, and saves its output in the cache directory. */
function arrangeSourcePhoto(uprightSize = { width: 4000, height: 3000 }) {
  const saveAsync = jest.fn(async () => ({
    uri: createCacheFile('encoded.jpg', ENCODED_CONTENT).uri,
  }));
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ ...uprightSize, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { source: createCacheFile('source.heic', 'heic with EXIF'), context, saveAsync };
}

afterEach(() => jest.restoreAllMocks());

describe('deleteTemporaryPhotos', () => {
  it.each([
    ['temporary', null],
    ['persistent', ENCODED_CONTENT.length],
  ] as const)('leaves a %s photo with size=%s', async (lifetime, expectedSize) => {
    const name = await photoFiles.importPhoto(arrangeSourcePhoto().source.uri, lifetime);

    await photoFiles.deleteTemporaryPhotos();

    expect(photoFiles.getPhotoSize(name)).toBe(expectedSize);
  });
});

describe('listPersistentPhotos', () => {
  it.each([
    ['persistent', true],
    ['temporary', false],
  ] as const)('includes a %s photo: %s', async (lifetime, isExpected) => {
    const name = await photoFiles.importPhoto(arrangeSourcePhoto().source.uri, lifetime);

    expect(photoFiles.listPersistentPhotos().includes(name)).toBe(isExpected);
  });

  it('is empty before the first photo has created the directory', () => {
    const directory = new Directory(Paths.document, 'photos');
    if (directory.exists) directory.delete();

    expect(photoFiles.listPersistentPhotos()).toEqual([]);
  });
});

describe('importPhoto', () => {
  it('stores the re-encoded file in the document directory under a relative name', async () => {
    const { source } = arrangeSourcePhoto();

    const name = await photoFiles.importPhoto(source.uri, 'persistent');

    expect(new File(Paths.document, name).textSync()).toBe(ENCODED_CONTENT);
  });

  it('keeps a temporary photo out of the document directory', async () => {
    const { source } = arrangeSourcePhoto();

    const name = await photoFiles.importPhoto(source.uri, 'temporary');

    expect(photoFiles.getPhotoUri(name)).toBe(new File(Paths.cache, name).uri);
  });

  it('re-encodes a small photo too, which removes its EXIF', async () => {
    const { source, saveAsync } = arrangeSourcePhoto({ width: 640, height: 480 });

    await photoFiles.importPhoto(source.uri, 'persistent');

    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it.each([
    [
      { width: 4000, height: 3000 },
      { width: 1600, height: 1200 },
    ],
    [
      { width: 3000, height: 4000 },
      { width: 1200, height: 1600 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
  ])('resizes the upright size %j to %j', async (uprightSize, expectedSize) => {
    const { source, context } = arrangeSourcePhoto(uprightSize);

    await photoFiles.importPhoto(source.uri, 'persistent');

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('deletes the source from the cache', async () => {
    const { source } = arrangeSourcePhoto();

    await photoFiles.importPhoto(source.uri, 'persistent');

    expect(source.exists).toBe(false);
  });

  it('rejects with DiskFullError when saving fails on a full disk', async () => {
    const { source, saveAsync } = arrangeSourcePhoto();
    saveAsync.mockRejectedValue(new Error('Writing the image failed'));
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);

    await expect(photoFiles.importPhoto(source.uri, 'persistent')).rejects.toThrow(DiskFullError);
  });

  it('rejects with the original error when the disk has space', async () => {
    const { source, saveAsync } = arrangeSourcePhoto();
    saveAsync.mockRejectedValue(new Error('Writing the image failed'));

    await expect(photoFiles.importPhoto(source.uri, 'persistent')).rejects.toThrow('Writing');
  });
});

describe('a stored photo', () => {
  let name: string;

  beforeEach(async () => {
    name = await photoFiles.importPhoto(arrangeSourcePhoto().source.uri, 'persistent');
  });

  it('resolves against the new path after the container moves', () => {
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///updated/'));

    expect(photoFiles.getPhotoUri(name)).toBe(`file:///updated/${name}`);
  });

  it('reports its size in bytes', () => {
    expect(photoFiles.getPhotoSize(name)).toBe(ENCODED_CONTENT.length);
  });

  it('has no size after deletion', async () => {
    await photoFiles.deletePhoto(name);

    expect(photoFiles.getPhotoSize(name)).toBeNull();
  });

  it('can be deleted twice', async () => {
    await photoFiles.deletePhoto(name);

    await expect(photoFiles.deletePhoto(name)).resolves.toBeUndefined();
  });

  it('is uploaded from its file by the native API, in a foreground session', async () => {
    const upload = jest
      .spyOn(File.prototype, 'upload')
      .mockResolvedValue({ status: 200, body: '', headers: {} });
    const headers = { 'Content-Type': 'image/jpeg' };
    const { signal } = new AbortController();

    await photoFiles.putPhoto(name, 'https://storage.test/a', { headers, signal, onProgress() {} });

    expect(upload.mock.contexts[0]).toHaveProperty('uri', photoFiles.getPhotoUri(name));
    expect(upload).toHaveBeenCalledWith(
      'https://storage.test/a',
      expect.objectContaining({ httpMethod: 'PUT', sessionType: 'foreground', headers, signal }),
    );
  });
});

it('deletes the partial file that a failed download leaves on Android', async () => {
  let partialFile: File | undefined;
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    partialFile = destination as File;
    partialFile.write('partial');
    throw new Error('connection lost');
  });

  await expect(photoFiles.downloadPhoto('https://storage.test/a')).rejects.toThrow();

  expect(partialFile?.exists).toBe(false);
});

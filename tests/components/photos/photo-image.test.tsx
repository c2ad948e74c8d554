import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { PhotoImage } from '@/components/photos/photo-image';
import { preloadImages } from '@/lib/photos/image-cache';

function renderCacheKey(uri: string): string {
  return render(<PhotoImage uri={uri} />).UNSAFE_getByType(Image).props.source.cacheKey;
}

beforeEach(() => {
  jest.spyOn(Image, 'prefetch').mockReset().mockResolvedValue(true);
});

it('uses one cache key for two signatures of a photo', () => {
  expect(renderCacheKey('https://storage.test/a.jpg?signature=1')).toBe(
    renderCacheKey('https://storage.test/a.jpg?signature=2'),
  );
});

it('reads a preloaded photo from the cache entry that the preload wrote', async () => {
  const preloadedUrl = 'https://storage.test/b.jpg?signature=1';

  await preloadImages([preloadedUrl], 'memory-disk');

  expect(renderCacheKey('https://storage.test/b.jpg?signature=2')).toBe(preloadedUrl);
});

it('makes no native call to preload an empty list', async () => {
  await preloadImages([], 'memory');

  expect(Image.prefetch).not.toHaveBeenCalled();
});

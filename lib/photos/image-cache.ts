import { Image } from 'expo-image';

/** `Image.prefetch` takes no cache key: it stores an image under its whole signed URL. */
const preloadedUrlsByObjectUrl = new Map<string, string>();

/** Each response signs a new query string for the same write-once object. */
function getObjectUrl(signedUrl: string): string {
  return signedUrl.replace(/\?.*/, '');
}

/** Returns one key for all signed URLs of a photo. */
export function getImageCacheKey(uri: string): string {
  const objectUrl = getObjectUrl(uri);
  return preloadedUrlsByObjectUrl.get(objectUrl) ?? objectUrl;
}

export async function preloadImages(
  urls: string[],
  cachePolicy: 'memory' | 'memory-disk',
): Promise<void> {
  // The native call never resolves for an empty list.
  if (urls.length === 0) return;
  for (const url of urls) preloadedUrlsByObjectUrl.set(getObjectUrl(url), url);
  await Image.prefetch(urls, cachePolicy);
}

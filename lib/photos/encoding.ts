const MAX_PHOTO_SIDE_PX = 1600;
export const JPEG_QUALITY = 0.7;

type Size = { width: number; height: number };

/** Scales down to `MAX_PHOTO_SIDE_PX` on the long side, and never up. */
export function computeEncodedSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

import type { GalleryAdapter } from '@/lib/device/photo-adapters';

function pickPhotos(maxCount: number): Promise<string[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = maxCount > 1;
    input.onchange = () => resolve(Array.from(input.files ?? [], URL.createObjectURL));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const gallery: GalleryAdapter = { pickPhotos, takePendingPhotos: async () => [] };

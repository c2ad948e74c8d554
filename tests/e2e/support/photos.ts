import type { Locator, Page } from '@playwright/test';

import { photos } from '@/lib/i18n/messages/photos';

import { SAMPLE_PHOTO_PATH } from './backend';

const GALLERY_BUTTON_NAME = new RegExp(`${photos.en.camera.gallery}|${photos.ja.camera.gallery}`);

/** Opens the camera with `addButton` and supplies a file through its gallery fallback. */
export async function addPhoto(page: Page, addButton: Locator, filePath = SAMPLE_PHOTO_PATH) {
  await addButton.click();
  const galleryButton = page.getByRole('button', { name: GALLERY_BUTTON_NAME });
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    galleryButton.click(),
  ]);
  await fileChooser.setFiles(filePath);
  await galleryButton.waitFor({ state: 'hidden' });
}

import { expect, type Page } from '@playwright/test';

import { getButton } from './locators';
import { addPhoto } from './photos';

/** Begins on ID upload, and ends once the server has the document. */
export async function submitLicense(page: Page) {
  await page.getByRole('radio', { name: 'Driver licence' }).click();
  await addPhoto(page, getButton(page, 'Add photo: Front'));
  await addPhoto(page, getButton(page, 'Add photo: Back'));
  await getButton(page, 'Submit for review').click();
  await expect(page.getByRole('heading', { name: 'Identity check in progress.' })).toBeVisible();
}

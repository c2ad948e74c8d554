import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

interface CorrectionInput {
  reason: string;
  /** The `order` of each step to mark. */
  steps?: number[];
  /** The one-based position of each photo to mark. */
  photoNumbers?: number[];
}

/** Requires the report's review screen to be open. */
export async function fillCorrectionSheet(page: Page, t: TFunction, input: CorrectionInput) {
  await page.getByRole('button', { name: t('correctionReview.action'), exact: true }).click();
  for (const number of input.photoNumbers ?? []) {
    const name = t('correctionReview.sheet.photo', { number });
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  for (const order of input.steps ?? []) {
    await page.getByRole('checkbox', { name: new RegExp(`^${order}\\. `) }).click();
  }
  await page.getByLabel(t('correctionReview.sheet.reasonLabel')).fill(input.reason);
}

export async function requestCorrectionOnScreen(page: Page, t: TFunction, input: CorrectionInput) {
  await fillCorrectionSheet(page, t, input);
  await page.getByRole('button', { name: t('correctionReview.sheet.submit') }).click();
}

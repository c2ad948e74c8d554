import type { Page } from '@playwright/test';

import { test } from '@/tests/e2e/support/fixtures';

const PHONE = { width: 390, height: 844 };
const OTHER_VIEWPORTS = {
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

function isLayoutSettled() {
  // A lazily loaded image on a covered screen never completes.
  return (
    document.fonts.status === 'loaded' &&
    [...document.images].every((image) => image.complete || !image.checkVisibility())
  );
}

async function saveScreenshot(page: Page, name: string) {
  const language = test.info().project.name.replace('screenshots-', '');
  await page.waitForFunction(isLayoutSettled);
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await page.screenshot({ path: `screenshots/${language}/${name}.png`, animations: 'disabled' });
}

/** Saves `screenshots/<language>/<name>.png`; a dense screen also on a small phone and a tablet. */
export async function captureScreen(page: Page, name: string, { isDense = false } = {}) {
  await saveScreenshot(page, name);
  if (!isDense) return;
  for (const [viewportName, viewport] of Object.entries(OTHER_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${name}.${viewportName}`);
  }
  await page.setViewportSize(PHONE);
}

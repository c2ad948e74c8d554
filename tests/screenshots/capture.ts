import type { Page } from '@playwright/test';

import { expect, test } from '@/tests/e2e/support/fixtures';

import { auditScreen } from './audit';
import { runWithFontScale } from './font-scale';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  large: { width: 430, height: 932 },
  tablet: { width: 820, height: 1180 },
};
const LARGE_FONT_SCALE = 2;

function isContentLoaded() {
  // A lazily loaded image on a covered screen or far below the viewport never completes.
  const isShown = (image: Element) =>
    image.checkVisibility() && image.getBoundingClientRect().top < innerHeight;
  return (
    document.fonts.status === 'loaded' &&
    [...document.images].every((image) => image.complete || !isShown(image))
  );
}

/** Resolves once the position and size of every text are the same in three consecutive frames. */
async function waitForStableLayout() {
  const MAX_FRAME_COUNT = 60;
  const layouts: string[] = [];
  do {
    await new Promise(requestAnimationFrame);
    const texts = [...document.querySelectorAll('[dir=auto]')];
    layouts.push(JSON.stringify(texts.map((text) => text.getBoundingClientRect())));
  } while (layouts.at(-1) !== layouts.at(-4) && layouts.length < MAX_FRAME_COUNT);
}

async function inspectScreen(page: Page, name: string, isSaved: boolean) {
  await page.waitForFunction(isContentLoaded);
  await page.evaluate(waitForStableLayout);
  const defects = await auditScreen(page);
  expect.soft(defects, `Defects of ${name}`).toEqual([]);
  if (!isSaved && defects.length === 0) return;
  const language = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({ path: `screenshots/${language}/${name}.png`, animations: 'disabled' });
}

/**
 * Saves `screenshots/<language>/<name>.png`, and audits the screen on three phone sizes and at 200%
 * text size. A dense screen is also saved on the small phone, on a tablet and at 200%.
 */
export async function captureScreen(page: Page, name: string, { isDense = false } = {}) {
  await inspectScreen(page, name, true);
  await runWithFontScale(page, LARGE_FONT_SCALE, () =>
    inspectScreen(page, `${name}.large-text`, isDense),
  );
  await page.setViewportSize(VIEWPORTS.small);
  await inspectScreen(page, `${name}.small`, isDense);
  await page.setViewportSize(VIEWPORTS.large);
  await inspectScreen(page, `${name}.large`, false);
  if (isDense) {
    await page.setViewportSize(VIEWPORTS.tablet);
    await inspectScreen(page, `${name}.tablet`, true);
  }
  await page.setViewportSize(VIEWPORTS.phone);
  await page.evaluate(waitForStableLayout);
}

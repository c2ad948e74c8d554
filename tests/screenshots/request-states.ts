import type { Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';

import { captureScreen } from './capture';

interface RequestStatesOptions {
  name: string;
  /** Matches the path of the request that the screen cannot be shown without. */
  pathPattern: RegExp;
  openScreen: () => Promise<unknown>;
}

const SERVER_ERROR = { status: 500, json: { code: 'internal_error' } };

/** Captures a screen while loading, after a server error and offline, then lets it load. */
export async function captureRequestStates(
  page: Page,
  t: TFunction,
  { name, pathPattern, openScreen }: RequestStatesOptions,
) {
  const matchesPath = (url: URL) => pathPattern.test(url.pathname);
  const retryButton = page.getByRole('button', { name: t('common.retry'), exact: true });
  const heldRoutes: Route[] = [];

  await page.route(matchesPath, (route) => void heldRoutes.push(route));
  await openScreen();
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await captureScreen(page, `${name}-loading`);

  await page.route(matchesPath, (route) => route.fulfill(SERVER_ERROR));
  await Promise.all(heldRoutes.map((route) => route.fulfill(SERVER_ERROR)));
  await retryButton.waitFor();
  await captureScreen(page, `${name}-error`);

  await page.route(matchesPath, (route) => route.abort());
  await retryButton.click();
  await page.getByText(t('errors.network')).filter({ visible: true }).last().waitFor();
  await captureScreen(page, `${name}-unreachable`);

  await page.unroute(matchesPath);
  // A screen that polls may have loaded already, and then has no button to wait for.
  await retryButton.evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
}

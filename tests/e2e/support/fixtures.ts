import path from 'node:path';

import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import type { Position } from '@/lib/geo/distance';
import { i18nOptions } from '@/lib/i18n/options';
import { startDevServer } from '@/tests/support/dev-server';

import { type Account, Backend, TOKYO_STATION } from './backend';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/preview');

interface OpenAppOptions {
  /** The device's position, or null for a denied permission. */
  position?: Position | null;
  /** Runs before the app loads, to intercept its first requests. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  hasSampleData: boolean;
  backend: Backend;
  /** The app's text in the project's language. */
  t: TFunction;
  /** Opens the app on a new device, signed in as `account` or signed out. */
  openApp: (account?: Account | null, options?: OpenAppOptions) => Promise<Page>;
}

/** Serves the built preview from disk, so that it loads offline as an installed app does. */
async function servePreview(context: BrowserContext, origin: string) {
  await context.route(`${origin}/preview.html`, (route) =>
    route.fulfill({ path: path.join(PROJECT_DIRECTORY, 'dev/public/preview.html') }),
  );
  await context.route(`${origin}/dev/preview.bundle*`, (route) =>
    route.fulfill({ path: path.join(PREVIEW_DIRECTORY, 'preview.js') }),
  );
  await context.route(`${origin}/assets/**`, (route) =>
    route.fulfill({
      path: path.join(PREVIEW_DIRECTORY, decodeURI(new URL(route.request().url()).pathname)),
    }),
  );
}

function buildStorageState(origin: string, account?: Account | null) {
  if (!account) return undefined;
  const { id: userId, accessToken, refreshToken } = account;
  const session = {
    name: 'secure/session.v1',
    value: JSON.stringify({ userId, accessToken, refreshToken }),
  };
  return { cookies: [], origins: [{ origin, localStorage: [session] }] };
}

export const test = baseTest.extend<Fixtures>({
  hasSampleData: [false, { option: true }],

  async backend({ hasSampleData, request }, use, testInfo) {
    const server = await startDevServer({ hasSampleData });
    await use(new Backend(server.url, request));
    await server.stop();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', { body: server.getOutput() });
    }
  },

  async t({ locale }, use) {
    await use(await createInstance().init({ ...i18nOptions, lng: locale?.slice(0, 2) }));
  },

  async openApp({ browser, backend }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await use(async (account, { position = TOKYO_STATION, prepare } = {}) => {
      const context = await browser.newContext({
        storageState: buildStorageState(backend.url, account),
        permissions: position ? ['geolocation', 'local-network-access'] : ['local-network-access'],
        geolocation: position ? { latitude: position.lat, longitude: position.lng } : undefined,
      });
      contexts.push(context);
      await servePreview(context, backend.url);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await prepare?.(page);
      await page.goto(`${backend.url}/preview.html`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

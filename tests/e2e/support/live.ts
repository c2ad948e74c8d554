import type { Page } from '@playwright/test';

import type { Account } from './backend';
import { expect } from './fixtures';

type OpenApp = (
  account: Account,
  options: { prepare: (page: Page) => Promise<unknown> },
) => Promise<Page>;

/** Opens the app and waits for the notice after which the server delivers every event. */
export async function openLiveApp(openApp: OpenApp, account: Account): Promise<Page> {
  const payloads: unknown[] = [];
  const page = await openApp(account, {
    prepare: async (newPage) =>
      newPage.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) => payloads.push(payload)),
      ),
  });
  await expect.poll(() => payloads).toContain('{"type":"refetch"}');
  return page;
}

import type { Page } from '@playwright/test';

import type { Account } from './backend';
import { expect } from './fixtures';

type OpenApp = (
  account: Account,
  options: { prepare: (page: Page) => Promise<unknown> },
) => Promise<Page>;

/** Opens the app and records the types of the WebSocket messages that it receives. */
export async function openObservedApp(openApp: OpenApp, account: Account) {
  const messageTypes: string[] = [];
  const page = await openApp(account, {
    prepare: async (newPage) =>
      newPage.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) =>
          messageTypes.push(JSON.parse(String(payload)).type),
        ),
      ),
  });
  return {
    page,
    waitForMessage: (type: string) => expect.poll(() => messageTypes).toContain(type),
  };
}

/** Opens the app and waits for the notice after which the server delivers every event. */
export async function openLiveApp(openApp: OpenApp, account: Account): Promise<Page> {
  const { page, waitForMessage } = await openObservedApp(openApp, account);
  await waitForMessage('refetch');
  return page;
}

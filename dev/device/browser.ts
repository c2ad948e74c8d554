import type { BrowserAdapter } from '@/lib/device/types';

const CLOSE_POLL_INTERVAL_MS = 200;

async function openTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const browser: BrowserAdapter = {
  openPage: openTab,
  openExternalUrl: openTab,
  // A browser cannot follow the app's URL scheme, so the page counts as returned once closed.
  async openPageUntilReturn(url) {
    const popup = window.open(url, '_blank', 'width=390,height=700');
    while (popup && !popup.closed) {
      await new Promise((resolve) => setTimeout(resolve, CLOSE_POLL_INTERVAL_MS));
    }
  },
  openSystemSettings: async () => window.alert('Change the permission in the site settings.'),
};

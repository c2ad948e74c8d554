import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { BrowserAdapter } from '../types';

export const browser: BrowserAdapter = {
  async openPage(url) {
    await openBrowserAsync(url);
  },
  async openPageUntilReturn(url, returnUrl) {
    // An ephemeral session spares the user iOS's "wants to sign in" prompt.
    await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
  },
  openExternalUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};

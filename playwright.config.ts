import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

function findChromium(): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    // Another zone than Japan's, so that a date shown in device time is noticed.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', use: { locale: 'en-US' } },
    {
      name: 'screenshots-ja',
      testDir: 'tests/screenshots',
      use: { locale: 'ja-JP', deviceScaleFactor: 2 },
    },
    {
      name: 'screenshots-en',
      testDir: 'tests/screenshots',
      use: { locale: 'en-US', deviceScaleFactor: 2 },
    },
  ],
});

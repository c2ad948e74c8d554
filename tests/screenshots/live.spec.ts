import { expect, test } from '@/tests/e2e/support/fixtures';
import { openLiveApp } from '@/tests/e2e/support/live';

import { captureScreen } from './capture';

test('banners and tab badges', async ({ backend, openApp, t }) => {
  const title = 'メゾン丸の内 共用部の電球チェック';
  const worker = await backend.createWorker();
  const assignment = await backend.applyForTask(worker, await backend.publishTask({ title }));
  const report = await backend.submitReport(worker, assignment);
  const page = await openLiveApp(openApp, worker);

  await backend.approveReport(report);

  const badgeName = t('common.tabs.withUpdates', { label: t('common.tabs.MyTasks'), count: 1 });
  await expect(page.getByRole('tab', { name: badgeName })).toBeVisible();
  await expect(page.getByRole('button', { name: title })).toBeVisible();
  await captureScreen(page, 'live-report-approved', { isDense: true });
});

test('place search', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.createWorker());
  await page.getByRole('button', { name: t('map.searchLabel') }).click();
  const searchBox = page.getByPlaceholder(t('places.searchLabel'));
  await expect(searchBox).toBeVisible();
  await captureScreen(page, 'places-start');

  await searchBox.fill('府中');
  await expect(page.getByText('東京都 京王線').first()).toBeVisible();
  await captureScreen(page, 'places-results', { isDense: true });

  await searchBox.fill('xyzzy');
  await expect(page.getByText(t('places.empty.title'))).toBeVisible();
  await captureScreen(page, 'places-empty');

  await page.context().setOffline(true);
  await searchBox.fill('渋谷');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'places-offline');
});

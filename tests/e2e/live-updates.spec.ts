import { expect, test } from './support/fixtures';
import { openLiveApp } from './support/live';

test('a decision on a report shows a banner that opens the assignment', async ({
  backend,
  openApp,
  t,
}) => {
  const { worker, report } = await backend.createReport();
  const page = await openLiveApp(openApp, worker);

  await backend.approveReport(report);

  const name = t('live.detailedChange.report_approved', { title: 'Check bulbs', amount: '¥500' });
  await page.getByRole('button', { name }).click();
  await expect(page.getByText(t('common.assignmentStatus.approved')).first()).toBeVisible();
});

test('a decision made while the app was closed leaves a badge', async ({ backend, openApp, t }) => {
  const { worker, report } = await backend.createReport();
  const page = await openLiveApp(openApp, worker);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => /seen.MyTasks/.test(key)),
  );
  const appUrl = page.url();
  await page.goto('about:blank');

  await backend.approveReport(report);
  await page.goto(appUrl);

  const name = t('common.tabs.withUpdates', { label: t('common.tabs.MyTasks'), count: 1 });
  await expect(page.getByRole('tab', { name })).toBeVisible();
});

test('a revoked session leaves the signed-in screens at once', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker();
  const page = await openLiveApp(openApp, worker);
  const mapTab = page.getByRole('tab', { name: t('common.tabs.Map') });
  await expect(mapTab).toBeVisible();

  await backend.callApi(worker, 'POST /auth/logout');

  await expect(mapTab).toBeHidden();
});

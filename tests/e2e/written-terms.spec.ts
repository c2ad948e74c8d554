import type { Page } from '@playwright/test';

import { openMyTasks } from './support/assignment-steps';
import { expect, test } from './support/fixtures';

const DAY_SECONDS = 86_400;

async function openTerms(page: Page) {
  await page.getByRole('button', { name: /^Check bulbs/ }).click();
  await page.getByRole('button', { name: 'Terms of work' }).click();
}

test('the terms of a held task open after an offline launch', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker();
  await backend.applyForTask(worker, await backend.publishTask());
  const page = await openApp(worker);
  await page.waitForFunction(() => Object.values(localStorage).join().includes('provider_name'));
  await page.context().setOffline(true);
  await page.reload();

  await openMyTasks(page, t);
  await openTerms(page);

  await expect(page.getByText('株式会社見本ビル管理')).toBeVisible();
  await expect(page.getByText('Within 7 days of your report')).toBeVisible();
});

test('the terms open from an approved assignment', async ({ backend, openApp, t }) => {
  const { worker, report } = await backend.createReport();
  await backend.approveReport(report);
  const page = await openApp(worker);
  await openMyTasks(page, t);
  await page.getByRole('tab', { name: /^Done/ }).click();

  await openTerms(page);

  await expect(page.getByText('Bank transfer, no fee')).toBeVisible();
});

test('reviewing an overdue report clears its warning', async ({ backend, openApp }) => {
  await backend.createReport();
  await backend.advanceClock(8 * DAY_SECONDS);
  const page = await openApp(await backend.signInOperator());

  await page.getByRole('button', { name: 'Review the oldest' }).click();
  await page.getByRole('button', { name: 'Check bulbs, 山田 花子' }).click();
  await page.getByRole('button', { name: 'Approve ¥500' }).click();
  await page.getByRole('tab', { name: 'Tasks' }).click();

  await expect(page.getByText('1 report unreviewed for over 7 days')).toHaveCount(0);
});

test('the warning about unpaid work leads to the worker’s address', async ({
  backend,
  openApp,
}) => {
  const { worker, report } = await backend.createReport();
  await backend.approveReport(report);
  await backend.advanceClock(46 * DAY_SECONDS);
  const page = await openApp(await backend.signInOperator());
  await expect(page.getByText('¥500 unpaid for over 45 days')).toBeVisible();

  await page.getByRole('button', { name: 'See who to contact' }).click();

  await expect(page.getByText(worker.email)).toBeVisible();
});

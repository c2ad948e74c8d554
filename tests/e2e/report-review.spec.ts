import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function openReport(page: Page, title: string) {
  await page.getByRole('tab', { name: /^Reviews/ }).click();
  await page.getByRole('button', { name: `${title}, 山田 花子` }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

test('rejecting a report reopens the task', async ({ backend, openApp }) => {
  await backend.createReport({ title: 'Check bulbs' });
  const operatorPage = await openApp(await backend.signInOperator());
  await openReport(operatorPage, 'Check bulbs');

  await operatorPage.getByRole('button', { name: 'Reject', exact: true }).click();
  await operatorPage.getByRole('button', { name: 'Unclear photos' }).click();
  await operatorPage.getByRole('button', { name: 'Reject with this reason' }).click();

  await expect(operatorPage.getByText('No reports to review')).toBeVisible();
  const otherWorkerPage = await openApp(await backend.createWorker());
  await expect(otherWorkerPage.getByRole('button', { name: /¥500/ })).toBeVisible();
});

test('an approval opens the next report without downloading its photos again', async ({
  backend,
  openApp,
}) => {
  await backend.createReport({ title: 'Check bulbs' });
  const { report } = await backend.createReport({ title: 'Sweep the entrance' });
  const page = await openApp(await backend.signInOperator());
  const preloadRequest = page.waitForRequest((request) =>
    request.url().includes(report.photo_paths[0]),
  );
  await openReport(page, 'Check bulbs');
  const preloadedUrl = (await preloadRequest).url();

  await page.getByRole('button', { name: 'Approve ¥500' }).click();

  await expect(page.getByRole('heading', { name: 'Sweep the entrance' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve ¥500' })).toBeEnabled();
  await expect(
    page.getByRole('button', { name: 'Open photo 1 of 2' }).locator('img'),
  ).toHaveAttribute('src', preloadedUrl);
});

test('an open report shows the decision of another operator', async ({ backend, openApp }) => {
  const { report } = await backend.createReport({ title: 'Check bulbs' });
  const page = await openApp(await backend.signInOperator());
  await openReport(page, 'Check bulbs');

  await backend.approveReport(report);

  await expect(page.getByText(/Already approved on/)).toBeVisible();
});

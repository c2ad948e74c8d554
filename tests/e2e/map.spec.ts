import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const SHIBUYA_STATION = { lat: 35.658, lng: 139.7016 };

function getTaskPin(page: Page) {
  return page.getByRole('button', { name: '¥500, Check bulbs' });
}

function getApplyButton(page: Page) {
  return page.getByRole('button', { name: 'Apply', exact: true });
}

async function openTaskDetail(page: Page) {
  await getTaskPin(page).click();
  await page.getByRole('button', { name: /^Check bulbs/ }).click();
}

test('acceptance 1: Apply blocked before verification', async ({ backend, openApp }) => {
  await backend.publishTask();
  const page = await openApp(await backend.createWorker('pending'));

  await openTaskDetail(page);

  await expect(page.getByText('Check the entrance')).toBeVisible();
  await expect(page.getByText('Identity check in progress.')).toBeVisible();
  await expect(getApplyButton(page)).toBeDisabled();
});

test('acceptance 2: Apply after approval', async ({ backend, openApp }) => {
  await backend.publishTask();
  const page = await openApp(await backend.createWorker());
  const otherPage = await openApp(await backend.createWorker());
  await expect(getTaskPin(otherPage)).toBeVisible();

  await openTaskDetail(page);
  await getApplyButton(page).click();

  await expect(page.getByText(/^(24:00:00|23:59:\d\d)$/)).toBeVisible();
  await expect(getTaskPin(otherPage)).toBeHidden();
});

test('acceptance 10: Location denied', async ({ backend, openApp }) => {
  await backend.publishTask(SHIBUYA_STATION);
  const page = await openApp(await backend.createWorker(), { position: null });

  await page.getByRole('button', { name: 'Search for a place' }).click();
  await page.getByRole('searchbox').fill('渋谷駅');
  await page.getByRole('button', { name: /^渋谷/ }).first().click();

  await expect(getTaskPin(page)).toBeVisible();
});

test('a cancelled task returns to the map', async ({ backend, openApp }) => {
  const holder = await backend.createWorker();
  const assignment = await backend.applyForTask(holder, await backend.publishTask());
  const page = await openApp(await backend.createWorker());
  await expect(page.getByText('No tasks here yet — the area is expanding.')).toBeVisible();

  await backend.callApi(holder, `POST /assignments/${assignment.id}/cancel`, {});

  await expect(getTaskPin(page)).toBeVisible();
});

test('an Apply whose response is lost still opens Active task', async ({ backend, openApp }) => {
  await backend.publishTask();
  const page = await openApp(await backend.createWorker());
  await page.route('**/apply', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await openTaskDetail(page);
  await getApplyButton(page).click();

  await expect(page.getByRole('button', { name: 'Report completion' })).toBeVisible();
});

test('an offline reload shows the last result with Apply disabled', async ({
  backend,
  openApp,
}) => {
  await backend.publishTask();
  const page = await openApp(await backend.createWorker());
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Check bulbs'));

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText(/^Showing your last search/)).toBeVisible();
  await openTaskDetail(page);

  await expect(getApplyButton(page)).toBeDisabled();
});

import type { Page, Route } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openObservedApp } from './support/live';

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

test('acceptance 3: Concurrent apply', async ({ backend, openApp }) => {
  await backend.publishTask();
  const workers = [await backend.createWorker(), await backend.createWorker()];
  const pages = await Promise.all(workers.map((worker) => openApp(worker)));
  const heldRequests: Route[] = [];
  for (const page of pages) {
    await page.route('**/apply', (route) => void heldRequests.push(route));
    await openTaskDetail(page);
  }
  // Both screens are open first, because a held request times out after 15 s.
  await Promise.all(pages.map((page) => getApplyButton(page).click()));
  await expect.poll(() => heldRequests).toHaveLength(2);

  await Promise.all(heldRequests.map((route) => route.continue()));

  const outcomes = await Promise.all(
    pages.map((page) => page.getByText(/^(Already taken\.|Report completion)$/).innerText()),
  );
  expect(outcomes.sort()).toEqual(['Already taken.', 'Report completion']);
});

test('acceptance 10: Location denied', async ({ backend, openApp }) => {
  await backend.publishTask(SHIBUYA_STATION);
  const page = await openApp(await backend.createWorker(), { position: null });

  await page.getByRole('button', { name: 'Search for a place' }).click();
  await page.getByRole('searchbox').fill('渋谷駅');
  await page.getByRole('button', { name: /^渋谷/ }).first().click();

  await expect(getTaskPin(page)).toBeVisible();
});

test('a taken task leaves another worker’s map within a second', async ({ backend, openApp }) => {
  const task = await backend.publishTask();
  const applicant = await backend.createWorker();
  const { page, waitForMessage } = await openObservedApp(openApp, await backend.createWorker());
  await expect(getTaskPin(page)).toBeVisible();
  await waitForMessage('subscribed');
  // On a paused clock and without searches, the result is independent of the machine's load.
  await page.route('**/tasks?*', () => {});
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(Date.now());

  await backend.applyForTask(applicant, task);
  await waitForMessage('task_changed');
  await page.clock.runFor(1000);

  await expect(getTaskPin(page)).toBeHidden();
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

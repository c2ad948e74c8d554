import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, test } from '@/tests/e2e/support/fixtures';

import { captureScreen } from './capture';

const EBISU = { lat: 35.6464, lng: 139.7132 };
const NAGANO = { lat: 36.643, lng: 138.189 };
const SEARCH_URL = /\/tasks\?/;

test.use({ hasSampleData: true });

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getPins(page: Page) {
  return page.getByRole('application').getByRole('button', { name: /¥/ });
}

function getFirstCard(page: Page) {
  return getButton(page, /, ¥[\d,]+, /).first();
}

async function openNearestTask(page: Page, t: TFunction) {
  await expect(getPins(page).first()).toBeAttached();
  await getButton(page, t('map.showListLabel')).click();
  const response = page.waitForResponse(/\/tasks\/[\w-]{36}$/);
  await getFirstCard(page).click();
  await expect(page.getByText(t('tasks.manual'), { exact: true })).toBeVisible();
  return (await response).json();
}

async function searchZoomedOut(page: Page, t: TFunction, zoomLevelCount: number) {
  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, zoomLevelCount * 240 * (await page.evaluate(() => devicePixelRatio)));
  const response = page.waitForResponse(SEARCH_URL);
  await getButton(page, t('map.searchArea')).click();
  await response;
  await expect(page.getByText(t('map.searching'))).toBeHidden();
}

test('map and list', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInSeededUser('verified'), { position: EBISU });
  await expect(getButton(page, t('map.searching'))).toBeHidden();
  await expect(page.getByRole('img', { name: t('map.userPosition') })).toBeInViewport();
  await expect(getPins(page).nth(5)).toBeAttached();
  await captureScreen(page, 'map-pins');

  await getPins(page).filter({ hasText: '+' }).first().dispatchEvent('click');
  await captureScreen(page, 'map-selected', { isDense: true });

  await getButton(page, t('map.showListLabel')).click();
  await expect(page.getByText(t('map.nearestFirst'))).toBeVisible();
  await captureScreen(page, 'map-list', { isDense: true });
  await getButton(page, t('map.showMapLabel')).click();

  await getButton(page, t('map.searchLabel')).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'map-shortcuts');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('map.locate')).click();

  await searchZoomedOut(page, t, 3);
  await captureScreen(page, 'map-clusters');
  await searchZoomedOut(page, t, 6);
  await captureScreen(page, 'map-clusters-national');
});

test('map filters and empty states', async ({ backend, openApp, t }) => {
  const worker = await backend.signInSeededUser('verified');
  const page = await openApp(worker, { position: EBISU });
  await getButton(page, t('map.filters.title')).click();
  await getButton(
    page,
    t('map.filters.upTo', { duration: t('common.duration.minutes', { minutes: 5 }) }),
  ).click();
  await getButton(page, t('map.filters.atLeast', { reward: '¥1,500' })).click();
  await captureScreen(page, 'map-filters', { isDense: true });
  await getButton(page, t('map.filters.apply')).click();
  await expect(page.getByText(t('map.filteredOut.title'))).toBeVisible();
  await captureScreen(page, 'map-filtered-out');

  const emptyPage = await openApp(worker, { position: NAGANO });
  await expect(emptyPage.getByText(t('map.empty.title'))).toBeVisible();
  await captureScreen(emptyPage, 'map-empty');
  await getButton(emptyPage, t('map.showListLabel')).click();
  await captureScreen(emptyPage, 'map-list-empty');
});

test('map without location, server or network', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInSeededUser('verified'), { position: null });
  await expect(getPins(page).first()).toBeAttached();
  await captureScreen(page, 'map-location-needed', { isDense: true });

  await page.route(SEARCH_URL, (route) => route.fulfill({ status: 500 }));
  await searchZoomedOut(page, t, 0.1);
  await expect(page.getByText(t('map.searchFailed'))).toBeVisible();
  await captureScreen(page, 'map-error');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await expect(page.getByText(t('map.offline.cached'))).toBeVisible();
  await captureScreen(page, 'map-offline');
  await getButton(page, t('map.showListLabel')).click();
  await getFirstCard(page).click();
  await expect(page.getByText(t('tasks.blocker.offline'))).toBeVisible();
  await captureScreen(page, 'task-detail-offline');
});

test('task detail', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInSeededUser('verified'), { position: EBISU });
  const task = await openNearestTask(page, t);
  await captureScreen(page, 'task-detail', { isDense: true });
  await page.getByText(t('tasks.deadlineRule.message')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-detail-manual');

  await backend.applyForTask(await backend.createWorker(), task);
  await expect(page.getByText(t('tasks.blocker.taken'))).toBeVisible();
  await captureScreen(page, 'task-detail-taken');

  for (const userName of ['pending', 'rejected']) {
    const blockedPage = await openApp(await backend.signInSeededUser(userName), {
      position: EBISU,
    });
    await openNearestTask(blockedPage, t);
    await captureScreen(blockedPage, `task-detail-identity-${userName}`, {
      isDense: userName === 'rejected',
    });
  }
});

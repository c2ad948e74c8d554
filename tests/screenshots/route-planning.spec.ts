import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, test } from '@/tests/e2e/support/fixtures';

import { captureScreen } from './capture';

const NAGANO = { lat: 36.643, lng: 138.189 };
const PLAN_URL = '**/route-plans';

test.use({ hasSampleData: true });

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getBudgetTab(page: Page, t: TFunction, minutes: number) {
  return page.getByRole('tab', { name: t('common.duration.minutes', { minutes }) });
}

async function openPlanner(page: Page, t: TFunction) {
  await getButton(page, t('routePlanning.title')).click();
}

async function waitForPlan(page: Page, t: TFunction) {
  await expect(page.getByRole('application', { name: t('routePlanning.mapLabel') })).toBeVisible();
}

async function selectBudget(page: Page, t: TFunction, minutes: number) {
  const response = page.waitForResponse(PLAN_URL);
  await getBudgetTab(page, t, minutes).click();
  const plan = await (await response).json();
  await waitForPlan(page, t);
  return plan;
}

test('plan, confirmation and result', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.createWorker());
  await expect(page.getByRole('img', { name: t('map.userPosition') })).toBeVisible();
  await expect(getButton(page, t('routePlanning.title'))).toBeVisible();
  await captureScreen(page, 'route-entry', { isDense: true });

  await openPlanner(page, t);
  await waitForPlan(page, t);
  await captureScreen(page, 'route-plan-short');
  const { stops } = await selectBudget(page, t, 90);
  await captureScreen(page, 'route-plan', { isDense: true });
  await page.getByText(t('routePlanning.estimateNote')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'route-itinerary');

  await getButton(page, t('routePlanning.apply', { count: 3 })).click();
  await expect(page.getByText(t('routePlanning.confirm.total'), { exact: true })).toBeVisible();
  await captureScreen(page, 'route-confirmation');
  await backend.applyForTask(await backend.createWorker(), stops[1].task);
  await page.route(`**/${stops[2].task.id}/apply`, (route) => route.abort(), { times: 1 });
  await getButton(page, t('tasks.apply')).click();
  await expect(page.getByText(t('routePlanning.result.unconfirmed.title'))).toBeVisible();
  await captureScreen(page, 'route-result-unconfirmed');
  await getButton(page, t('common.retry')).click();
  await expect(getButton(page, t('routePlanning.planAgain'))).toBeVisible();
  await captureScreen(page, 'route-result-partial', { isDense: true });

  await getButton(page, t('routePlanning.planAgain')).click();
  await waitForPlan(page, t);
  await captureScreen(page, 'route-plan-fewer-stops');
  await getButton(page, t('routePlanning.apply', { count: 1 })).click();
  await getButton(page, t('tasks.apply')).click();
  await expect(page.getByText(t('routePlanning.result.all.title', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'route-result');

  await getButton(page, t('common.back')).click();
  await openPlanner(page, t);
  await expect(page.getByText(t('routePlanning.limit.title'))).toBeVisible();
  await captureScreen(page, 'route-limit');
});

test('plan without location, approval or network', async ({ backend, openApp, t }) => {
  const worker = await backend.signInSeededUser('pending');
  const page = await openApp(worker, { position: null });
  await expect(getButton(page, t('routePlanning.title'))).toBeVisible();
  await captureScreen(page, 'route-entry-location-needed', { isDense: true });
  await openPlanner(page, t);
  await expect(page.getByText(t('routePlanning.originNeeded'))).toBeVisible();
  await captureScreen(page, 'route-origin-needed');

  await getButton(page, t('map.saved.set', { label: t('map.saved.home') })).click();
  await page.getByRole('searchbox').fill('恵比寿駅');
  await page
    .getByRole('button', { name: /^恵比寿/ })
    .first()
    .click();
  await waitForPlan(page, t);
  await selectBudget(page, t, 60);
  await captureScreen(page, 'route-identity-pending', { isDense: true });

  await page.context().setOffline(true);
  await expect(page.getByText(t('tasks.blocker.offline'))).toBeVisible();
  await captureScreen(page, 'route-offline');
  await getBudgetTab(page, t, 45).click();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'route-offline-empty');
});

test('plan when nothing fits', async ({ backend, openApp, t }) => {
  await backend.publishTask({ ...NAGANO, title: '共用部の清掃', est_minutes: 40 });
  const page = await openApp(await backend.createWorker(), { position: NAGANO });
  await openPlanner(page, t);
  await expect(page.getByText(t('routePlanning.empty.title', { minutes: 30 }))).toBeVisible();
  await captureScreen(page, 'route-empty');
});

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { type Backend, TOKYO_STATION } from '@/tests/e2e/support/backend';
import { expect, test } from '@/tests/e2e/support/fixtures';

import { captureScreen } from './capture';

const ROUTINE_TITLE = '丸の内ハイツ 共用灯の電球チェック';
const FLAGGED_TITLE =
  'グランドメゾン八重洲イーストタワー 駐輪場・ゴミ置き場・エントランスの掃き掃除';
const QUEUE_URL = /\/operator\/reports(\?.*)?$/;
const MANUAL_STEPS = [
  'エントランスで建物名を確認し、外観を撮影します。',
  '各階の廊下と階段を回り、切れている電球がないか確認します。',
  '気になる箇所があれば、場所がわかるように撮影します。',
].map((text, index) => ({ order: index + 1, text }));

/** A report that arrives late, from a distant check-in, after another worker has applied. */
async function createFlaggedReport(backend: Backend) {
  const task = await backend.publishTask({
    title: FLAGGED_TITLE,
    category: 'sweeping',
    reward_yen: 1200,
    min_photos: 5,
    manual_steps: MANUAL_STEPS,
  });
  const firstSession = await backend.createWorker();
  const assignment = await backend.applyForTask(firstSession, task);
  await backend.callApi(firstSession, `POST /assignments/${assignment.id}/start`, {
    lat: TOKYO_STATION.lat + 0.008,
    lng: TOKYO_STATION.lng,
  });
  await backend.advanceClock(26 * 3600);
  const tokens = await backend.callApi(null, 'POST /auth/refresh', {
    refresh_token: firstSession.refreshToken,
  });
  await backend.applyForTask(await backend.createWorker(), task);
  await backend.submitReport({ ...firstSession, accessToken: tokens.access_token }, assignment);
}

async function createRoutineReport(backend: Backend) {
  const imagePath = await backend.uploadPhoto(await backend.signInOperator(), 'manual_image');
  const task = await backend.publishTask({
    title: ROUTINE_TITLE,
    manual_steps: MANUAL_STEPS.map((step) => ({ ...step, image_path: imagePath })),
  });
  const worker = await backend.createWorker();
  const assignment = await backend.applyForTask(worker, task);
  await backend.callApi(worker, `POST /assignments/${assignment.id}/start`, TOKYO_STATION);
  await backend.advanceClock(12 * 60);
  return backend.submitReport(worker, assignment, {
    comment: '3階廊下の奥の電球が1つ切れていました。',
    client_submitted_at: assignment.deadline_at,
  });
}

function openReviewsTab(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('common.tabs.Reviews') }).click();
}

test('report review', async ({ backend, openApp, t }) => {
  await createFlaggedReport(backend);
  const routineReport = await createRoutineReport(backend);
  const page = await openApp(await backend.signInOperator());
  await openReviewsTab(page, t);
  const flaggedCard = page.getByRole('button', { name: `${FLAGGED_TITLE}, 山田 花子` });
  await expect(flaggedCard).toBeVisible();
  await captureScreen(page, 'reviews-queue', { isDense: true });

  await flaggedCard.click();
  await expect(page.getByText(t('reviews.late.message'))).toBeVisible();
  await captureScreen(page, 'reviews-report-flagged', { isDense: true });

  await page.getByRole('button', { name: t('reviews.reject'), exact: true }).click();
  await page
    .getByRole('button', { name: t('reviews.rejection.presets.unclearPhotos.label') })
    .click();
  await captureScreen(page, 'reviews-reject', { isDense: true });

  await page.getByRole('button', { name: t('reviews.reason.submit') }).click();
  const toast = page.getByRole('button', {
    name: t('reviews.report.rejected', { title: FLAGGED_TITLE }),
  });
  await toast.click();
  await expect(page.getByRole('button', { name: t('reviews.reject'), exact: true })).toBeEnabled();
  await captureScreen(page, 'reviews-report', { isDense: true });

  await page.getByText(t('reviews.facts.deadline'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-report-checklist');

  await page.getByText(t('reviews.report.firstReport')).scrollIntoViewIfNeeded();
  await page.context().setOffline(true);
  await expect(page.getByText(t('reviews.offline'))).toBeVisible();
  await captureScreen(page, 'reviews-report-offline');

  await backend.approveReport(routineReport);
  await page.context().setOffline(false);
  const doneButton = page.getByRole('button', { name: t('common.done'), exact: true });
  await expect(doneButton).toBeVisible();
  await captureScreen(page, 'reviews-report-decided');

  await doneButton.click();
  await expect(page.getByText(t('reviews.empty.title'))).toBeVisible();
  await captureScreen(page, 'reviews-queue-empty');
});

test('report queue while loading and after an error', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInOperator());
  await page.route(QUEUE_URL, (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
  );
  await openReviewsTab(page, t);
  const retryButton = page.getByRole('button', { name: t('common.retry') });
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'reviews-queue-error');

  await page.route(QUEUE_URL, () => {});
  await retryButton.click();
  await expect(retryButton).toBeHidden();
  await captureScreen(page, 'reviews-queue-loading');
});

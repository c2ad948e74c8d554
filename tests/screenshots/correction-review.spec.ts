import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Backend } from '@/tests/e2e/support/backend';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { fillCorrectionSheet } from '@/tests/e2e/support/review-steps';

import { captureScreen } from './capture';

const TITLE = '丸の内ハイツ 共用灯の電球チェック';
const REASON = '1枚目の写真が暗く、階段の照明を確認できません。撮り直してください。';
const MANUAL_STEPS = [
  'エントランスで建物名を確認し、外観を撮影します。',
  '各階の廊下と階段を回り、切れている電球がないか確認します。',
].map((text, index) => ({ order: index + 1, text }));

async function createAssignment(backend: Backend) {
  const worker = await backend.createWorker();
  const task = await backend.publishTask({ title: TITLE, manual_steps: MANUAL_STEPS });
  return { worker, assignment: await backend.applyForTask(worker, task) };
}

function openReviewsTab(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('common.tabs.Reviews') }).click();
}

function openReport(page: Page) {
  return page.getByRole('button', { name: `${TITLE}, 山田 花子` }).click();
}

test('correction round', async ({ backend, openApp, t }) => {
  const { worker, assignment } = await createAssignment(backend);
  const report = await backend.submitReport(worker, assignment);
  const page = await openApp(await backend.signInOperator());
  await openReviewsTab(page, t);
  await page.getByRole('button', { name: t('correctionReview.defects.title') }).click();
  await expect(page.getByText(t('correctionReview.defects.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'correction-review-filter-empty');

  await page.getByRole('button', { name: t('correctionReview.defects.showAll') }).click();
  await openReport(page);
  await fillCorrectionSheet(page, t, { reason: REASON, steps: [2], photoNumbers: [1] });
  await captureScreen(page, 'correction-review-sheet', { isDense: true });

  await page.getByRole('button', { name: t('correctionReview.sheet.submit') }).click();
  await page
    .getByRole('button', { name: t('correctionReview.requested', { title: TITLE }) })
    .click();
  await backend.submitReport(worker, assignment, {
    checklist: [
      { step: 1, done: true },
      { step: 2, done: true, defect_note: '3階廊下の奥の電球が1つ切れていました。' },
    ],
    photo_paths: [await backend.uploadPhoto(worker, 'report_photo'), report.photo_paths[1]],
  });
  await expect(page.getByText(t('correctionReview.defects.count', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'correction-review-queue');

  await openReport(page);
  await expect(page.getByText(t('correctionReview.revision.previousRequest'))).toBeVisible();
  await captureScreen(page, 'correction-review-revision', { isDense: true });

  await page.getByText(t('reviews.facts.checkIn'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'correction-review-defects');

  await page.getByText(REASON).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'correction-review-history');
});

test('open and lapsed correction', async ({ backend, openApp, t }) => {
  const { worker, assignment } = await createAssignment(backend);
  const report = await backend.submitReport(worker, assignment);
  const operator = await backend.signInOperator();
  const page = await openApp(operator);
  await openReviewsTab(page, t);
  await openReport(page);
  await backend.callApi(operator, `POST /operator/reports/${report.id}/request-correction`, {
    reason: REASON,
    steps: [2],
    photo_paths: [report.photo_paths[0]],
  });
  await expect(page.getByText(REASON)).toBeVisible();
  await captureScreen(page, 'correction-review-open');

  await backend.advanceClock(97 * 3600);
  await backend.runJob('expire_overdue_assignments');
  const laterPage = await openApp(await backend.signInOperator());
  await openReviewsTab(laterPage, t);
  await openReport(laterPage);
  await expect(laterPage.getByText(t('correctionReview.limitReached'))).toBeVisible();
  await captureScreen(laterPage, 'correction-review-lapsed');
});

test('cancel reason', async ({ backend, openApp, t }) => {
  const { worker, assignment } = await createAssignment(backend);
  await backend.callApi(worker, `POST /assignments/${assignment.id}/cancel`, {
    reason: 'could_not_enter',
  });
  const page = await openApp(await backend.signInOperator());
  await page.getByRole('button', { name: TITLE }).first().click();
  await page.getByText(t('common.cancelReason.could_not_enter')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'correction-review-cancel-reason');
});

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  fillReport,
  openMyTasks,
  pressSubmit,
  selectAssignmentTab,
} from '@/tests/e2e/support/assignment-steps';
import { expect, test } from '@/tests/e2e/support/fixtures';

import { captureScreen } from './capture';

const HOUR_SECONDS = 3600;

test.use({ hasSampleData: true });

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getCard = (page: Page, status: string) =>
  page.getByRole('button', { name: new RegExp(`¥.*, ${status}`) }).first();

async function dismissToast(page: Page, message: string) {
  await getButton(page, message).click();
}

async function capturePastAssignment(
  page: Page,
  t: TFunction,
  status: 'reported' | 'approved' | 'rejected' | 'cancelled' | 'expired',
) {
  await getCard(page, t(`common.assignmentStatus.${status}`)).click();
  await page.getByText(t(`assignments.past.outcomes.${status}.title`)).waitFor();
  await captureScreen(page, `assignments-past-${status}`);
  await getButton(page, t('common.back')).click();
}

test('lists and past assignments', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInSeededUser('history'));
  await openMyTasks(page, t);
  const statusesByTab = {
    active: [],
    reported: ['reported'],
    done: ['approved', 'rejected'],
    closed: ['cancelled', 'expired'],
  } as const;
  for (const tab of ['active', 'reported', 'done', 'closed'] as const) {
    await selectAssignmentTab(page, t, tab);
    await getCard(
      page,
      t(`common.assignmentStatus.${statusesByTab[tab][0] ?? 'active'}`),
    ).waitFor();
    await captureScreen(page, `assignments-list-${tab}`, { isDense: tab === 'active' });
    for (const status of statusesByTab[tab]) await capturePastAssignment(page, t, status);
  }

  const newWorkerPage = await openApp(await backend.signInSeededUser('verified'), {
    prepare: (newPage) =>
      newPage.route('**/assignments?tab=done*', (route) => route.fulfill({ status: 500 })),
  });
  await openMyTasks(newWorkerPage, t);
  await newWorkerPage.getByText(t('assignments.list.empty.active.title')).waitFor();
  await captureScreen(newWorkerPage, 'assignments-list-empty');
  await selectAssignmentTab(newWorkerPage, t, 'done');
  await getButton(newWorkerPage, t('common.retry')).waitFor();
  await captureScreen(newWorkerPage, 'assignments-list-error');
});

test('working offline', async ({ backend, openApp, t }) => {
  const worker = await backend.signInSeededUser('history');
  const [assignment] = (await backend.callApi(worker, 'GET /assignments?tab=active')).items.filter(
    (item) => !item.started_at,
  );
  const page = await openApp(worker, {
    position: { lat: assignment.lat + 0.01, lng: assignment.lng },
  });
  await openMyTasks(page, t);
  await page.getByRole('button', { name: assignment.title }).click();
  await page.getByText(t('assignments.active.save.saved'), { exact: true }).waitFor();
  await captureScreen(page, 'assignments-active', { isDense: true });

  await getButton(page, t('assignments.active.start')).click();
  await getButton(page, t('assignments.active.farDialog.confirm')).waitFor();
  await captureScreen(page, 'assignments-active-far');
  await getButton(page, t('assignments.active.farDialog.confirm')).click();
  await dismissToast(page, t('assignments.active.started'));
  await page.getByRole('checkbox').first().click();
  await page
    .getByRole('heading', { name: t('assignments.active.manual') })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'assignments-active-manual', { isDense: true });
  await getButton(page, t('assignments.active.cancel')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'assignments-active-end');
  await getButton(page, t('assignments.active.cancel')).click();
  await getButton(page, t('assignments.active.cancelSheet.keep')).waitFor();
  await captureScreen(page, 'assignments-active-cancel');
  await getButton(page, t('assignments.active.cancelSheet.keep')).click();

  await getButton(page, t('assignments.active.report')).click();
  await page.getByRole('heading', { name: t('assignments.report.checklist') }).waitFor();
  await captureScreen(page, 'assignments-report', { isDense: true });
  await getButton(page, t('common.back')).click();
  await page.context().setOffline(true);
  await page.getByRole('timer').evaluate((timer) => timer.scrollIntoView({ block: 'end' }));
  await captureScreen(page, 'assignments-active-offline');
  await fillReport(page, t, assignment.min_photos);
  await page.getByRole('textbox').fill('2階の踊り場に私物の傘が置かれていました。');
  await captureScreen(page, 'assignments-report-complete');

  await pressSubmit(page, t);
  await page.getByText(t('assignments.queue.noConnection')).waitFor();
  await captureScreen(page, 'assignments-queued', { isDense: true });
  await getCard(page, t('assignments.queue.waiting')).click();
  await page.getByText(t('assignments.past.events.queued')).waitFor();
  await captureScreen(page, 'assignments-queued-detail');
  await getButton(page, t('common.back')).click();

  await backend.advanceClock(49 * HOUR_SECONDS);
  await page.context().setOffline(false);
  await dismissToast(page, t('assignments.queue.refusedToast'));
  await expect(page.getByText(t('assignments.queue.refusedTitle'))).toBeVisible();
  await captureScreen(page, 'assignments-refused');
});

test('near the deadline, with a manual that could not be saved', async ({
  backend,
  openApp,
  t,
}) => {
  const worker = await backend.signInSeededUser('history');
  const { items } = await backend.callApi(worker, 'GET /assignments?tab=active');
  const assignment = items.find(({ status }) => status === 'active');
  const { manual_steps: steps } = await backend.callApi(
    worker,
    `GET /assignments/${assignment.id}`,
  );
  await backend.advanceClock(
    Math.round((Date.parse(assignment.deadline_at) - Date.now()) / 1000) - HOUR_SECONDS / 2,
  );
  const page = await openApp(worker, {
    prepare: (newPage) =>
      newPage.route(
        (url) => steps.some((step) => url.pathname.endsWith(step.image_path)),
        (route) => route.abort(),
      ),
  });
  await openMyTasks(page, t);
  await page.getByRole('button', { name: new RegExp(`${assignment.title}.*¥`) }).click();
  await page.getByText(t('assignments.active.save.failed')).waitFor();
  await captureScreen(page, 'assignments-active-urgent');
});

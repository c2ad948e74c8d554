import type { Locator, Page } from '@playwright/test';

import { openMyTasks } from '@/tests/e2e/support/assignment-steps';
import { test } from '@/tests/e2e/support/fixtures';
import { addPhoto } from '@/tests/e2e/support/photos';

import { captureScreen } from './capture';

const PAST_CORRECTION_DEADLINE_SECONDS = 73 * 3600;

test.use({ hasSampleData: true });

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getCard = (page: Page, status: string) =>
  page.getByRole('button', { name: new RegExp(`¥.*, ${status}`) }).first();
const scrollToHeading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
const scrollToCenter = (locator: Locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

test('correcting a report', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInSeededUser('history'));
  await openMyTasks(page, t);
  const card = getCard(page, t('common.assignmentStatus.correction_requested'));
  const [title] = (await card.getAttribute('aria-label'))!.split(', ');
  await captureScreen(page, 'correction-list');

  await card.click();
  await page.getByText(t('assignments.active.save.saved'), { exact: true }).waitFor();
  await captureScreen(page, 'correction-request', { isDense: true });
  await scrollToHeading(page, t('assignments.active.manual'));
  await captureScreen(page, 'correction-manual');

  await getButton(page, t('workerCorrections.review')).click();
  await scrollToHeading(page, t('assignments.report.checklist'));
  await captureScreen(page, 'correction-form');
  await page.getByRole('checkbox', { checked: false }).click();
  await addPhoto(page, getButton(page, t('photos.add')));
  await scrollToHeading(page, t('assignments.report.photos'));
  await captureScreen(page, 'correction-photos');

  await getButton(page, t('workerCorrections.resubmit')).click();
  await getButton(page, t('assignments.queue.sentToast')).click();
  await page.getByRole('button', { name: `${title}, ¥` }).click();
  await page.getByText(t('assignments.past.events.resubmitted'), { exact: true }).waitFor();
  await captureScreen(page, 'correction-history');
});

test('a correction past its deadline', async ({ backend, openApp, t }) => {
  await backend.advanceClock(PAST_CORRECTION_DEADLINE_SECONDS);
  const page = await openApp(await backend.signInSeededUser('history'));
  await openMyTasks(page, t);
  await page.getByRole('tab', { name: t('assignments.list.tabs.reported') }).click();
  await getCard(page, `.*${t('assignments.past.events.correction_lapsed')}`).click();
  await page.getByText(t('workerCorrections.lapsed')).waitFor();
  await captureScreen(page, 'correction-lapsed');
});

test('a defect note and a cancel reason', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInSeededUser('history'));
  await openMyTasks(page, t);
  await getCard(page, t('common.assignmentStatus.active')).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await getButton(page, t('workerCorrections.defect.addName', { step: 2 })).click();
  await page.getByRole('textbox').fill('2階の踊り場の電球が1つ切れていました。');
  await scrollToCenter(page.getByRole('textbox'));
  await captureScreen(page, 'defect-note-manual');

  await getButton(page, t('assignments.active.cancel')).click();
  await getButton(page, t('common.cancelReason.could_not_enter')).click();
  await captureScreen(page, 'cancel-reason', { isDense: true });
  await getButton(page, t('assignments.active.cancelSheet.keep')).click();

  await getButton(page, t('assignments.active.report')).click();
  await scrollToHeading(page, t('assignments.report.checklist'));
  await captureScreen(page, 'defect-note-report');
});

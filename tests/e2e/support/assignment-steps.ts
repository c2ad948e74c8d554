import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { addPhoto } from './photos';

export async function openMyTasks(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('common.tabs.MyTasks') }).click();
}

export async function selectAssignmentTab(
  page: Page,
  t: TFunction,
  tab: 'active' | 'reported' | 'done' | 'closed',
) {
  await page.getByRole('tab', { name: t(`assignments.list.tabs.${tab}`) }).click();
}

/** Begins on Active task, with the device near the site. */
export async function startTask(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('assignments.active.start'), exact: true }).click();
  await expect(page.getByRole('button', { name: t('assignments.active.takePhoto') })).toBeVisible();
}

/** Begins on Active task, and ends on Completion report with every step ticked. */
export async function fillReport(page: Page, t: TFunction, photoCount: number) {
  await page.getByRole('button', { name: t('assignments.active.report') }).click();
  await expect(
    page.getByRole('heading', { name: t('assignments.report.checklist') }),
  ).toBeVisible();
  for (const checkbox of await page.getByRole('checkbox').all()) {
    if (!(await checkbox.isChecked())) await checkbox.click();
  }
  for (let index = 0; index < photoCount; index += 1) {
    await addPhoto(page, page.getByRole('button', { name: t('photos.add') }));
  }
}

export async function pressSubmit(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('assignments.report.submit'), exact: true }).click();
}

/** Begins on Active task, and ends on My tasks once the server has confirmed the report. */
export async function submitReportWithPhotos(page: Page, t: TFunction, photoCount: number) {
  await fillReport(page, t, photoCount);
  await pressSubmit(page, t);
  await expect(page.getByText(t('assignments.queue.sentToast'))).toBeVisible();
}

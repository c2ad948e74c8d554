import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { type Account, type Backend, TOKYO_STATION } from './backend';

export const SERIES_TITLE = '八重洲パーキングの掃き掃除';

const DAY_MS = 86_400_000;
const JAPAN_OFFSET_MS = 9 * 3_600_000;

/** Publishes a daily series with an estimate of 15 minutes, whose first date is open now. */
export async function publishSeries(backend: Backend) {
  const openingMs = Date.now() - DAY_MS / 24;
  return backend.callApi(await backend.signInOperator(), 'POST /operator/task-series', {
    id: randomUUID(),
    content: {
      title: SERIES_TITLE,
      category: 'sweeping',
      address: '東京都中央区八重洲2-4-1',
      ...TOKYO_STATION,
      est_minutes: 15,
      reward_yen: 600,
      min_photos: 0,
      manual_steps: [{ order: 1, text: '落ち葉とごみを掃き集めます。' }],
      required_equipment: ['軍手', 'ごみ袋（45L）', '汚れてもよい靴'],
    },
    recurrence_rule: {
      available_from: new Date(openingMs).toISOString(),
      available_until: new Date(openingMs + DAY_MS).toISOString(),
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      end_date: new Date(openingMs + 6 * DAY_MS + JAPAN_OFFSET_MS).toISOString().slice(0, 10),
    },
  });
}

async function reportTask(
  backend: Backend,
  worker: Account,
  task: { id: string },
  minutes: number,
) {
  const assignment = await backend.applyForTask(worker, task);
  await backend.callApi(worker, `POST /assignments/${assignment.id}/start`, TOKYO_STATION);
  const submittedAt = new Date(Date.parse(assignment.applied_at) + minutes * 60_000);
  await backend.advanceClock(minutes * 60);
  await backend.submitReport(await backend.signInAgain(worker), assignment, {
    client_submitted_at: submittedAt,
  });
}

/** Reports the first dates, one for each duration, and leaves the clock in the next date. */
export async function reportSeriesTasks(backend: Backend, series: any, durations: number[]) {
  for (const [index, minutes] of durations.entries()) {
    await reportTask(backend, await backend.createWorker(), series.tasks[index], minutes);
    await backend.advanceClock(DAY_MS / 1000);
  }
}

/** Begins on the operator's home, and ends on the first task of the series. */
export async function openFirstSeriesTask(page: Page, t: TFunction) {
  await page
    .getByRole('button', { name: new RegExp(`^${SERIES_TITLE},`) })
    .first()
    .click();
  await page.getByRole('button', { name: t('series.title') }).waitFor();
}

/** Begins on a task of the series. */
export async function openSeries(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('series.title') }).click();
  await page.getByRole('heading', { name: t('series.remaining') }).waitFor();
}

/** Begins on the worker's map. */
export async function openTaskDetail(page: Page, t: TFunction) {
  await page.getByRole('button', { name: /¥600/ }).first().click();
  await page.getByRole('button', { name: new RegExp(`^${SERIES_TITLE},.*八重洲2`) }).click();
  await page.getByText(t('taskFacts.equipment')).waitFor();
}

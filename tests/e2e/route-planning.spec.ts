import type { Page } from '@playwright/test';

import { type Backend, TOKYO_STATION } from './support/backend';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

/** Publishes tasks of 10 minutes, 110, 220 and 330 m north of the worker. */
function publishTasks(backend: Backend) {
  return Promise.all(
    ['Check bulbs', 'Sweep the entrance', 'Wipe the stairs'].map((title, index) =>
      backend.publishTask({
        title,
        lat: TOKYO_STATION.lat + 0.001 * (index + 1),
        est_minutes: 10,
        reward_yen: 500 + 100 * index,
      }),
    ),
  );
}

async function openConfirmation(page: Page) {
  await getButton(page, 'Plan a walk').click();
  await page.getByRole('tab', { name: '45 min' }).click();
  await expect(page.getByText('About 41 min')).toBeVisible();
  await getButton(page, 'Apply for 3 tasks').click();
}

test('one confirmation secures every task of a walk', async ({ backend, openApp }) => {
  await publishTasks(backend);
  const page = await openApp(await backend.createWorker());

  await openConfirmation(page);
  await getButton(page, 'Apply').click();

  await expect(page.getByText('3 tasks secured')).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'Wipe the stairs, ¥700, Secured').click();
  await expect(page.getByText('Check the stairs')).toBeVisible();
});

test('the result names the task that another worker took first', async ({ backend, openApp }) => {
  const [, takenTask] = await publishTasks(backend);
  const page = await openApp(await backend.createWorker());
  await openConfirmation(page);

  await backend.applyForTask(await backend.createWorker(), takenTask);
  await getButton(page, 'Apply').click();

  await expect(page.getByText('2 of 3 tasks secured')).toBeVisible();
  await expect(page.getByLabel(/^Sweep the entrance.*Already taken\.$/)).toBeVisible();
});

import { openMyTasks } from '@/tests/e2e/support/assignment-steps';
import { expect, test } from '@/tests/e2e/support/fixtures';

import { captureScreen } from './capture';

test.use({ hasSampleData: true });

test('terms of work', async ({ backend, openApp, t }) => {
  const worker = await backend.signInSeededUser('history');
  const { items } = await backend.callApi(worker, 'GET /assignments?tab=active');
  const page = await openApp(worker, {
    prepare: (newPage) => newPage.route('**/terms', (route) => route.fulfill({ status: 503 })),
  });
  await openMyTasks(page, t);
  await page
    .getByRole('button', { name: items.at(-1).title })
    .last()
    .click();
  const link = page.getByRole('button', { name: t('terms.title') });
  await link.scrollIntoViewIfNeeded();
  await captureScreen(page, 'terms-link');

  await link.click();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'terms-error');

  await page.unroute('**/terms');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('terms.intro.title'))).toBeVisible();
  await captureScreen(page, 'terms-content', { isDense: true });

  await page.context().setOffline(true);
  await captureScreen(page, 'terms-offline');

  await page
    .getByRole('heading', { name: t('terms.steps') })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'terms-steps');
});

test('overdue warnings', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInOperator());
  const action = page.getByRole('button', { name: t('terms.overdue.withoutAccount.action') });
  await expect(action).toBeVisible();
  await captureScreen(page, 'terms-warnings', { isDense: true });

  await action.click();
  await expect(page.getByText('unbanked@example.com')).toBeVisible();
  await captureScreen(page, 'terms-waiting-workers');
});

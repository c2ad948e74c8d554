import { expect, test } from './support/fixtures';
import { submitLicense } from './support/identity-steps';
import { getButton } from './support/locators';
import { addPhoto } from './support/photos';

test('a worker whose ID is rejected sees the reason, resubmits and is approved', async ({
  backend,
  openApp,
}) => {
  const workerPage = await openApp(await backend.createWorker('profile'));
  await submitLicense(workerPage);

  const operatorPage = await openApp(await backend.signInOperator());
  await operatorPage.getByRole('tab', { name: /^Reviews/ }).click();
  await operatorPage.getByRole('tab', { name: /^ID/ }).click();
  await getButton(operatorPage, '山田 花子, Driver licence').click();
  await getButton(operatorPage, 'Reject').click();
  await getButton(operatorPage, 'Unreadable').click();
  await getButton(operatorPage, 'Reject with this reason').click();

  await expect(workerPage.getByText(/The photo is blurred or cut off/)).toBeVisible();
  await submitLicense(workerPage);

  await getButton(operatorPage, '山田 花子, Driver licence').click();
  await expect(operatorPage.getByText(/The photo is blurred or cut off/)).toBeVisible();
  await getButton(operatorPage, 'Approve').click();

  await expect(workerPage.getByRole('heading', { name: 'You’re verified' })).toBeVisible();
});

test('an ID photo taken before a restart can be submitted after it', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createWorker('profile'));
  await page.getByRole('radio', { name: 'Passport' }).click();
  await addPhoto(page, getButton(page, 'Add photo: Photo page'));

  await page.reload();
  await getButton(page, 'Submit for review').click();

  await expect(page.getByRole('heading', { name: 'Identity check in progress.' })).toBeVisible();
});

test('the viewer shows an added photo', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createWorker('profile'));
  await page.getByRole('radio', { name: 'Passport' }).click();
  await addPhoto(page, getButton(page, 'Add photo: Photo page'));

  await getButton(page, 'View photo: Photo page').click();

  await expect(page.getByRole('img', { name: 'Photo 1 of 1' }).first()).toBeInViewport();
});

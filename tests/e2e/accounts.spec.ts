import { type Account, type Backend, PASSWORD } from './support/backend';
import { expect, test } from './support/fixtures';
import { getButton, getInput } from './support/locators';

const NEW_PASSWORD = '新しいパスワードです';

async function waitForCode(backend: Backend, account: Account, subjectPattern: RegExp) {
  const findMail = async () => {
    const mails = await backend.callApi(null, `GET /dev/mail?recipient=${account.email}`);
    return mails.find((mail: { subject: string }) => subjectPattern.test(mail.subject));
  };
  await expect.poll(findMail).toBeDefined();
  return (await findMail()).text_body.match(/\d{6}/)[0];
}

test('a password reset signs in and ends the other sessions', async ({ backend, openApp }) => {
  const worker = await backend.createWorker();
  const page = await openApp();
  await getButton(page, 'Sign in').click();
  await getInput(page, 'Email').fill(worker.email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();

  await getInput(page, '6-digit code').fill(await waitForCode(backend, worker, /パスワード再設定/));
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await expect(backend.callApi(worker, 'GET /me')).rejects.toThrow('401');
});

test('the code of the sign-up mail removes the reminder', async ({ backend, openApp }) => {
  const worker = await backend.createWorker();
  const page = await openApp(worker);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Enter code').click();

  await getInput(page, '6-digit code').fill(await waitForCode(backend, worker, /メールアドレス/));
  await getButton(page, 'Confirm').click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(page.getByText('Confirm your email')).toBeHidden();
});

test('an active task blocks account deletion', async ({ backend, openApp }) => {
  const worker = await backend.createWorker();
  await backend.applyForTask(worker, await backend.publishTask());
  const page = await openApp(worker);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await getButton(page, 'Delete account').click();

  await expect(getButton(page, '1 active task')).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
});

test('account deletion returns to Welcome and leaves nothing on the device', async ({
  backend,
  openApp,
}) => {
  const worker = await backend.createWorker();
  const page = await openApp(worker);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Delete account').click();

  await getInput(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(getButton(page, 'Create account')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(worker.id);
});

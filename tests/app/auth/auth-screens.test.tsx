import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import {
  createErrorResponse,
  fakeApi,
  FakeResponse,
  failWithTimeout,
  neverRespond,
} from '@/tests/support/fake-api';
import { fillFields, pressButton } from '@/tests/support/forms';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildOperator, buildWorker } from '@/tests/support/users';

const TOKENS = { access_token: 'access-1', refresh_token: 'refresh-1' };
const EMAIL = 'hanako@example.com';
const PASSWORD = 'correct horse battery';

async function submitCredentials(action: string, email = EMAIL, password = PASSWORD) {
  fillFields({ Email: email, Password: password });
  await pressButton(action);
}

describe('Welcome', () => {
  beforeEach(() => renderScreen('Welcome', { user: null }));

  it.each([
    ['Create account', 'Create your account'],
    ['Sign in', 'Good to see you again'],
  ])('opens the form behind %s', async (action, expectedTitle) => {
    await pressButton(action);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  it('switches the language before sign-in', async () => {
    await pressButton('日本語');

    expect(await screen.findByRole('button', { name: '新規登録' })).toBeVisible();
  });
});

describe('Sign in', () => {
  it.each([
    [buildWorker(), 'Map'],
    [buildOperator(), 'Tasks'],
  ])('opens the home tab of the role (%#)', async (user, expectedTab) => {
    fakeApi.setRoute('POST /auth/login', TOKENS);
    fakeApi.setRoute('GET /me', user);
    await renderScreen(undefined, { user: null });
    await pressButton('Sign in');

    await submitCredentials('Sign in');

    expect(await screen.findByRole('tab', { name: expectedTab })).toBeSelected();
  });

  it('sends a normalized email and the password as typed', async () => {
    await renderScreen('SignIn', { user: null });

    await submitCredentials('Sign in', ' Ｈanako＠Example.com ', ' ｐass ');

    await waitFor(() =>
      expect(fakeApi.getRequests('POST /auth/login')[0]?.body).toEqual({
        email: EMAIL,
        password: ' ｐass ',
      }),
    );
  });

  it('names each empty field', async () => {
    await renderScreen('SignIn', { user: null });

    await pressButton('Sign in');

    expect(await screen.findByText('Enter an email like you@example.com.')).toBeVisible();
    expect(screen.getByText('Enter your password.')).toBeVisible();
  });

  it.each([
    ['The email or password is incorrect.', createErrorResponse(401, 'invalid_credentials')],
    [
      'Too many attempts. Try again in 10 minutes.',
      new FakeResponse(429, { code: 'rate_limited' }, { 'retry-after': '541' }),
    ],
    ['That took too long. Check your connection and try again.', failWithTimeout],
  ])('shows "%s" and keeps the input', async (expectedMessage, reply) => {
    fakeApi.setRoute('POST /auth/login', reply);
    await renderScreen('SignIn', { user: null });

    await submitCredentials('Sign in');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });

  it('asks for a retry while offline', async () => {
    const { device } = await renderScreen('SignIn', { user: null });
    setOnline(device, false);

    await submitCredentials('Sign in');

    expect(
      await screen.findByText('You’re offline. Check your connection and try again.'),
    ).toBeVisible();
  });

  it('sends one request on a double tap', async () => {
    fakeApi.setRoute('POST /auth/login', neverRespond);
    await renderScreen('SignIn', { user: null });

    await submitCredentials('Sign in');
    await fireEventAsync.press(screen.getByRole('button', { name: 'Sign in' }));

    await waitFor(() => expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy());
    expect(fakeApi.getRequests('POST /auth/login')).toHaveLength(1);
  });

  it('carries the typed email to the password reset', async () => {
    await renderScreen('SignIn', { user: null });
    fillFields({ Email: EMAIL });

    await pressButton('Forgot your password?');

    await screen.findByRole('heading', { name: 'Reset your password' });
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('Sign up', () => {
  afterEach(() => delete process.env.EXPO_PUBLIC_TERMS_URL);

  it('sends the language of the app', async () => {
    await renderScreen('SignUp', { user: null });

    await submitCredentials('Create account');

    await waitFor(() =>
      expect(fakeApi.getRequests('POST /auth/signup')[0]?.body.locale).toBe('en'),
    );
  });

  it.each([
    ['𠮷'.repeat(7), 'Use at least 8 characters.'],
    ['a'.repeat(129), 'Use at most 128 characters.'],
  ])('counts the password in code points (%#)', async (password, expectedMessage) => {
    await renderScreen('SignUp', { user: null });

    await submitCredentials('Create account', EMAIL, password);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it.each([
    ['This email is already registered.', createErrorResponse(409, 'email_already_registered')],
    [
      'Enter an email like you@example.com.',
      createErrorResponse(422, 'validation_failed', [
        { field: 'email', code: 'value_error', message: '' },
      ]),
    ],
  ])('shows "%s" on the email field', async (expectedMessage, reply) => {
    fakeApi.setRoute('POST /auth/signup', reply);
    await renderScreen('SignUp', { user: null });

    await submitCredentials('Create account');

    expect(await screen.findByHintText(expectedMessage)).toHaveDisplayValue(EMAIL);
  });

  it('opens the configured terms', async () => {
    process.env.EXPO_PUBLIC_TERMS_URL = 'https://example.com/terms';
    const { device } = await renderScreen('SignUp', { user: null });

    await pressButton('Terms of use');

    expect(device.browser.openPage).toHaveBeenCalledWith('https://example.com/terms');
  });
});

describe('Reset password', () => {
  beforeEach(async () => {
    fakeApi.setRoute('POST /auth/password/forgot', {});
    await renderScreen('ResetPassword', { user: null, params: { email: EMAIL } });
  });

  async function submitNewPassword(code: string) {
    await pressButton('Send code');
    await screen.findByRole('heading', { name: 'Check your email' });
    fillFields({ '6-digit code': code, 'New password': PASSWORD });
    await pressButton('Save and sign in');
  }

  it('sends a full-width code as ASCII digits', async () => {
    await submitNewPassword('０１２ ３４５');

    await waitFor(() =>
      expect(fakeApi.getRequests('POST /auth/password/reset')[0]?.body).toEqual({
        email: EMAIL,
        code: '012345',
        new_password: PASSWORD,
      }),
    );
  });

  it('shows a refusal on the code field', async () => {
    fakeApi.setRoute('POST /auth/password/reset', createErrorResponse(422, 'invalid_code'));

    await submitNewPassword('012345');

    expect(await screen.findByHintText('The code is incorrect or has expired.')).toHaveDisplayValue(
      '012345',
    );
  });

  it('resends the code', async () => {
    await pressButton('Send code');

    await pressButton('Send a new code');

    expect(await screen.findByText('We sent a new code.')).toBeOnTheScreen();
  });

  it('accepts an earlier code without replacing it', async () => {
    await pressButton('Enter code');

    await screen.findByRole('heading', { name: 'Check your email' });
    expect(fakeApi.getRequests('POST /auth/password/forgot')).toEqual([]);
  });

  it('returns to the address to correct it', async () => {
    await pressButton('Send code');

    await pressButton('Change it');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

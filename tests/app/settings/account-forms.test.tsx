import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '@/tests/support/fake-api';
import { fillFields, pressButton } from '@/tests/support/forms';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildWorker } from '@/tests/support/users';

describe('Edit profile', () => {
  beforeEach(() => fakeApi.setRoute('PUT /me/profile', ({ body }) => buildWorker(body)));

  it('saves a phone number without a warning and returns to Settings', async () => {
    await renderScreen('EditProfile');
    fillFields({ 'Phone number': '080-1234-5678' });

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
    expect(fakeApi.getRequests('PUT /me/profile')[0]?.body.phone).toBe('080-1234-5678');
  });

  it('warns of a new ID check before it saves another name', async () => {
    await renderScreen('EditProfile');
    fillFields({ 'Full name': '佐藤 花子' });

    await pressButton('Save');

    expect(await screen.findByText('You’ll need a new ID check')).toBeOnTheScreen();
    expect(fakeApi.getRequests('PUT /me/profile')).toEqual([]);
  });

  it('shows the new name in Settings once the warning is confirmed', async () => {
    await renderScreen('EditProfile');
    fillFields({ 'Full name': '佐藤 花子' });
    await pressButton('Save');

    await pressButton('Save and resubmit ID');

    expect(await screen.findByText('佐藤 花子')).toBeVisible();
  });

  it('shows an example of katakana for a kana name in kanji', async () => {
    await renderScreen('EditProfile');
    fillFields({ 'Name in kana': '山田' });

    await pressButton('Save');

    expect(await screen.findByText('Use katakana, like ヤマダ ハナコ.')).toBeVisible();
  });

  it('keeps the input when saving fails offline', async () => {
    const { device } = await renderScreen('EditProfile');
    setOnline(device, false);
    fillFields({ 'Phone number': '08012345678' });

    await pressButton('Save');

    expect(await screen.findByText(/You’re offline/)).toBeVisible();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('08012345678');
  });

  it('asks before discarding changes', async () => {
    await renderScreen('EditProfile');
    fillFields({ 'Phone number': '08012345678' });

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Confirm email', () => {
  beforeEach(() =>
    renderScreen('ConfirmEmail', { user: buildWorker({ email_confirmed_at: null }) }),
  );

  it('removes the reminder from Settings', async () => {
    fakeApi.setRoute('POST /auth/email/confirm', {});
    fakeApi.setRoute('GET /me', buildWorker());
    fillFields({ '6-digit code': '012345' });

    await pressButton('Confirm');

    await screen.findByRole('heading', { name: 'Settings' });
    await waitFor(() => expect(screen.queryByText('Confirm your email')).toBeNull());
  });

  it('refuses a code of five digits', async () => {
    fillFields({ '6-digit code': '01234' });

    await pressButton('Confirm');

    expect(await screen.findByText('Enter the 6 digits from the email.')).toBeVisible();
  });

  it.each([
    ['We sent a new code.', {}],
    [
      'The service is busy. Try again in a moment.',
      createErrorResponse(503, 'service_unavailable'),
    ],
  ])('shows "%s" after a resend', async (expectedMessage, reply) => {
    fakeApi.setRoute('POST /auth/email/resend', reply);

    await pressButton('Send a new code');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('Change email', () => {
  beforeEach(() => renderScreen('ChangeEmail'));

  async function submitNewEmail() {
    fillFields({ 'New email': 'new@example.com', Password: 'password' });
    await pressButton('Save and send code');
  }

  it('continues to the confirmation of the new address', async () => {
    fakeApi.setRoute('POST /auth/email/change', {});
    fakeApi.setRoute(
      'GET /me',
      buildWorker({ email: 'new@example.com', email_confirmed_at: null }),
    );

    await submitNewEmail();

    await screen.findByRole('heading', { name: 'Confirm email' });
    expect(await screen.findByText('new@example.com')).toBeVisible();
  });

  it('shows a registered address on the email field', async () => {
    fakeApi.setRoute(
      'POST /auth/email/change',
      createErrorResponse(409, 'email_already_registered'),
    );

    await submitNewEmail();

    expect(await screen.findByHintText('This email is already registered.')).toHaveDisplayValue(
      'new@example.com',
    );
  });
});

describe('Change password', () => {
  beforeEach(() => renderScreen('ChangePassword'));

  async function submitNewPassword() {
    fillFields({ 'Current password': 'old password', 'New password': 'new password' });
    await pressButton('Save');
  }

  it('reports the change', async () => {
    fakeApi.setRoute('POST /auth/password/change', {});

    await submitNewPassword();

    expect(await screen.findByText('Your password was changed.')).toBeOnTheScreen();
  });

  it('shows a refusal on the current password field', async () => {
    fakeApi.setRoute('POST /auth/password/change', createErrorResponse(403, 'incorrect_password'));

    await submitNewPassword();

    expect(await screen.findByHintText('The password is incorrect.')).toHaveDisplayValue(
      'old password',
    );
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '@/tests/support/fake-api';
import { pressButton } from '@/tests/support/forms';
import { renderScreen, setOnline } from '@/tests/support/render';
import { advanceTimers } from '@/tests/support/timers';
import { buildOperator, buildWorker } from '@/tests/support/users';

function switchNotificationsOff() {
  fireEvent.press(screen.getByLabelText('Notifications'));
}

describe('account summary', () => {
  it.each([
    ['approved', 'ID verified'],
    ['pending', 'ID in review'],
    ['rejected', 'ID not approved'],
    ['superseded', 'New ID check needed'],
    [null, 'ID not submitted'],
  ] as const)('shows identity_status=%s', async (status, expectedBadge) => {
    await renderScreen('Settings', { user: buildWorker({ identity_status: status }) });

    expect(screen.getByText(expectedBadge)).toBeVisible();
  });

  it('shows an operator none of the worker rows', async () => {
    await renderScreen('Settings', { user: buildOperator({ full_name: null }) });

    expect(screen.getByText('Operator')).toBeVisible();
    expect(
      screen.queryByRole('button', { name: /Edit profile|Bank account|Delete account/ }),
    ).toBeNull();
  });

  it.each([
    [null, 1],
    ['2027-01-01T00:00:00Z', 0],
  ])('with email_confirmed_at=%s shows %d reminders', async (confirmedAt, expectedCount) => {
    await renderScreen('Settings', { user: buildWorker({ email_confirmed_at: confirmedAt }) });

    expect(screen.queryAllByText('Confirm your email')).toHaveLength(expectedCount);
  });
});

describe('preferences', () => {
  it('saves the notification switch', async () => {
    fakeApi.setRoute('PATCH /me/preferences', ({ body }) => buildWorker(body));
    await renderScreen('Settings');

    switchNotificationsOff();

    await waitFor(() => expect(screen.getByLabelText('Notifications')).not.toBeChecked());
    expect(fakeApi.getRequests('PATCH /me/preferences')[0]?.body).toEqual({
      notifications_enabled: false,
    });
  });

  it('restores the switch when saving fails', async () => {
    await renderScreen('Settings');

    switchNotificationsOff();

    await screen.findByText('The service is busy. Try again in a moment.');
    await waitFor(() => expect(screen.getByLabelText('Notifications')).toBeChecked());
  });

  describe('choosing Japanese', () => {
    beforeEach(async () => {
      fakeApi.setRoute('PATCH /me/preferences', ({ body }) => buildWorker(body));
      await renderScreen('Settings');
      await pressButton('Language');
      fireEvent.press(await screen.findByRole('radio', { name: '日本語' }));
      await advanceTimers();
    });

    it('changes the language of the app', async () => {
      expect(await screen.findByRole('heading', { name: '設定' })).toBeVisible();
    });

    it('changes the language of mail', async () => {
      await waitFor(() =>
        expect(fakeApi.getRequests('PATCH /me/preferences')[0]?.body).toEqual({ locale: 'ja' }),
      );
    });
  });

  it('says that the mail language is unchanged while offline', async () => {
    const { device } = await renderScreen('Settings');
    setOnline(device, false);
    await pressButton('Language');

    fireEvent.press(await screen.findByRole('radio', { name: '日本語' }));

    expect(await screen.findByLabelText(/メールの言語を変更できませんでした/)).toBeOnTheScreen();
  });
});

describe('links', () => {
  afterEach(() => delete process.env.EXPO_PUBLIC_SUPPORT_URL);

  it('shows the support address when no mail app opens it', async () => {
    process.env.EXPO_PUBLIC_SUPPORT_URL = 'mailto:support@example.com';
    const { device } = await renderScreen('Settings');
    device.browser.openExternalUrl.mockRejectedValue(new Error('no handler'));

    await pressButton('Contact support');

    expect(await screen.findByText('Couldn’t open support@example.com')).toBeOnTheScreen();
  });

  it('hides a link that has no address', async () => {
    await renderScreen('Settings');

    expect(screen.queryByRole('button', { name: 'Contact support' })).toBeNull();
  });

  it('opens a data licence from About', async () => {
    const { device } = await renderScreen('About');

    await pressButton('© OpenStreetMap contributors');

    expect(device.browser.openPage).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import type { PayoutAccountStatus } from '@/lib/api/generated';
import { createErrorResponse, fakeApi, neverRespond } from '@/tests/support/fake-api';
import { pressButton } from '@/tests/support/forms';
import {
  buildEarning,
  buildPayout,
  buildSinglePage,
  NEXT_PAYOUT_AT,
} from '@/tests/support/payouts';
import { renderScreen, setOnline } from '@/tests/support/render';

const SUMMARY = { unpaid_yen: 1500, pending_yen: 800, paid_yen: 0, next_payout_at: NEXT_PAYOUT_AT };
const LINK = { url: 'https://provider.test/link', app_return_url: 'tsuide://bank-account' };

function buildAccount(status: PayoutAccountStatus, isProviderReachable = true) {
  return { status, is_provider_reachable: isProviderReachable };
}

beforeEach(() => {
  fakeApi.setRoute('GET /earnings/summary', SUMMARY);
  fakeApi.setRoute('GET /earnings', buildSinglePage(buildEarning()));
  fakeApi.setRoute('GET /payouts', buildSinglePage(buildPayout()));
  fakeApi.setRoute('GET /payout-account', buildAccount('enabled'));
});

describe('Earnings', () => {
  it('shows the unpaid total, the pending total and the next payout date', async () => {
    await renderScreen('Earnings');

    expect(await screen.findByLabelText('Approved, unpaid ¥1,500')).toBeOnTheScreen();
    expect(screen.getByText('¥800')).toBeOnTheScreen();
    expect(screen.getByText('Fri 5 Mar')).toBeOnTheScreen();
  });

  it('lists an earning with its task and its date in Japan', async () => {
    await renderScreen('Earnings');

    expect(
      await screen.findByLabelText('Check bulbs, ¥500, Unpaid, Approved 1 Mar 2027'),
    ).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    fakeApi.setRoute('GET /earnings/summary', neverRespond);

    await renderScreen('Earnings');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('offers to find a task when there are no earnings', async () => {
    fakeApi.setRoute('GET /earnings', buildSinglePage());

    await renderScreen('Earnings');

    expect(await screen.findByRole('button', { name: 'Find a task' })).toBeOnTheScreen();
  });

  it('explains an empty payout history', async () => {
    fakeApi.setRoute('GET /payouts', buildSinglePage());
    await renderScreen('Earnings');

    fireEvent.press(await screen.findByRole('tab', { name: 'Payout history' }));

    expect(await screen.findByText('No payouts yet')).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    fakeApi.setRoute('GET /earnings/summary', createErrorResponse(500, 'internal_error'));
    await renderScreen('Earnings');
    await screen.findByText('Couldn’t load this');
    fakeApi.setRoute('GET /earnings/summary', SUMMARY);

    await pressButton('Retry');

    expect(await screen.findByText('¥1,500')).toBeOnTheScreen();
  });

  it('keeps the totals under a banner while offline', async () => {
    const { device } = await renderScreen('Earnings');
    await screen.findByText('Check bulbs');

    setOnline(device, false);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('¥1,500')).toBeOnTheScreen();
  });

  it('refetches the totals when its tab regains focus', async () => {
    await renderScreen('Earnings');
    await screen.findByText('¥1,500');
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    fakeApi.setRoute('GET /earnings/summary', { ...SUMMARY, unpaid_yen: 2000 });

    fireEvent.press(screen.getByRole('tab', { name: 'Earnings' }));

    expect(await screen.findByText('¥2,000')).toBeOnTheScreen();
  });

  it('leads a worker without a bank account to Bank account', async () => {
    fakeApi.setRoute('GET /payout-account', buildAccount('none'));
    await renderScreen('Earnings');

    await pressButton('Register bank account');

    expect(await screen.findByRole('heading', { name: 'Bank account' })).toBeOnTheScreen();
  });

  it('opens a payout with its earnings from the history', async () => {
    const earnings = [buildEarning({ title: 'Sweep the car park', status: 'paid' })];
    fakeApi.setRoute('GET /payouts/payout-1', { ...buildPayout(), earnings });
    await renderScreen('Earnings');
    fireEvent.press(await screen.findByRole('tab', { name: 'Payout history' }));

    await pressButton('5 Mar 2027, ¥1,300, Paid');

    expect(await screen.findByText('Sweep the car park')).toBeOnTheScreen();
  });
});

describe('Payout detail', () => {
  it.each([
    ['paid', /a few business days/],
    ['processing', /confirming this transfer/],
    ['failed', /send it again with the next payout/],
  ] as const)('says what happens next for status %s', async (status, expectedText) => {
    fakeApi.setRoute('GET /payouts/payout-1', { ...buildPayout({ status }), earnings: [] });

    await renderScreen('PayoutDetail', { params: { payoutId: 'payout-1' } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Monthly and yearly totals', () => {
  it('shows each month and the total of the year', async () => {
    const months = [
      { month: 2, earned_yen: 800, paid_yen: 500, task_count: 1 },
      { month: 1, earned_yen: 500, paid_yen: 0, task_count: 1 },
    ];
    fakeApi.setRoute('GET /earnings/totals', [
      { year: 2027, earned_yen: 1300, paid_yen: 500, task_count: 2, months },
    ]);

    await renderScreen('EarningsTotals');

    expect(await screen.findByLabelText('Jan: earned ¥500, paid ¥0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: earned ¥1,300, paid ¥500')).toBeOnTheScreen();
  });

  it('explains an empty result', async () => {
    fakeApi.setRoute('GET /earnings/totals', []);

    await renderScreen('EarningsTotals');

    expect(await screen.findByText('No earnings yet')).toBeOnTheScreen();
  });
});

describe('Bank account', () => {
  beforeEach(() => {
    fakeApi.setRoute('GET /payout-account', buildAccount('none'));
    fakeApi.setRoute('POST /payout-account/onboarding-link', LINK);
    fakeApi.setRoute('POST /payout-account/refresh', buildAccount('enabled'));
  });

  it.each([
    ['none', 'Not registered', 'Register bank account'],
    ['pending', 'In progress', 'Continue registration'],
    ['enabled', 'Registered', 'Review bank details'],
    ['restricted', 'Needs attention', 'Update bank details'],
  ] as const)('shows status %s with its next step', async (status, label, action) => {
    fakeApi.setRoute('GET /payout-account', buildAccount(status));

    await renderScreen('BankAccount');

    expect(await screen.findByText(label)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: action })).toBeEnabled();
  });

  it('opens the onboarding link', async () => {
    const { device } = await renderScreen('BankAccount');

    await pressButton('Register bank account');

    expect(device.browser.openPageUntilReturn).toHaveBeenCalledWith(LINK.url, LINK.app_return_url);
  });

  it('shows the new status on return from onboarding', async () => {
    await renderScreen('BankAccount');

    await pressButton('Register bank account');

    expect(await screen.findByText('You’re ready to get paid')).toBeOnTheScreen();
  });

  it('requests one link for a double tap', async () => {
    await renderScreen('BankAccount');
    const button = await screen.findByRole('button', { name: 'Register bank account' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('You’re ready to get paid');
    expect(fakeApi.getRequests('POST /payout-account/onboarding-link')).toHaveLength(1);
  });

  it('says why the onboarding link is unavailable', async () => {
    fakeApi.setRoute(
      'POST /payout-account/onboarding-link',
      createErrorResponse(503, 'payout_provider_unavailable'),
    );
    await renderScreen('BankAccount');

    await pressButton('Register bank account');

    expect(await screen.findByText(/can’t reach the payment service/)).toBeOnTheScreen();
  });

  it('marks the status as the last known one while the provider is unreachable', async () => {
    fakeApi.setRoute('GET /payout-account', buildAccount('pending', false));

    await renderScreen('BankAccount');

    expect(await screen.findByText('This is the last status we saw.')).toBeOnTheScreen();
  });

  it('disables onboarding while offline', async () => {
    const { device } = await renderScreen('BankAccount');
    await screen.findByText('Not registered');

    setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Register bank account' })).toBeDisabled();
  });
});

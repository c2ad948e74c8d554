import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AssignmentTerms, OverdueWork } from '@/lib/api/generated';
import { serveAssignments } from '@/tests/support/assignment-server';
import { buildAssignment } from '@/tests/support/assignments';
import { fakeApi } from '@/tests/support/fake-api';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

const TERMS_ROUTE = 'GET /assignments/assignment-1/terms';
const params = { assignmentId: 'assignment-1' };
const terms: AssignmentTerms = {
  provider_name: 'Example Co., Ltd.',
  worker_name: '山田 花子',
  applied_at: '2027-03-01T03:00:00Z',
  title: 'Check bulbs',
  category: 'light_check',
  step_texts: ['Check the entrance'],
  required_equipment: [],
  est_minutes: 15,
  min_photos: 2,
  address: '東京都千代田区丸の内1-9-1',
  deadline_at: '2027-03-02T03:00:00Z',
  reward_yen: 500,
  review_period_days: 7,
  payment_due_at: '2027-03-12T01:00:00Z',
  payment_method: 'bank_transfer',
};

describe('terms of work', () => {
  it('shows every item that the Freelance Act requires', async () => {
    fakeApi.setRoute(TERMS_ROUTE, terms);

    await renderScreen('AssignmentTerms', { params });

    for (const text of [
      'Example Co., Ltd.',
      '1 Mar 2027, 12:00',
      'Check the entrance',
      '東京都千代田区丸の内1-9-1',
      '2 Mar 2027, 12:00',
      '¥500',
      'Within 7 days of your report',
      '12 Mar 2027',
      'Bank transfer, no fee',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('loads on Retry after an error', async () => {
    await renderScreen('AssignmentTerms', { params });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    fakeApi.setRoute(TERMS_ROUTE, terms);

    fireEvent.press(retryButton);

    expect(await screen.findByText('Example Co., Ltd.')).toBeOnTheScreen();
  });

  it('opens offline for a held task without an earlier visit', async () => {
    serveAssignments(buildAssignment());
    fakeApi.setRoute(TERMS_ROUTE, terms);
    const { device } = await renderScreen('ActiveTask', { params });
    const link = await screen.findByRole('button', { name: 'Terms of work' });
    await waitFor(() => expect(fakeApi.getRequests(TERMS_ROUTE)).not.toEqual([]));
    setOnline(device, false);

    fireEvent.press(link);

    expect(await screen.findByText('Example Co., Ltd.')).toBeOnTheScreen();
  });
});

describe('overdue warnings', () => {
  const noPayments = { earning_count: 0, amount_yen: 0 };

  function renderHome(overrides: Partial<OverdueWork>) {
    fakeApi.setRoute('GET /operator/tasks', { items: [], next_cursor: null });
    fakeApi.setRoute('GET /operator/overdue-work', {
      review_period_days: 7,
      payment_warning_days: 45,
      legal_payment_days: 60,
      unreviewed_count: 0,
      unpaid_with_account: noPayments,
      unpaid_without_account: noPayments,
      ...overrides,
    });
    return renderScreen('Tasks', { user: buildOperator() });
  }

  it('shows only the warnings that apply', async () => {
    await renderHome({ unreviewed_count: 2 });

    expect(await screen.findByText('2 reports unreviewed for over 7 days')).toBeOnTheScreen();
    expect(screen.queryByText(/unpaid for over/)).toBeNull();
  });

  it('opens Payouts for unpaid work that can be transferred', async () => {
    await renderHome({ unpaid_with_account: { earning_count: 2, amount_yen: 1200 } });

    fireEvent.press(await screen.findByRole('button', { name: 'Go to payouts' }));

    expect(await screen.findByRole('heading', { name: 'Payouts' })).toBeOnTheScreen();
  });
});

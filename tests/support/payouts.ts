import type {
  EarningItem,
  PayoutBatchSummary,
  PayoutFailure,
  PayoutItem,
  PayoutPreview,
} from '@/lib/api/generated';

// Friday at 10:00 in Japan.
export const NEXT_PAYOUT_AT = '2027-03-05T01:00:00Z';

export function buildSinglePage<Item>(...items: Item[]) {
  return { items, next_cursor: null };
}

export function buildEarning(overrides: Partial<EarningItem> = {}): EarningItem {
  return {
    id: 'earning-1',
    assignment_id: 'assignment-1',
    title: 'Check bulbs',
    category: 'light_check',
    amount_yen: 500,
    status: 'payable',
    payout_id: null,
    created_at: '2027-02-28T15:00:00Z',
    paid_at: null,
    ...overrides,
  };
}

export function buildPayout(overrides: Partial<PayoutItem> = {}): PayoutItem {
  return {
    id: 'payout-1',
    amount_yen: 1300,
    status: 'paid',
    created_at: NEXT_PAYOUT_AT,
    paid_at: NEXT_PAYOUT_AT,
    ...overrides,
  };
}

export function buildPreview(overrides: Partial<PayoutPreview> = {}): PayoutPreview {
  return {
    due_yen: 12_000,
    due_worker_count: 3,
    waiting_yen: 0,
    waiting_worker_count: 0,
    retry_blocked_yen: 0,
    retryable_at: null,
    balance_yen: 50_000,
    next_payout_at: NEXT_PAYOUT_AT,
    ...overrides,
  };
}

export function buildBatch(overrides: Partial<PayoutBatchSummary> = {}): PayoutBatchSummary {
  return {
    id: 'batch-1',
    operator_id: null,
    worker_count: 3,
    paid_count: 3,
    skipped_count: 0,
    failed_count: 0,
    paid_yen: 12_000,
    started_at: '2027-02-26T01:00:00Z',
    finished_at: '2027-02-26T01:01:00Z',
    ...overrides,
  };
}

export function buildFailure(overrides: Partial<PayoutFailure> = {}): PayoutFailure {
  return {
    id: 'worker-1',
    full_name: '山田 花子',
    outcome: 'refused',
    error_code: 'balance_insufficient',
    unpaid_yen: 500,
    retryable_at: '2027-02-27T01:00:00Z',
    ...overrides,
  };
}

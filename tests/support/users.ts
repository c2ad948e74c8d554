import type { Me } from '@/lib/api/generated';

export function buildWorker(overrides: Partial<Me> = {}): Me {
  return {
    id: 'worker-1',
    role: 'worker',
    email: 'hanako@example.com',
    full_name: '山田 花子',
    kana_name: 'ヤマダ ハナコ',
    birth_date: '1990-04-01',
    phone: '09012345678',
    locale: 'en',
    notifications_enabled: true,
    email_confirmed_at: '2027-01-01T00:00:00Z',
    created_at: '2027-01-01T00:00:00Z',
    identity_status: 'approved',
    identity_rejection_reason: null,
    ...overrides,
  };
}

export function buildOperator(overrides: Partial<Me> = {}): Me {
  return buildWorker({
    id: 'operator-1',
    role: 'operator',
    email: 'operator@example.com',
    identity_status: null,
    ...overrides,
  });
}

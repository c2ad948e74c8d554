import type { OperatorTask } from '@/lib/api/generated';

export function buildOperatorTask(overrides: Partial<OperatorTask> = {}): OperatorTask {
  return {
    id: 'task-1',
    operator_id: 'operator-1',
    version: 1,
    title: 'Check bulbs',
    category: 'light_check',
    address: '東京都千代田区丸の内1-9-1',
    lat: 35.68,
    lng: 139.76,
    access_notes: null,
    est_minutes: 15,
    reward_yen: 500,
    min_photos: 2,
    required_equipment: [],
    manual_steps: ['Entrance', 'Stairs', 'Roof'].map((text, index) => ({
      order: index + 1,
      text,
      image_path: null,
      image_url: null,
    })),
    available_from: '2020-01-01T00:00:30Z',
    available_until: '2099-01-01T00:00:30Z',
    status: 'open',
    withdrawn_at: null,
    created_at: '2020-01-01T00:00:00Z',
    series_id: null,
    series: null,
    assignments: [],
    action_blockers: { edit: null, publish: 'already_published', withdraw: null, delete: null },
    ...overrides,
  };
}

export function buildDraftTask(overrides: Partial<OperatorTask> = {}): OperatorTask {
  return buildOperatorTask({
    status: 'draft',
    action_blockers: { edit: null, publish: null, withdraw: 'not_published', delete: null },
    ...overrides,
  });
}

export function buildAssignedTask(overrides: Partial<OperatorTask> = {}): OperatorTask {
  return buildOperatorTask({
    status: 'assigned',
    action_blockers: {
      edit: null,
      publish: 'already_published',
      withdraw: 'assigned',
      delete: 'assigned',
    },
    assignments: [
      {
        id: 'assignment-1',
        worker_name: '山田 花子',
        status: 'active',
        reward_yen: 500,
        applied_at: '2027-03-01T03:00:00Z',
        deadline_at: '2027-03-02T03:00:00Z',
        cancelled_at: null,
        cancel_reason: null,
        report_id: null,
      },
    ],
    ...overrides,
  });
}

import type { AssignmentDetail } from '@/lib/api/generated';
import { DAY_MS } from '@/lib/format/dates';

import { DEVICE_POSITION } from './fake-device';

/** An assignment that was applied for just now, at the fake device's position. */
export function buildAssignment(overrides: Partial<AssignmentDetail> = {}): AssignmentDetail {
  const deadline = overrides.deadline_at ? Date.parse(overrides.deadline_at) : Date.now() + DAY_MS;
  return {
    id: 'assignment-1',
    task_id: 'task-1',
    status: 'active',
    title: 'Check bulbs',
    category: 'light_check',
    address: '東京都千代田区丸の内1-9-1',
    ...DEVICE_POSITION,
    est_minutes: 15,
    reward_yen: 500,
    min_photos: 2,
    required_equipment: [],
    manual_steps: [
      { order: 1, text: 'Check the entrance', image_path: null, image_url: null },
      { order: 2, text: 'Check the stairs', image_path: null, image_url: null },
    ],
    access_notes: null,
    applied_at: new Date(deadline - DAY_MS).toISOString(),
    deadline_at: new Date(deadline).toISOString(),
    arrival_deadline_at: new Date(deadline + DAY_MS).toISOString(),
    started_at: null,
    start_distance_meters: null,
    cancelled_at: null,
    cancel_reason: null,
    reported_at: null,
    reviewed_at: null,
    review_reason: null,
    correction_request: null,
    report: null,
    revisions: [],
    ...overrides,
  };
}

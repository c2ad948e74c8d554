import type { TaskDetail, TaskSummary } from '@/lib/api/generated';

import { DEVICE_POSITION } from './fake-device';

/** A task 220 m north of the fake device. */
export function buildTaskSummary(overrides: Partial<TaskSummary> = {}): TaskSummary {
  return {
    id: 'task-1',
    title: 'Check bulbs',
    category: 'light_check',
    address: '東京都千代田区丸の内1-9-1',
    lat: DEVICE_POSITION.lat + 0.002,
    lng: DEVICE_POSITION.lng,
    est_minutes: 15,
    reward_yen: 500,
    ...overrides,
  };
}

export function buildTaskDetail(overrides: Partial<TaskDetail> = {}): TaskDetail {
  return {
    ...buildTaskSummary(),
    min_photos: 2,
    required_equipment: [],
    measured_duration: null,
    step_count: 5,
    preview_steps: [
      { order: 1, text: 'Check the entrance', image_path: null, image_url: null },
      { order: 2, text: 'Check the stairs', image_path: null, image_url: null },
    ],
    available_from: '2027-03-01T00:00:00Z',
    available_until: '2028-03-01T00:00:00Z',
    availability: 'available',
    own_assignment_id: null,
    is_active_limit_reached: false,
    ...overrides,
  };
}

export function buildTaskChangedEvent({ id, lat, lng }: TaskSummary, isAvailable: boolean) {
  return { type: 'task_changed', task_id: id, lat, lng, is_available: isAvailable } as const;
}

import type { Report, ReportQueueItem, ReportReview } from '@/lib/api/generated';

export function buildQueueItem(
  id: string,
  overrides: Partial<ReportQueueItem> = {},
): ReportQueueItem {
  return {
    id,
    title: `Task ${id}`,
    category: 'light_check',
    reward_yen: 500,
    worker_name: '山田 花子',
    revision: 1,
    photo_count: 2,
    defect_count: 0,
    submitted_at: '2027-01-05T03:20:00Z',
    flags: [],
    ...overrides,
  };
}

export function buildReport(id: string, overrides: Partial<Report> = {}): Report {
  const photoPaths = [`${id}-1.jpg`, `${id}-2.jpg`];
  return {
    id,
    revision: 1,
    assignment_id: `assignment-${id}`,
    status: 'pending',
    checklist: [
      { step: 1, done: true },
      { step: 2, done: true },
    ],
    photo_paths: photoPaths,
    photos: photoPaths.map((path) => ({ path, url: `https://storage.test/${path}` })),
    comment: null,
    submitted_at: '2027-01-05T03:20:00Z',
    client_submitted_at: '2027-01-05T03:20:00Z',
    review_reason: null,
    reviewed_at: null,
    correction_request: null,
    ...overrides,
  };
}

export function buildReview(id: string, report = buildReport(id)): ReportReview {
  return {
    report,
    revisions: [report],
    deadline_at: '2027-01-06T03:00:00Z',
    remaining_correction_count: 2,
    assignment: {
      id: `assignment-${id}`,
      task_id: `task-${id}`,
      title: `Task ${id}`,
      category: 'light_check',
      address: '東京都千代田区丸の内1-9-1',
      lat: 35.68,
      lng: 139.76,
      est_minutes: 15,
      reward_yen: 500,
      min_photos: 2,
      applied_at: '2027-01-05T03:00:00Z',
      deadline_at: '2027-01-06T03:00:00Z',
      started_at: '2027-01-05T03:08:00Z',
      start_distance_meters: 40,
      cancelled_at: null,
      cancel_reason: null,
    },
    manual_steps: [
      { order: 1, text: 'Check the entrance', image_path: null, image_url: null },
      { order: 2, text: 'Check the stairs', image_path: null, image_url: null },
    ],
    worker: {
      id: 'worker-1',
      full_name: '山田 花子',
      kana_name: 'ヤマダ ハナコ',
      approved_count: 12,
      rejected_count: 1,
    },
    duration_seconds: 720,
    overlaps: [],
    flags: [],
  };
}

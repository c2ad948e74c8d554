import type { AssignmentDetail, CorrectionRequest, Report } from '@/lib/api/generated';
import { DAY_MS } from '@/lib/format/dates';

import { buildAssignment } from './assignments';

const CORRECTION_PERIOD_MS = 3 * DAY_MS;

const formatInstant = (timeMs: number) => new Date(timeMs).toISOString();

/** An assignment past its first deadline, sent back with step 2 and the second photo marked. */
export function buildReturnedAssignment({ timeLeftMs = 2 * DAY_MS } = {}): AssignmentDetail {
  const deadline = Date.now() + timeLeftMs;
  const submittedAt = formatInstant(deadline - CORRECTION_PERIOD_MS - DAY_MS);
  const photoPaths = ['report/entrance', 'report/stairs'];
  const correction: CorrectionRequest = {
    reason: 'The stairs are too dark to see.',
    steps: [2],
    photo_paths: ['report/stairs'],
    requested_at: formatInstant(deadline - CORRECTION_PERIOD_MS),
    deadline_at: formatInstant(deadline),
    arrival_deadline_at: formatInstant(deadline + DAY_MS),
  };
  const report: Report = {
    id: 'report-1',
    assignment_id: 'assignment-1',
    status: 'correction_requested',
    revision: 1,
    checklist: [
      { step: 1, done: true, defect_note: 'One bulb is out' },
      { step: 2, done: true },
    ],
    photo_paths: photoPaths,
    photos: photoPaths.map((path) => ({ path, url: `https://storage.test/${path}` })),
    comment: 'All floors checked',
    submitted_at: submittedAt,
    client_submitted_at: submittedAt,
    correction_request: correction,
    review_reason: null,
    reviewed_at: null,
  };
  return buildAssignment({
    status: 'correction_requested',
    deadline_at: submittedAt,
    reported_at: submittedAt,
    correction_request: correction,
    report,
    revisions: [report],
  });
}

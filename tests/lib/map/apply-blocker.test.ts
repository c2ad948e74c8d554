import { findApplyBlocker } from '@/lib/map/apply-blocker';
import { buildTaskDetail } from '@/tests/support/tasks';

const CONDITIONS = {
  task: buildTaskDetail(),
  identityStatus: 'approved',
  isOnline: true,
  hasQueuedAction: false,
} as const;

it('blocks Apply while a report or cancellation of the task is queued', () => {
  expect(findApplyBlocker({ ...CONDITIONS, hasQueuedAction: true })).toBe('queued');
});

it('reports a taken task before a missing ID', () => {
  const task = buildTaskDetail({ availability: 'taken' });

  expect(findApplyBlocker({ ...CONDITIONS, task, identityStatus: null })).toBe('taken');
});

import { buildTaskFormSchema } from '@/lib/task-editor/schema';
import { buildDuplicateValues, buildTaskRequest, buildTaskValues } from '@/lib/task-editor/values';
import { buildOperatorTask } from '@/tests/support/operator-tasks';

const values = buildTaskValues(buildOperatorTask());

it('starts a duplicate’s window now, with the original’s length', () => {
  const task = buildOperatorTask({
    available_from: '2027-01-01T00:00:00Z',
    available_until: '2027-01-04T00:00:00Z',
  });

  const { window } = buildDuplicateValues(task, Date.parse('2027-03-01T03:00:00Z'));

  expect(window).toEqual({ from: '2027-03-01T12:00', until: '2027-03-04T12:00' });
});

it('reads the window as Japan time', () => {
  const window = { from: '2027-03-01T00:30', until: '2027-03-02T09:00' };

  const request = buildTaskRequest(buildTaskFormSchema().parse({ ...values, window }));

  expect(request.available_from).toBe('2027-02-28T15:30:00.000Z');
});

it.each([
  ['title', '𠮷'.repeat(80), true],
  ['title', 'a'.repeat(81), false],
  ['title', '　', false],
  ['reward_yen', '100,000', true],
  ['reward_yen', '100001', false],
  ['reward_yen', '0', false],
  ['reward_yen', '1.5', false],
  ['est_minutes', '４８０分', true],
  ['est_minutes', '481', false],
])('validates %s=%s as %s', (name, text, isValid) => {
  expect(buildTaskFormSchema().safeParse({ ...values, [name]: text }).success).toBe(isValid);
});

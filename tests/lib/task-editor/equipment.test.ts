import { buildTaskFormSchema } from '@/lib/task-editor/schema';
import { buildTaskValues } from '@/lib/task-editor/values';
import { buildOperatorTask } from '@/tests/support/operator-tasks';

function parseEquipment(text: string) {
  const values = { ...buildTaskValues(buildOperatorTask()), required_equipment: text };
  return buildTaskFormSchema().safeParse(values);
}

it('reads one item a line and drops blank lines', () => {
  expect(parseEquipment(' 軍手\r\n　\nごみ袋\n').data?.required_equipment).toEqual([
    '軍手',
    'ごみ袋',
  ]);
});

it.each([
  [10, 40, true],
  [11, 1, false],
  [1, 41, false],
])('validates %i items of %i characters as %s', (itemCount, length, isValid) => {
  expect(parseEquipment(`${'𠮷'.repeat(length)}\n`.repeat(itemCount)).success).toBe(isValid);
});

import { i18n } from '@/lib/i18n';
import { buildDefaultRecurrence, formatRecurrence } from '@/lib/task-editor/recurrence';

it.each([
  ['2027-03-01T00:30', { weekdays: [1], end_date: '2027-03-29' }],
  ['2027-03-07T23:30', { weekdays: [7], end_date: '2027-04-04' }],
])('repeats a window that opens at %s on its weekday in Japan', (from, expected) => {
  expect(buildDefaultRecurrence({ from, until: '2027-03-09T00:00' })).toEqual(expected);
});

it.each([
  ['en', [1, 4], 'Every Mon, Thu until 31 Mar 2027'],
  ['en', [1, 2, 3, 4, 5, 6, 7], 'Every day until 31 Mar 2027'],
  ['ja', [1, 4], '毎週 月・木（2027年3月31日まで）'],
])('formats a rule in %s with weekdays=%j', async (language, weekdays, expected) => {
  await i18n.changeLanguage(language);

  expect(formatRecurrence({ weekdays, end_date: '2027-03-31' })).toBe(expected);
});

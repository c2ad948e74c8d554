import { formatDate, formatMinutes, formatRoughDuration, HOUR_MS } from '@/lib/format/dates';
import {
  countCharacters,
  formatDistance,
  formatYen,
  parseTypedInteger,
} from '@/lib/format/numbers';
import { i18n } from '@/lib/i18n';

it.each([
  [0, '¥0'],
  [500, '¥500'],
  [1234567, '¥1,234,567'],
])('formats %d yen as %s', (amount, expected) => {
  expect(formatYen(amount)).toBe(expected);
});

it.each([
  [84, '80 m'],
  [996, '1.0 km'],
  [2340, '2.3 km'],
  [403_000, '403 km'],
])('formats %d meters as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

it.each([
  ['５００', 500],
  ['1,200', 1200],
  ['¥500', 500],
  ['￥５００', 500],
  [' 500円 ', 500],
  ['1.5', null],
  ['1,20', null],
  ['', null],
])('parses %j as %j', (text, expected) => {
  expect(parseTypedInteger(text)).toBe(expected);
});

it('counts a surrogate pair as one character', () => {
  expect(countCharacters('𠮷田')).toBe(2);
});

it.each([
  ['en', 'Tue 2 Mar, 0:30'],
  ['ja', '3月2日(火) 0:30'],
])('formats an instant in Japan time in %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDate('2027-03-01T15:30:00Z', 'dayAndTime')).toBe(expected);
});

it('formats a calendar date without shifting it', () => {
  expect(formatDate('1990-04-01', 'date')).toBe('1 Apr 1990');
});

it.each([
  [15, '15 min'],
  [60, '1 h'],
  [90, '1 h 30 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

it.each([
  [0, '1 min'],
  [3.9, '3 h'],
  [49, '2 days'],
])('formats %d hours roughly as %s', (hours, expected) => {
  expect(formatRoughDuration(hours * HOUR_MS)).toBe(expected);
});

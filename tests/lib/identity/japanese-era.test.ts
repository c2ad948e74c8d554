import { formatJapaneseEraDate } from '@/lib/identity/japanese-era';

it.each([
  ['1989-01-07', '昭和64年1月7日'],
  ['1989-01-08', '平成元年1月8日'],
  ['1990-04-01', '平成2年4月1日'],
  ['2019-05-01', '令和元年5月1日'],
  ['1900-01-01', null],
])('formats %s as %s', (date, expected) => {
  expect(formatJapaneseEraDate(date)).toBe(expected);
});

const ERAS = [
  { name: '令和', startDate: '2019-05-01' },
  { name: '平成', startDate: '1989-01-08' },
  { name: '昭和', startDate: '1926-12-25' },
  { name: '大正', startDate: '1912-07-30' },
];

/** Formats a `yyyy-MM-dd` date as a driver licence or My Number card prints it: `平成2年4月1日`. */
export function formatJapaneseEraDate(date: string): string | null {
  const era = ERAS.find(({ startDate }) => date >= startDate);
  if (!era) return null;
  const [year, month, day] = date.split('-').map(Number);
  const eraYear = Number(year) - Number(era.startDate.slice(0, 4)) + 1;
  return `${era.name}${eraYear === 1 ? '元' : eraYear}年${month}月${day}日`;
}

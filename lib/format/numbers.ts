export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatYen(amountYen: number): string {
  return `¥${formatInteger(amountYen)}`;
}

/** Formats the hourly equivalent of a reward for `minutes` of work. */
export function formatHourlyYen(rewardYen: number, minutes: number): string {
  return formatYen((rewardYen * 60) / minutes);
}

export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) return `${roundedMeters} m`;
  const kilometers = meters / 1000;
  return `${kilometers < 9.95 ? kilometers.toFixed(1) : formatInteger(kilometers)} km`;
}

/** Reads `５００`, `1,200`, `¥500` and `500円` as integers, as the server does. */
export function parseTypedInteger(text: string): number | null {
  const match = /^[¥\\]?\s*(\d{1,3}(?:,\d{3})+|\d+)\s*[円分枚]?$/.exec(
    text.normalize('NFKC').trim(),
  );
  return match?.[1] ? Number(match[1].replaceAll(',', '')) : null;
}

/** Counts code points, as the server's limits do. */
export function countCharacters(text: string): number {
  return [...text].length;
}

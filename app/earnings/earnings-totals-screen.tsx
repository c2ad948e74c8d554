export function EarningsTotalsScreen() {
  return null;
}

export function PayoutDetailScreen() {
  return null;
}

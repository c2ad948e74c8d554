export function PayoutBatchScreen() {
  return null;
}

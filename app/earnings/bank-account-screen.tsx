export function BankAccountScreen() {
  return null;
}

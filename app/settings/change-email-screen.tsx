export function ChangeEmailScreen() {
  return null;
}

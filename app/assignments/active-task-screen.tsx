export function ActiveTaskScreen() {
  return null;
}

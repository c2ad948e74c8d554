export function OperatorTaskScreen() {
  return null;
}

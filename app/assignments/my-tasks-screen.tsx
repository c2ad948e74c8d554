export function MyTasksScreen() {
  return null;
}

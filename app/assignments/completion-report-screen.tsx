export function CompletionReportScreen() {
  return null;
}

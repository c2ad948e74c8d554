export function ReportReviewScreen() {
  return null;
}

export function IdentityReviewScreen() {
  return null;
}

/** Returns the addresses that the build was given. A link without one is not shown. */
export function getSupportLinks() {
  return {
    terms: process.env.EXPO_PUBLIC_TERMS_URL,
    privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
    support: process.env.EXPO_PUBLIC_SUPPORT_URL,
  };
}

import { Platform } from 'react-native';

import type { Position } from './distance';

/** Links to a labelled pin in the phone's map app. iOS has no handler for `geo:`. */
export function buildMapLink({ lat, lng }: Position, address: string): string {
  // Parentheses delimit the label of a geo link, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(address).replaceAll('(', '%28').replaceAll(')', '%29');
  return Platform.OS === 'android'
    ? `geo:${lat},${lng}?q=${lat},${lng}(${label})`
    : `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`;
}

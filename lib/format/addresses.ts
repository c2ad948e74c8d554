const BUILDING_SEPARATOR_PATTERN = /([\d０-９号])\s+(?=[ぁ-ヺ一-鿿])/;

/** Moves the building's name in a Japanese `address` to its own line, so that it wraps as a whole. */
export function formatMultilineAddress(address: string): string {
  return address.replace(BUILDING_SEPARATOR_PATTERN, '$1\n');
}

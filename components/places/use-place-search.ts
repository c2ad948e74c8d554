import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { usePlaceSearchQuery } from '@/lib/api/places';

const DEBOUNCE_DELAY_MS = 150;

/** Searches as `text` changes. `isCurrent` is false while `query` holds an earlier text's data. */
export function usePlaceSearch(text: string) {
  const trimmedText = text.trim();
  const debouncedText = useDebouncedValue(trimmedText, DEBOUNCE_DELAY_MS);
  const query = usePlaceSearchQuery(debouncedText);
  return {
    query,
    hasText: trimmedText !== '',
    isCurrent: debouncedText === trimmedText && !query.isPlaceholderData,
  };
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchPlaces } from './generated';
import { queryRoots } from './query-keys';

const MAX_QUERY_LENGTH = 200;

/** Keeps the previous results while the next load, so that the list does not flicker. */
export function usePlaceSearchQuery(text: string) {
  const q = [...text].slice(0, MAX_QUERY_LENGTH).join('');
  return useQuery({
    queryKey: [...queryRoots.places, q],
    queryFn: async ({ signal }) => (await searchPlaces({ query: { q }, signal })).data,
    enabled: q !== '',
    placeholderData: q === '' ? undefined : keepPreviousData,
    staleTime: Infinity,
  });
}

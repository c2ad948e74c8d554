import { useQuery } from '@tanstack/react-query';

import { getMe, type Me } from './generated';
import { queryRoots } from './query-keys';
import { PERSISTED_QUERY } from './query-provider';

export function useMeQuery() {
  return useQuery({
    queryKey: queryRoots.me,
    queryFn: async () => (await getMe()).data,
    ...PERSISTED_QUERY,
  });
}

/** Returns the signed-in user. The signed-in screens mount only after it has loaded. */
export function useMe(): Me {
  const { data } = useMeQuery();
  if (!data) throw new Error('useMe was called before GET /me loaded');
  return data;
}

import { queryOptions, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSavedAssignmentIds } from '@/lib/offline-queue/hooks';

import { getAssignmentTerms, getOverdueWork } from './generated';
import { queryRoots } from './query-keys';
import { PERSISTED_QUERY } from './query-provider';

function buildTermsQuery(assignmentId: string) {
  return queryOptions({
    queryKey: [...queryRoots.terms, assignmentId],
    queryFn: async ({ signal }) =>
      (await getAssignmentTerms({ path: { assignment_id: assignmentId }, signal })).data,
    ...PERSISTED_QUERY,
  });
}

export function useTermsQuery(assignmentId: string) {
  return useQuery(buildTermsQuery(assignmentId));
}

/** Stores the terms of the assignments that are saved for offline use, and evicts all others. */
export function useSavedTermsQueries(): void {
  const queryClient = useQueryClient();
  const savedIds = useSavedAssignmentIds();
  useQueries({ queries: savedIds.map(buildTermsQuery) });
  useEffect(() => {
    queryClient.removeQueries({
      queryKey: queryRoots.terms,
      type: 'inactive',
      predicate: ({ queryKey }) => !savedIds.some((id) => queryKey.includes(id)),
    });
  }, [queryClient, savedIds]);
}

export function useOverdueWorkQuery() {
  return useQuery({
    queryKey: queryRoots.overdueWork,
    queryFn: async () => (await getOverdueWork()).data,
  });
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listPageItems, useAssignmentListQuery } from '@/lib/api/assignments';
import { listAssignments, listPayouts } from '@/lib/api/generated';
import { useMe } from '@/lib/api/me';
import { queryRoots } from '@/lib/api/query-keys';
import { buildUserKey, createStoredValue } from '@/lib/storage/stored-value';

function createSeenIdStorage(userId: string, tabName: string) {
  return createStoredValue<string[]>(buildUserKey(userId, 'preferences', `seen/${tabName}`), 1);
}

/** Returns the `ids` that were not there when the worker last had the tab on screen. */
function useUnseenIds(tabName: string, ids: string[] | undefined, visibleTabName?: string) {
  const userId = useMe().id;
  const queryClient = useQueryClient();
  const { data: seenIds } = useQuery({
    queryKey: ['seen-ids', tabName],
    queryFn: () => createSeenIdStorage(userId, tabName).read(),
    staleTime: Infinity,
  });

  useEffect(() => {
    if (ids === undefined || seenIds === undefined) return;
    // On a new device, the account's history is not news.
    const areAllSeen = seenIds === null || tabName === visibleTabName;
    // An id that has gone is forgotten, so that a second rejection of the ID counts again.
    const nextIds = areAllSeen ? ids : ids.filter((id) => seenIds.includes(id));
    if (seenIds?.join() === nextIds.join()) return;
    queryClient.setQueryData(['seen-ids', tabName], nextIds);
    // On a full disk the badge returns at the next launch.
    createSeenIdStorage(userId, tabName)
      .write(nextIds)
      .catch(() => undefined);
  }, [ids, seenIds, tabName, visibleTabName, userId, queryClient]);

  return ids && seenIds ? ids.filter((id) => !seenIds.includes(id)) : [];
}

/** Approvals, rejections and open correction requests. */
function useReportDecisions(): { ids: string[]; correctionIds: string[] } | undefined {
  const heldPages = useAssignmentListQuery('active').data;
  const reviewIds = useQuery({
    queryKey: [...queryRoots.assignments, 'decisions'],
    queryFn: async () => (await listAssignments({ query: { tab: 'done' } })).data,
    select: (page) => page.items.map(({ id, reviewed_at }) => `${id}/${reviewed_at}`),
  }).data;
  if (!heldPages || !reviewIds) return undefined;
  const correctionIds = listPageItems(heldPages).flatMap(
    ({ id, correction_request: correction }) =>
      correction ? `${id}/${correction.requested_at}` : [],
  );
  return { ids: [...reviewIds, ...correctionIds], correctionIds };
}

function usePayoutOutcomeIds(): string[] | undefined {
  return useQuery({
    queryKey: [...queryRoots.earnings, 'payout-outcomes'],
    queryFn: async () => (await listPayouts()).data,
    select: (page) =>
      page.items
        .filter(({ status }) => status !== 'processing')
        .map(({ id, status }) => `${id}/${status}`),
  }).data;
}

/**
 * Returns each worker tab's badge count. It comes from the server's state, not from events, so
 * it includes the decisions made while the app was closed.
 */
export function useWorkerTabBadges(visibleTabName?: string) {
  const status = useMe().identity_status;
  const identityDecisionIds = status === 'approved' || status === 'rejected' ? [status] : [];
  const decisions = useReportDecisions();
  const unseenDecisionIds = useUnseenIds('MyTasks', decisions?.ids, visibleTabName);
  const hasUnseenCorrection = unseenDecisionIds.some((id) => decisions?.correctionIds.includes(id));
  return {
    MyTasks: unseenDecisionIds.length,
    Earnings: useUnseenIds('Earnings', usePayoutOutcomeIds(), visibleTabName).length,
    Settings: useUnseenIds('Settings', identityDecisionIds, visibleTabName).length,
    /** Whether the Done tab lists everything that the badge of My tasks counts. */
    areUnseenDecisionsFinal: unseenDecisionIds.length > 0 && !hasUnseenCorrection,
  };
}

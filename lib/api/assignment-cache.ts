import { type QueryClient, useQueryClient } from '@tanstack/react-query';

import { ASSIGNMENT_TABS, TABS_BY_STATUS } from '@/lib/assignments/local-state';
import { useOfflineStore } from '@/lib/offline-queue/hooks';
import type { OfflineStore } from '@/lib/offline-queue/offline-store';

import { assignmentKeys, type AssignmentPages, listPageItems, mapPageItems } from './assignments';
import type { AssignmentCounts, AssignmentDetail } from './generated';
import { queryRoots } from './query-keys';

const NO_PAGES: AssignmentPages = {
  pages: [{ items: [], next_cursor: null }],
  pageParams: [undefined],
};

export function invalidateAssignments(queryClient: QueryClient): void {
  for (const queryKey of [queryRoots.assignments, queryRoots.tasks, queryRoots.earnings]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function moveAssignmentToItsTab(queryClient: QueryClient, assignment: AssignmentDetail): void {
  const {
    manual_steps: _steps,
    access_notes: _notes,
    report: _report,
    revisions: _revisions,
    ...summary
  } = assignment;
  for (const tab of ASSIGNMENT_TABS) {
    const data = queryClient.getQueryData<AssignmentPages>(assignmentKeys.list(tab));
    const wasInTab = listPageItems(data).some(({ id }) => id === summary.id);
    const isInTab = TABS_BY_STATUS[summary.status] === tab;
    // Only Active may be created here: for another tab, one item would pass for the whole list.
    const pages = data ?? (tab === 'active' && isInTab ? NO_PAGES : undefined);
    if (!pages || !(wasInTab || isInTab)) continue;

    queryClient.setQueryData(
      assignmentKeys.list(tab),
      mapPageItems(pages, (items, pageIndex) => {
        const otherItems = items.filter(({ id }) => id !== summary.id);
        return isInTab && pageIndex === 0 ? [summary, ...otherItems] : otherItems;
      }),
    );
    queryClient.setQueryData<AssignmentCounts>(
      assignmentKeys.counts,
      (counts) => counts && { ...counts, [tab]: counts[tab] + Number(isInTab) - Number(wasInTab) },
    );
  }
}

/** Writes a changed assignment into every cache, because the network may fail before a refetch. */
export function cacheAssignment(
  queryClient: QueryClient,
  store: OfflineStore,
  assignment: AssignmentDetail,
): void {
  void store.syncAssignment(assignment);
  queryClient.setQueryData(assignmentKeys.detail(assignment.id), assignment);
  moveAssignmentToItsTab(queryClient, assignment);
  invalidateAssignments(queryClient);
}

/** Returns the function to call with the response of Apply. It also saves the manual's images. */
export function useCacheAssignment(): (assignment: AssignmentDetail) => void {
  const queryClient = useQueryClient();
  const store = useOfflineStore();
  return (assignment) => cacheAssignment(queryClient, store, assignment);
}

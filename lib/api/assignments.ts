import {
  type InfiniteData,
  type QueryClient,
  queryOptions,
  useInfiniteQuery,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { getReportDeadline } from '@/lib/assignments/corrections';
import { applyLocalState, ASSIGNMENT_TABS, TABS_BY_STATUS } from '@/lib/assignments/local-state';
import {
  useDraftAssignmentIds,
  useOfflineStore,
  useQueuedActions,
  useSavedAssignmentIds,
} from '@/lib/offline-queue/hooks';
import type { OfflineStore } from '@/lib/offline-queue/offline-store';
import { findAction } from '@/lib/offline-queue/records';

import {
  type AssignmentCounts,
  type AssignmentDetail,
  type AssignmentSummary,
  type AssignmentTab,
  getAssignment,
  getAssignmentCounts,
  listAssignments,
  type ListAssignmentsResponse,
} from './generated';
import { CURSOR_PAGINATION } from './pagination';
import { queryRoots } from './query-keys';
import { PERSISTED_QUERY } from './query-provider';

type AssignmentPages = InfiniteData<ListAssignmentsResponse>;

const NO_PAGES: AssignmentPages = {
  pages: [{ items: [], next_cursor: null }],
  pageParams: [undefined],
};

const assignmentKeys = {
  list: (tab: AssignmentTab) => [...queryRoots.assignments, 'list', tab],
  counts: [...queryRoots.assignments, 'counts'],
  detail: (assignmentId: string) => [...queryRoots.assignments, 'detail', assignmentId],
};

export function listPageItems(data: AssignmentPages | undefined): AssignmentSummary[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function mapPageItems(
  data: AssignmentPages,
  convertItems: (items: AssignmentSummary[], pageIndex: number) => AssignmentSummary[],
): AssignmentPages {
  return {
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: convertItems(page.items, index) })),
  };
}

/** The Done and Cancelled/Expired tabs grow without bound, so they are not stored on the device. */
export function useAssignmentListQuery(
  tab: AssignmentTab,
  select?: (data: AssignmentPages) => AssignmentPages,
) {
  return useInfiniteQuery({
    queryKey: assignmentKeys.list(tab),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listAssignments({ query: { tab, cursor }, signal })).data,
    select,
    ...CURSOR_PAGINATION,
    ...((tab === 'active' || tab === 'reported') && PERSISTED_QUERY),
  });
}

export function useAssignmentCountsQuery() {
  return useQuery({
    queryKey: assignmentKeys.counts,
    queryFn: async ({ signal }) => (await getAssignmentCounts({ signal })).data,
    ...PERSISTED_QUERY,
  });
}

/** Returns the server's Active tab, with the status that each assignment has on this device. */
export function useHeldAssignments(now: number): AssignmentSummary[] {
  const actions = useQueuedActions();
  return listPageItems(useAssignmentListQuery('active').data).map((assignment) =>
    applyLocalState(assignment, actions, now > Date.parse(getReportDeadline(assignment))),
  );
}

function buildAssignmentQuery(store: OfflineStore, assignmentId: string) {
  return queryOptions({
    queryKey: assignmentKeys.detail(assignmentId),
    async queryFn({ signal }) {
      const { data } = await getAssignment({ path: { assignment_id: assignmentId }, signal });
      void store.syncAssignment(data);
      return data;
    },
    initialData: () =>
      store.savedAssignments.records.getRecord(assignmentId)?.assignment ??
      findAction(store.queue.records.listRecords(), assignmentId, 'report')?.assignment,
    initialDataUpdatedAt: 0,
  });
}

/** Starts from the copy on the device, if there is one. Every fetch updates that copy. */
export function useAssignmentQuery(assignmentId: string) {
  return useQuery(buildAssignmentQuery(useOfflineStore(), assignmentId));
}

/** Fetches each held, saved or drafted assignment: a new one is saved, and an ended one freed. */
export function useHeldAssignmentQueries(): void {
  const store = useOfflineStore();
  const savedIds = useSavedAssignmentIds();
  const draftIds = useDraftAssignmentIds();
  const heldIds = listPageItems(useAssignmentListQuery('active').data).map(({ id }) => id);
  useQueries({
    queries: [...new Set([...heldIds, ...savedIds, ...draftIds])].map((id) =>
      buildAssignmentQuery(store, id),
    ),
  });
}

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

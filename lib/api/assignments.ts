import {
  type InfiniteData,
  queryOptions,
  useInfiniteQuery,
  useQueries,
  useQuery,
} from '@tanstack/react-query';

import { getReportDeadline } from '@/lib/assignments/corrections';
import { applyLocalState } from '@/lib/assignments/local-state';
import {
  useDraftAssignmentIds,
  useOfflineStore,
  useQueuedActions,
  useSavedAssignmentIds,
} from '@/lib/offline-queue/hooks';
import type { OfflineStore } from '@/lib/offline-queue/offline-store';
import { findAction } from '@/lib/offline-queue/records';

import {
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

export type AssignmentPages = InfiniteData<ListAssignmentsResponse>;

export const assignmentKeys = {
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

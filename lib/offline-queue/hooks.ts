import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SendState } from './action-queue';
import type { OfflineStore } from './offline-store';
import { isRefused, type QueuedAction, type ReportDraft } from './records';
import { EMPTY_DRAFT } from './report-drafts';

const IDLE_SEND_STATE: SendState = { progress: null };

export const OfflineStoreContext = createContext<OfflineStore | null>(null);

export function useOfflineStore(): OfflineStore {
  const store = use(OfflineStoreContext);
  if (!store) throw new Error('useOfflineStore was called outside OfflineStoreProvider');
  return store;
}

/** Returns the pending actions and the refused reports. */
export function useQueuedActions(): QueuedAction[] {
  return useStore(
    useOfflineStore().queue.records.state,
    useShallow((actions) => Object.values(actions)),
  );
}

/** Returns the actions that have yet to reach the server. A refused report is not pending. */
export function usePendingActions(): QueuedAction[] {
  return useQueuedActions().filter((action) => !isRefused(action));
}

/** Returns the pending reports and cancellations. Each blocks Apply for its task. */
export function useApplyBlockingActions(): QueuedAction[] {
  return usePendingActions().filter(({ type }) => type !== 'start');
}

export function useSendState(assignmentId: string): SendState {
  return useStore(
    useOfflineStore().queue.sendStates,
    (states) => states[assignmentId] ?? IDLE_SEND_STATE,
  );
}

export function useReportDraft(assignmentId: string): ReportDraft {
  return useStore(
    useOfflineStore().drafts.records.state,
    (drafts) => drafts[assignmentId] ?? EMPTY_DRAFT,
  );
}

export function useSavedAssignmentIds(): string[] {
  return useStore(
    useOfflineStore().savedAssignments.records.state,
    useShallow((records) => Object.keys(records)),
  );
}

export function useDraftAssignmentIds(): string[] {
  return useStore(
    useOfflineStore().drafts.records.state,
    useShallow((records) => Object.keys(records)),
  );
}

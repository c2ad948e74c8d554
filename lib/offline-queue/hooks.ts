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

/** Returns the tasks whose report or cancellation has yet to reach the server. */
export function useQueuedTaskIds(): string[] {
  return useQueuedActions()
    .filter((action) => action.type !== 'start' && !isRefused(action))
    .map((action) => action.assignment.task_id);
}

export function useHasQueuedAction(taskId: string): boolean {
  return useQueuedTaskIds().includes(taskId);
}

/** Whether nothing is waiting to be sent. A refused report is not waiting. */
export function useIsQueueEmpty(): boolean {
  return useQueuedActions().every(isRefused);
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

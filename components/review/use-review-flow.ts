import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { queryRoots } from '@/lib/api/query-keys';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast-store';

/** The next item's buttons appear under the finger, where a double tap would decide it unseen. */
const INPUT_LOCK_DURATION_MS = 500;

export interface Rejection {
  reason: string;
  presetId: string | null;
}

type Decision =
  | { type: 'approve' }
  | { type: 'reject'; rejection: Rejection }
  | { type: 'send_back'; sendRequest: () => Promise<unknown>; successMessage: string };

interface ReviewFlowOptions {
  itemId: string;
  /** The loaded part of the queue, in order. */
  queueIds: string[];
  /** Called once for each upcoming item. Its identity must be stable. */
  preloadItem: (itemId: string) => void;
  /** Must keep the screen mounted, as `navigation.setParams` does. */
  openItem: (itemId: string) => void;
  approve: () => Promise<unknown>;
  reject: (rejection: Rejection) => Promise<unknown>;
  approvedMessage: string;
  rejectedMessage: string;
}

export type ReviewFlow = ReturnType<typeof useReviewFlow>;

/** Returns the first unfinished item after `itemId`, continuing from the start of the queue. */
function findNextId(queueIds: string[], itemId: string, finishedIds: string[]) {
  const laterIds = queueIds.slice(queueIds.indexOf(itemId) + 1);
  return [...laterIds, ...queueIds].find((id) => id !== itemId && !finishedIds.includes(id));
}

/** Decides the item on screen, then opens the next one or returns to the queue. */
export function useReviewFlow(options: ReviewFlowOptions) {
  const { itemId, queueIds, preloadItem, openItem } = options;
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  // The cached queue still lists an item until its refetch completes.
  const [finishedIds, setFinishedIds] = useState<string[]>([]);
  const nextId = findNextId(queueIds, itemId, finishedIds);
  const isInputLocked = useDebouncedValue(itemId, INPUT_LOCK_DURATION_MS) !== itemId;

  useEffect(() => {
    if (nextId) preloadItem(nextId);
  }, [nextId, preloadItem]);

  /** Resolves to the message that confirms the decision. */
  async function sendDecision(decision: Decision): Promise<string> {
    switch (decision.type) {
      case 'approve':
        await options.approve();
        return options.approvedMessage;
      case 'reject':
        await options.reject(decision.rejection);
        return options.rejectedMessage;
      case 'send_back':
        await decision.sendRequest();
        return decision.successMessage;
    }
  }

  const mutation = useApiMutation({
    mutationFn: sendDecision,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryRoots.reviews }),
  });

  function openNextItem() {
    mutation.reset();
    setFinishedIds((ids) => [...ids, itemId]);
    if (nextId) openItem(nextId);
    else navigation.goBack();
  }

  function submitDecision(decision: Decision) {
    mutation.mutate(decision, {
      onSuccess(message) {
        playSuccessHaptic();
        showToast({ message });
        openNextItem();
      },
      onError(error) {
        if (!hasErrorCode(error, 'already_decided')) return;
        showToast({ message: getErrorMessage(error), tone: 'info' });
        openNextItem();
      },
    });
  }

  return {
    submitDecision,
    openNextItem,
    clearError: mutation.reset,
    hasNextItem: nextId !== undefined,
    isInputLocked,
    pendingDecision: mutation.isPending ? mutation.variables?.type : undefined,
    errorMessage: mutation.error ? getErrorMessage(mutation.error) : undefined,
  };
}

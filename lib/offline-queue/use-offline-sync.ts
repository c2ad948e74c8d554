import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { cacheAssignment, invalidateAssignments } from '@/lib/api/assignment-cache';
import { useHeldAssignmentQueries } from '@/lib/api/assignments';
import { useSessionStore } from '@/lib/auth/session-store';
import { playSuccessHaptic } from '@/lib/haptics';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast-store';

import { useOfflineStore } from './hooks';

/** Runs the queue and keeps held assignments saved, for as long as a worker is signed in. */
export function useOfflineSync(): void {
  const store = useOfflineStore();
  const queryClient = useQueryClient();
  useHeldAssignmentQueries();

  useEffect(() => {
    const { queue } = store;
    queue.start({
      onConfirmed(action, assignment) {
        cacheAssignment(queryClient, store, assignment);
        if (action.type !== 'report') return;
        playSuccessHaptic();
        showToast({ message: i18n.t('assignments.queue.sentToast') });
      },
      onRefused(action) {
        invalidateAssignments(queryClient);
        if (action.type === 'report')
          showToast({ message: i18n.t('assignments.queue.refusedToast'), tone: 'danger' });
      },
    });
    const unsubscribeFunctions = [
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void queue.flush();
      }),
      focusManager.subscribe((isFocused) => {
        if (isFocused) void queue.flush();
      }),
      // The unmount comes a render later, and the queue must not send anything in between.
      useSessionStore.subscribe(({ session }, previous) => {
        if (session?.userId === previous.session?.userId) return;
        queue.stop();
        // They hold entry codes, and the next sign-in downloads them again.
        store.savedAssignments.removeAllAssignments().catch(() => undefined);
      }),
    ];
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      queue.stop();
    };
  }, [store, queryClient]);
}

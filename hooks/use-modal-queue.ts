import { useEffect, useId } from 'react';
import { create } from 'zustand';

const DISMISSAL_DELAY_MS = 100;

export const useModalQueueStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Returns whether a native modal may be shown now. iOS ignores a modal that is presented while a
 * sibling is on screen or still being dismissed, so modals are shown one at a time.
 */
export function useModalQueue(isRequested: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!isRequested) return;
    useModalQueueStore.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      setTimeout(() => {
        useModalQueueStore.setState(({ ids }) => ({
          ids: ids.filter((_, index) => index !== ids.indexOf(id)),
        }));
      }, DISMISSAL_DELAY_MS);
    };
  }, [id, isRequested]);
  return useModalQueueStore(({ ids }) => ids[0] === id) && isRequested;
}

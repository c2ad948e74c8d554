import { useEffect, useId } from 'react';
import { create } from 'zustand';

const DISMISSAL_DELAY_MS = 100;

export const useModalQueueStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/** A modal that reopens during its dismissal delay is queued twice, and keeps its later entry. */
function removeFirstEntry(id: string): void {
  const { ids } = useModalQueueStore.getState();
  const firstIndex = ids.indexOf(id);
  useModalQueueStore.setState({ ids: ids.filter((_, index) => index !== firstIndex) });
}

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
      setTimeout(() => removeFirstEntry(id), DISMISSAL_DELAY_MS);
    };
  }, [id, isRequested]);
  return useModalQueueStore(({ ids }) => ids[0] === id) && isRequested;
}

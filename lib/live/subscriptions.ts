import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import type { SubscribedBox } from '@/lib/api/generated';
import { clampEdges, containsPosition } from '@/lib/geo/bounds';

import type { LiveMessage } from './live-client';

const MAX_SUBSCRIBED_BOXES = 8;

/** After `tasks_changed` or `refetch`, any task may have changed. */
type TaskEvent = Extract<LiveMessage, { type: 'task_changed' | 'tasks_changed' | 'refetch' }>;

const listeners = new Set<(message: LiveMessage) => void>();
const useBoxStore = create<{ boxes: SubscribedBox[] }>(() => ({ boxes: [] }));

export function dispatchLiveMessage(message: LiveMessage): void {
  listeners.forEach((listener) => listener(message));
}

/** Reports the boxes of the mounted screens now and on every change, the latest ones only. */
export function watchSubscribedBoxes(listener: (boxes: SubscribedBox[]) => void): () => void {
  const reportBoxes = () => listener(useBoxStore.getState().boxes.slice(-MAX_SUBSCRIBED_BOXES));
  reportBoxes();
  return useBoxStore.subscribe(reportBoxes);
}

export function useLiveMessages(listener: (message: LiveMessage) => void): void {
  const handleMessage = useEffectEvent(listener);
  useEffect(() => {
    const forwardMessage = (message: LiveMessage) => handleMessage(message);
    listeners.add(forwardMessage);
    return () => void listeners.delete(forwardMessage);
  }, []);
}

/** Calls `listener` for the task changes inside `box`. A box may be a single point. */
export function useTaskEvents(
  box: SubscribedBox | null | undefined,
  listener: (event: TaskEvent) => void,
): void {
  const { west, south, east, north } = box ?? {};

  useEffect(() => {
    if (west === undefined || south === undefined || east === undefined || north === undefined)
      return;
    const clampedBox = clampEdges({ west, south, east, north });
    useBoxStore.setState(({ boxes }) => ({ boxes: [...boxes, clampedBox] }));
    return () =>
      useBoxStore.setState(({ boxes }) => ({ boxes: boxes.filter((item) => item !== clampedBox) }));
  }, [west, south, east, north]);

  useLiveMessages((message) => {
    if (message.type === 'tasks_changed' || message.type === 'refetch') listener(message);
    if (message.type === 'task_changed' && box && containsPosition(box, message)) listener(message);
  });
}

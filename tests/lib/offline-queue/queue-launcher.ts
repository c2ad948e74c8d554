import type { PhotoFiles } from '@/lib/device/photo-adapters';
import type { ActionQueue } from '@/lib/offline-queue/action-queue';
import { fakeApi } from '@/tests/support/fake-api';
import { loadTestStore } from '@/tests/support/offline-store';

export const REPORT_ROUTE = 'POST /assignments/assignment-1/report';

let runningQueue: ActionQueue | undefined;

export function stopQueue() {
  runningQueue?.stop();
}

/** Stops the previous launch, starts the queue and waits for its first flush. */
export async function launchQueue(photoFiles: PhotoFiles, userId?: string) {
  stopQueue();
  const { queue } = await loadTestStore(photoFiles, userId ? { userId } : {});
  runningQueue = queue;
  queue.start({ onConfirmed: jest.fn(), onRefused: jest.fn() });
  await queue.flush();
  return queue;
}

export function listReportBodies() {
  return fakeApi.getRequests(REPORT_ROUTE).map(({ body }) => body);
}

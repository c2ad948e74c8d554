import type { AssignmentDetail } from '@/lib/api/generated';
import { isReportDue } from '@/lib/assignments/corrections';
import type { KeyValueStorage } from '@/lib/storage/stored-value';

import { ActionQueue, type QueueDependencies } from './action-queue';
import { createRecordStores, findAction } from './records';
import { ReportDrafts } from './report-drafts';
import { SavedAssignments } from './saved-assignments';

export interface OfflineStoreOptions extends QueueDependencies {
  userId: string;
  storage: KeyValueStorage;
}

export type OfflineStore = Awaited<ReturnType<typeof loadOfflineStore>>;

/** Reads one user's drafts, queue and saved assignments from the device. */
export async function loadOfflineStore({ userId, storage, ...dependencies }: OfflineStoreOptions) {
  const records = createRecordStores(userId, storage);
  await Promise.all(Object.values(records).map((store) => store.loadRecords()));
  const drafts = new ReportDrafts(records.drafts, dependencies.photoFiles);
  const queue = new ActionQueue(records.actions, drafts, dependencies);
  const savedAssignments = new SavedAssignments(records.assignments, dependencies.photoFiles);

  /** An expired assignment's draft stays through the grace period, as evidence for support. */
  function isNeededOffline(assignment: AssignmentDetail): boolean {
    if (isReportDue(assignment)) return true;
    const { id, status, arrival_deadline_at } = assignment;
    const hasDraft = records.drafts.getRecord(id) !== undefined;
    return (
      status === 'expired' && hasDraft && dependencies.getNow() < Date.parse(arrival_deadline_at)
    );
  }

  /** Saves the server's version of a held assignment, and frees the files of one that has ended. */
  async function syncAssignment(assignment: AssignmentDetail): Promise<void> {
    if (isNeededOffline(assignment)) return savedAssignments.saveAssignment(assignment);
    // A queued report shares its photos with the draft, and only the queue may delete them.
    const hasQueuedReport = findAction(records.actions.listRecords(), assignment.id, 'report');
    try {
      if (!hasQueuedReport) await drafts.discardDraft(assignment.id);
      await savedAssignments.removeAssignment(assignment.id);
    } catch {
      // The saved record remains, so the next sync repeats the clean-up.
    }
  }

  return { drafts, queue, savedAssignments, syncAssignment };
}

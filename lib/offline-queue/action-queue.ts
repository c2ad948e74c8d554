import { createStore } from 'zustand/vanilla';

import { toApiError } from '@/lib/api/errors';
import type { AssignmentDetail, CancelReason } from '@/lib/api/generated';
import type { PhotoFiles } from '@/lib/device/photo-adapters';
import type { Position } from '@/lib/geo/distance';

import { getRefusal, sendAction } from './action-sender';
import type { QueueApi } from './queue-api';
import type { RecordStore } from './record-store';
import {
  convertQueuedReportToDraft,
  findAction,
  getActionId,
  isRefused,
  type QueuedAction,
  type QueuedReport,
} from './records';
import type { ReportDrafts } from './report-drafts';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
/** A start is optional and a report is pay: after this many 5xx a start no longer delays it. */
const MAX_START_SERVER_ERRORS = 3;
/** The server accepts a start only before the assignment's report or cancellation. */
const SEND_ORDER = ['start', 'report', 'cancel'] as const;

export interface QueueDependencies {
  api: QueueApi;
  photoFiles: PhotoFiles;
  /** The server's time in milliseconds. */
  getNow(): number;
  createId(): string;
}

interface QueueListener {
  onConfirmed(action: QueuedAction, assignment: AssignmentDetail): void;
  onRefused(action: QueuedAction): void;
}

export interface SendState {
  /** From 0 to 1 during an attempt, and null between attempts. */
  progress: number | null;
  /** Why the last attempt failed. */
  error?: unknown;
}

/** The one persistent queue for Start, Cancel and Submit. It sends only between `start` and `stop`. */
export class ActionQueue {
  /** By assignment id. */
  readonly sendStates = createStore<Record<string, SendState>>(() => ({}));

  private session?: { listener: QueueListener; controller: AbortController };
  private runningFlush?: Promise<void>;
  private hasNewActions = false;
  private lastEnqueue: Promise<unknown> = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private readonly startServerErrorCounts = new Map<string, number>();

  constructor(
    readonly records: RecordStore<QueuedAction>,
    private readonly drafts: ReportDrafts,
    private readonly dependencies: QueueDependencies,
  ) {}

  start(listener: QueueListener): void {
    this.session = { listener, controller: new AbortController() };
    this.flushNewActions();
  }

  /** Aborts the current attempt, so that nothing is sent with the next user's token. */
  stop(): void {
    this.session?.controller.abort();
    this.session = undefined;
    clearTimeout(this.retryTimer);
  }

  /** Like the other enqueue methods, it resolves once the action is on disk. */
  enqueueStart(assignment: AssignmentDetail, position: Position | null): Promise<void> {
    return this.enqueueAction({ ...this.buildActionFields(assignment), type: 'start', position });
  }

  enqueueCancellation(
    assignment: AssignmentDetail,
    reason: CancelReason | null = null,
  ): Promise<void> {
    return this.enqueueAction({ ...this.buildActionFields(assignment), type: 'cancel', reason });
  }

  /** Queues a copy of the draft. The draft stays until the server has confirmed the report. */
  enqueueReport(assignment: AssignmentDetail): Promise<void> {
    const { photoNames, ...content } = this.drafts.getDraft(assignment.id);
    return this.enqueueAction({
      ...this.buildActionFields(assignment),
      type: 'report',
      reportId: this.dependencies.createId(),
      ...content,
      photos: photoNames.map((name) => ({ name, path: null })),
      refusal: null,
    });
  }

  /** Sends a refused report again with fewer photos, under its original submission time. */
  async resendReport(report: QueuedReport, photos: QueuedReport['photos']): Promise<void> {
    await this.records.commitRecord(getActionId(report), { ...report, photos, refusal: null });
    this.flushNewActions();
  }

  /** Turns a refused report back into its draft. */
  async reopenReport(report: QueuedReport): Promise<void> {
    await this.drafts.updateDraft(report.assignment.id, convertQueuedReportToDraft(report));
    await this.records.removeRecord(getActionId(report));
  }

  /** The record is removed last: after a crash in between, a replay repeats the clean-up. */
  async discardAction(action: QueuedAction): Promise<void> {
    if (action.type === 'report') {
      for (const { name } of action.photos) await this.dependencies.photoFiles.deletePhoto(name);
      await this.drafts.discardDraft(action.assignment.id);
    }
    await this.records.removeRecord(getActionId(action));
  }

  /** Attempts every pending action once. Concurrent callers share one run. Never rejects. */
  flush(): Promise<void> {
    this.runningFlush ??= this.sendPendingActions().finally(() => {
      this.runningFlush = undefined;
      if (this.hasNewActions) return this.flush();
      this.scheduleRetry();
    });
    return this.runningFlush;
  }

  private flushNewActions(): void {
    this.hasNewActions = true;
    this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    void this.flush();
  }

  /** The entry codes are omitted, because a queued action outlives a sign-out. */
  private buildActionFields(assignment: AssignmentDetail) {
    return {
      assignment: { ...assignment, access_notes: null },
      createdAt: new Date(this.dependencies.getNow()).toISOString(),
    };
  }

  /** Calls run in sequence, so that a double tap cannot replace a report with one of another id. */
  private enqueueAction(action: QueuedAction): Promise<void> {
    const enqueue = this.lastEnqueue.then(async () => {
      if (this.records.getRecord(getActionId(action))) return;
      await this.records.commitRecord(getActionId(action), action);
      this.flushNewActions();
    });
    this.lastEnqueue = enqueue.catch(() => undefined);
    return enqueue;
  }

  private listPendingActions(): QueuedAction[] {
    return this.records.listRecords().filter((action) => !isRefused(action));
  }

  /** The last error stays during the next attempt, so that the card does not jump on each retry. */
  private setProgress(assignmentId: string, progress: number): void {
    this.sendStates.setState((states) => ({
      [assignmentId]: { ...states[assignmentId], progress },
    }));
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (!this.session || this.listPendingActions().length === 0) return;
    this.retryTimer = setTimeout(() => void this.flush(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private async sendPendingActions(): Promise<void> {
    this.hasNewActions = false;
    const assignmentIds = new Set(this.listPendingActions().map(({ assignment }) => assignment.id));
    for (const assignmentId of assignmentIds) {
      this.setProgress(assignmentId, 0);
      const error = await this.sendAssignmentActions(assignmentId);
      this.sendStates.setState({ [assignmentId]: { progress: null, error } });
    }
  }

  /** Resolves to the error that interrupted the sequence, if any. */
  private async sendAssignmentActions(assignmentId: string): Promise<unknown> {
    for (const type of SEND_ORDER) {
      const action = findAction(this.listPendingActions(), assignmentId, type);
      try {
        if (action) await this.settleAction(action);
      } catch (error) {
        if (type !== 'start') return error;
        const errorCount = this.recordStartFailure(assignmentId, error);
        if (errorCount < MAX_START_SERVER_ERRORS) return error;
      }
    }
  }

  /** Returns how many 5xx responses the assignment's start has had. */
  private recordStartFailure(assignmentId: string, error: unknown): number {
    const isServerError = (toApiError(error).status ?? 0) >= 500;
    const errorCount =
      (this.startServerErrorCounts.get(assignmentId) ?? 0) + (isServerError ? 1 : 0);
    this.startServerErrorCounts.set(assignmentId, errorCount);
    return errorCount;
  }

  /** Resolves once the server has confirmed or refused the action, and rejects if it needs a retry. */
  private async settleAction(action: QueuedAction): Promise<void> {
    if (!this.session) return;
    const { listener } = this.session;
    const { signal } = this.session.controller;
    try {
      const assignment = await sendAction(action, {
        api: this.dependencies.api,
        signal,
        saveReport: (report) => this.saveReport(report),
        onProgress: (progress) => this.setProgress(action.assignment.id, progress),
      });
      if (signal.aborted) return;
      listener.onConfirmed(action, assignment);
      await this.discardAction(action);
    } catch (error) {
      const refusal = getRefusal(error);
      if (!refusal || signal.aborted) throw error;
      const report = findAction(this.records.listRecords(), action.assignment.id, 'report');
      if (action.type === 'report' && report) await this.saveReport({ ...report, refusal });
      else await this.discardAction(action);
      listener.onRefused(action);
    }
  }

  /** A full disk must not stop the sending: after a restart the unsaved step is merely repeated. */
  private async saveReport(report: QueuedReport): Promise<void> {
    await this.records.updateRecord(getActionId(report), report).catch(() => undefined);
  }
}

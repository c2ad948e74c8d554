import * as z from 'zod/mini';

import type { AssignmentDetail, CancelReason } from '@/lib/api/generated';
import { buildUserKey, type KeyValueStorage } from '@/lib/storage/stored-value';

import { RecordStore } from './record-store';

/** Records hold unsent work: a new field needs a default, and a new version a migration. */
const FORMAT_VERSION = 1;

const assignmentKeysSchema = z.object({ id: z.string(), manual_steps: z.array(z.unknown()) });
/** The response fields that an assignment stored by an earlier app version lacks. */
const ASSIGNMENT_DEFAULTS = {
  cancel_reason: null,
  correction_request: null,
  required_equipment: [],
  revisions: [],
} satisfies Partial<AssignmentDetail>;
const assignmentSchema = z.pipe(
  z.custom<AssignmentDetail>((value) => assignmentKeysSchema.safeParse(value).success),
  z.transform((assignment): AssignmentDetail => ({ ...ASSIGNMENT_DEFAULTS, ...assignment })),
);

/** The failures after which sending the same action again cannot succeed. */
export const refusalSchema = z.enum([
  'assignment_expired',
  'assignment_not_active',
  'not_found',
  'photo_missing',
  'report_incomplete',
  'upload_already_attached',
  'upload_not_an_image',
  'validation_failed',
]);

const actionFields = {
  assignment: assignmentSchema,
  /** The server-corrected time of the tap. It never changes on retry. */
  createdAt: z.string(),
};

const queuedStartSchema = z.object({
  ...actionFields,
  type: z.literal('start'),
  position: z.nullable(z.object({ lat: z.number(), lng: z.number() })),
});

const queuedCancellationSchema = z.object({
  ...actionFields,
  type: z.literal('cancel'),
  reason: z._default(z.nullable(z.custom<CancelReason>()), null),
});

/** What a queued report copies unchanged from its draft. */
const reportContentFields = {
  checkedSteps: z.array(z.number()),
  /** By step. The note of an unticked step is kept, but not sent. */
  defectNotes: z._default(z.record(z.string(), z.string()), {}),
  /** Storage paths of the previous revision's photos, which are not uploaded again. */
  reusedPhotoPaths: z._default(z.array(z.string()), []),
  comment: z.string(),
  /** `requested_at` of the correction request that this answers, and null for a first report. */
  correctionRequestedAt: z._default(z.nullable(z.string()), null),
};

const queuedReportSchema = z.object({
  ...actionFields,
  ...reportContentFields,
  type: z.literal('report'),
  reportId: z.string(),
  /** `path` is the storage path, and null until the photo is uploaded. */
  photos: z.array(z.object({ name: z.string(), path: z.nullable(z.string()) })),
  refusal: z.nullable(refusalSchema),
});

const queuedActionSchema = z.union([
  queuedStartSchema,
  queuedCancellationSchema,
  queuedReportSchema,
]);

const reportDraftSchema = z.object({ ...reportContentFields, photoNames: z.array(z.string()) });

const savedAssignmentSchema = z.object({
  assignment: assignmentSchema,
  /** Local photo names by storage path. */
  imageNames: z.record(z.string(), z.string()),
});

export type Refusal = z.infer<typeof refusalSchema>;
export type QueuedAction = z.infer<typeof queuedActionSchema>;
export type QueuedReport = z.infer<typeof queuedReportSchema>;
export type ReportDraft = z.infer<typeof reportDraftSchema>;
export type SavedAssignment = z.infer<typeof savedAssignmentSchema>;

export function getActionId({ assignment, type }: QueuedAction): string {
  return `${assignment.id}/${type}`;
}

export function isRefused(action: QueuedAction): boolean {
  return action.type === 'report' && action.refusal !== null;
}

export function convertQueuedReportToDraft(report: QueuedReport): ReportDraft {
  // Parsing drops the fields that only a queued report has.
  return reportDraftSchema.parse({ ...report, photoNames: report.photos.map(({ name }) => name) });
}

export function findAction<Type extends QueuedAction['type']>(
  actions: QueuedAction[],
  assignmentId: string,
  type: Type,
) {
  return actions.find(
    (action): action is Extract<QueuedAction, { type: Type }> =>
      action.type === type && action.assignment.id === assignmentId,
  );
}

export function createRecordStores(userId: string, storage: KeyValueStorage) {
  const buildOptions = (name: string) => ({
    storage,
    keyPrefix: buildUserKey(userId, 'queue', `${name}/`),
    formatVersion: FORMAT_VERSION,
  });
  return {
    actions: new RecordStore<QueuedAction>({
      ...buildOptions('action'),
      schema: queuedActionSchema,
    }),
    drafts: new RecordStore<ReportDraft>({ ...buildOptions('draft'), schema: reportDraftSchema }),
    assignments: new RecordStore<SavedAssignment>({
      ...buildOptions('assignment'),
      schema: savedAssignmentSchema,
    }),
  };
}

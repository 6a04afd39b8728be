import * as z from 'zod';
import { caregiverSchema } from './caregivers';
import { doseEventSchema } from './doseEvents';
import { effectEntrySchema, effectNameSchema } from './effects';
import { helpRequestSchema } from './helpRequests';
import { medicationScheduleSchema, medicationSchema } from './medications';
import { memoSchema } from './memos';
import { profileSchema } from './profile';
import { ringSchema } from './rings';
import { seizureSchema } from './seizures';
import { seizureTypeSchema } from './seizureTypes';
import { sleepSessionSchema } from './sleepSessions';

/** In pull order: what Help needs comes first, and the largest rows last. */
export const SYNC_ROW_SCHEMAS = {
  caregivers: caregiverSchema,
  helpRequests: helpRequestSchema,
  seizureTypes: seizureTypeSchema,
  seizures: seizureSchema,
  effectNames: effectNameSchema,
  effectEntries: effectEntrySchema,
  // Before their schedules, so that a new phone never shows a taken dose as missed.
  doseEvents: doseEventSchema,
  medications: medicationSchema,
  medicationSchedules: medicationScheduleSchema,
  memos: memoSchema,
  rings: ringSchema,
  sleepSessions: sleepSessionSchema,
};

const syncTableNameSchema = z.object(SYNC_ROW_SCHEMAS).keyof();
export type SyncTableName = z.infer<typeof syncTableNameSchema>;
export const SYNC_TABLE_NAMES = syncTableNameSchema.options;

/** The row type of a synced table. */
export type SyncRow<Name extends SyncTableName> = z.infer<(typeof SYNC_ROW_SCHEMAS)[Name]>;

// The excluded tables are written by their own routes, because a write sends texts.
const pushTableNameSchema = syncTableNameSchema.exclude(['caregivers', 'helpRequests']);
export type PushTableName = z.infer<typeof pushTableNameSchema>;
export const PUSH_TABLE_NAMES = pushTableNameSchema.options;

const MAX_BATCH_ROW_COUNT = 1000;

/** The number of rows in one pull or push. A sleep session carries a whole night of samples. */
export function getSyncBatchSize(tableName: SyncTableName): number {
  return tableName === 'sleepSessions' ? 10 : MAX_BATCH_ROW_COUNT;
}

/** A row that was validated when it was stored. A tombstone's free text is empty. */
const storedRowSchema = z.looseObject({
  id: z.string(),
  updatedAt: z.string(),
  deleted: z.boolean(),
});

/** Opaque to clients. Null stands for the start of the table. */
const cursorSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .nullable();

export const syncStatusSchema = z.object({
  /** Null for a table without rows. */
  cursors: z.record(syncTableNameSchema, cursorSchema),
  /** Null until onboarding is complete. */
  profile: profileSchema.nullable(),
});
export type SyncStatus = z.infer<typeof syncStatusSchema>;

export const pullRequestSchema = z.object({
  table: syncTableNameSchema,
  since: cursorSchema.default(null),
});
export const pullResponseSchema = z.object({
  rows: z.array(storedRowSchema),
  cursor: cursorSchema,
  hasMore: z.boolean(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** Rows are validated one by one afterwards, so that an invalid row is rejected alone. */
export const pushRequestSchema = z.object({
  table: pushTableNameSchema,
  rows: z.array(z.unknown()).max(MAX_BATCH_ROW_COUNT),
});

const rejectedRowSchema = z.object({ id: z.string().nullable(), reason: z.string() });
type RejectedRow = z.infer<typeof rejectedRowSchema>;

export const pushResponseSchema = z.object({
  rejectedRows: z.array(rejectedRowSchema),
  supersededRows: z.array(storedRowSchema),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

interface PushValidation {
  validRows: SyncRow<PushTableName>[];
  rejectedRows: RejectedRow[];
}

const rowIdSchema = z.object({ id: z.string().max(100) });

/** Of several valid rows with one id, only the latest is returned. */
export function validatePushedRows(tableName: PushTableName, rows: unknown[]): PushValidation {
  const validRowsById = new Map<string, SyncRow<PushTableName>>();
  const rejectedRows: RejectedRow[] = [];
  for (const row of rows) {
    const { data, error } = SYNC_ROW_SCHEMAS[tableName].safeParse(row);
    if (error) {
      rejectedRows.push({
        id: rowIdSchema.safeParse(row).data?.id ?? null,
        reason: error.issues
          .map((issue) => `${issue.path.join('.') || 'row'}: ${issue.message}`)
          .join('; '),
      });
    } else if (data.updatedAt > (validRowsById.get(data.id)?.updatedAt ?? '')) {
      validRowsById.set(data.id, data);
    }
  }
  return { validRows: [...validRowsById.values()], rejectedRows };
}

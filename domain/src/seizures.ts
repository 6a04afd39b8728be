import * as z from 'zod';
import {
  createLabelSchema,
  idSchema,
  notesSchema,
  syncedRowSchema,
  timestampSchema,
} from './fields';
import { severitySchema } from './severity';
import { countDaysBetween, toLocalDate, type Timestamp } from './time';

export const MAX_SEIZURE_DURATION_SEC = 3600;
/** From this duration on, first-aid guidance is to call 911. */
export const PROLONGED_SEIZURE_SEC = 300;
const MAX_CLUSTER_SIZE = 1000;
const MAX_TRIGGER_COUNT = 30;

export const PRESET_TRIGGERS = [
  'Poor sleep',
  'Stress',
  'Illness',
  'Missed dose',
  'Flashing lights',
  'Alcohol',
  'Period',
  'Missed meal',
];

const triggerSchema = createLabelSchema('Enter a trigger.');

export const seizureSchema = syncedRowSchema.extend({
  startedAt: timestampSchema,
  /** Null means unknown. */
  durationSec: z
    .int('Enter a duration of up to 60 minutes.')
    .min(0)
    .max(MAX_SEIZURE_DURATION_SEC)
    .nullable(),
  typeId: idSchema,
  severity: severitySchema,
  triggers: z
    .array(triggerSchema)
    .max(MAX_TRIGGER_COUNT, `Choose up to ${MAX_TRIGGER_COUNT} triggers.`)
    .default([]),
  notes: notesSchema.default(''),
  memoId: idSchema.nullable().default(null),
  /** A cluster is one entry that counts as `seizureCount` seizures everywhere. */
  seizureCount: z
    .int('Enter a whole number from 1 to 1,000.')
    .min(1)
    .max(MAX_CLUSTER_SIZE)
    .default(1),
  fromSleep: z.boolean().default(false),
});
export type Seizure = z.infer<typeof seizureSchema>;

/** A seizure as lists and statistics read it. */
export interface LabeledSeizure extends Omit<Seizure, 'updatedAt' | 'deleted' | 'memoId'> {
  typeLabel: string;
}

/** "Absence", or "Absence × 12" for a cluster. */
export function formatSeizureTitle({ typeLabel, seizureCount }: LabeledSeizure): string {
  return seizureCount > 1 ? `${typeLabel} × ${seizureCount}` : typeLabel;
}

/** Clamped at 0, because another phone's clock can date a seizure after `now`. */
export function countSeizureFreeDays(
  lastSeizureAt: Timestamp,
  now: Timestamp,
  timeZone: string,
): number {
  return Math.max(
    0,
    countDaysBetween(toLocalDate(lastSeizureAt, timeZone), toLocalDate(now, timeZone)),
  );
}

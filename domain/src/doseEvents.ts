import * as z from 'zod';
import { idSchema, localDateSchema, syncedRowSchema, timestampSchema } from './fields';
import { slotIdSchema } from './medications';
import { formatAmount } from './medicationText';
import { addMilliseconds, HOUR_MS, type Timestamp } from './time';

const doseStatusSchema = z.enum(['due', 'taken', 'skipped', 'missed']);
export type DoseStatus = z.infer<typeof doseStatusSchema>;

/** A dose that the user acted on. Planned doses are never synced. */
export const doseEventSchema = syncedRowSchema.extend({
  medicationId: idSchema,
  scheduledAt: timestampSchema,
  status: doseStatusSchema,
  actedAt: timestampSchema.nullable().default(null),
  /** With `slotId`, identifies the planned dose. Both are null for an as-needed dose. */
  localDate: localDateSchema.nullable().default(null),
  slotId: slotIdSchema.nullable().default(null),
  /** Strength times quantity, in the medication's unit, as it applied to this dose. */
  doseAmount: z.number().positive().nullable().default(null),
  /** The seizure that a rescue dose was given for. */
  seizureId: idSchema.nullable().default(null),
});
export type DoseEvent = z.infer<typeof doseEventSchema>;

export const MISSED_DOSE_DELAY_MS = HOUR_MS;

/** A dose scheduled at or before this time is missed, unless the user has acted on it. */
export function getMissedDoseCutoff(now: Timestamp): Timestamp {
  return addMilliseconds(now, -MISSED_DOSE_DELAY_MS);
}

/** A scheduled or as-needed dose, as screens show it. */
export interface Dose extends Omit<DoseEvent, 'updatedAt' | 'deleted'> {
  medicationName: string;
  unit: string;
}

/** "Levetiracetam 750 mg", with a no-break space so that the amount and unit wrap together. */
export function formatDoseTitle({ medicationName, doseAmount, unit }: Dose): string {
  return doseAmount === null
    ? medicationName
    : `${medicationName} ${formatAmount(doseAmount, unit).replace(' ', '\u00A0')}`;
}

/** True once the user has taken or skipped the dose. */
export function isDoseMarked({ status }: Pick<Dose, 'status'>): boolean {
  return status === 'taken' || status === 'skipped';
}

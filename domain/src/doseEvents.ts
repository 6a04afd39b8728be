import * as z from 'zod';
import { idSchema, localDateSchema, syncedRowSchema, timestampSchema } from './fields';
import { slotIdSchema } from './medications';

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

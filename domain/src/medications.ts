import * as z from 'zod';
import {
  createLabelSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  syncedRowSchema,
  timestampSchema,
} from './fields';

export const medicationSchema = syncedRowSchema.extend({
  name: createLabelSchema('Enter the medication name.'),
  /** The RxNorm RXCUI, when the name and strength identify exactly one. */
  termCode: createTextSchema(20).nullable().default(null),
  unit: createLabelSchema('Choose a unit.', 20),
  form: createLabelSchema('Choose a form.', 40),
  startDate: localDateSchema,
  endDate: localDateSchema.nullable().default(null),
  smsReminder: z.boolean(),
  asNeeded: z.boolean().default(false),
});
export type Medication = z.infer<typeof medicationSchema>;

export const slotIdSchema = z.string().regex(/^[\w-]{1,36}$/);

const doseSlotSchema = z.object({
  id: slotIdSchema,
  time: localTimeSchema,
  unitsPerDose: z.number().positive().max(1000).default(1),
});
export type DoseSlot = z.infer<typeof doseSlotSchema>;

/** One version of a medication's schedule. It applies from `effectiveAt` until the next version. */
export const medicationScheduleSchema = syncedRowSchema.extend({
  medicationId: idSchema,
  effectiveAt: timestampSchema,
  strength: z.number().positive().max(1_000_000),
  /** Sunday is 0. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  active: z.boolean(),
  slots: z.array(doseSlotSchema).max(12),
});
export type MedicationSchedule = z.infer<typeof medicationScheduleSchema>;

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

export const MEDICATION_UNITS = ['mg', 'mcg', 'g', 'mL', 'units', 'IU'];
/** Their labels state a concentration, which the user must not enter as the strength. */
export const CONCENTRATION_FORMS = ['liquid', 'nasal spray', 'rectal gel', 'injection'];
export const MEDICATION_FORMS = [
  'pill',
  'chewable',
  'dissolving tablet',
  'tablet for suspension',
  'film',
  'powder',
  ...CONCENTRATION_FORMS,
  'other',
];
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const MAX_SLOT_COUNT = 12;

export const medicationSchema = syncedRowSchema.extend({
  name: createLabelSchema('Enter the medication name.'),
  /** The RxNorm RXCUI, when the name, form and strength identify exactly one. */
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
export const strengthSchema = z
  .number('Enter an amount above 0, like 500 or 2.5.')
  .min(0.0001)
  .max(1_000_000);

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
  strength: strengthSchema,
  /** Sunday is 0. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  active: z.boolean(),
  slots: z
    .array(doseSlotSchema)
    .max(MAX_SLOT_COUNT)
    .refine(
      (slots) => new Set(slots.map(({ id }) => id)).size === slots.length,
      'Invalid slots: expected distinct ids',
    ),
});
export type MedicationSchedule = z.infer<typeof medicationScheduleSchema>;

import * as z from 'zod';
import { createTextSchema, syncedRowSchema } from './fields';
import { personNameSchema } from './personNames';
import { usPhoneNumberSchema } from './phoneNumbers';

export const MAX_CAREGIVER_COUNT = 10;

/** The body of `POST /caregivers` and `PUT /caregivers/:id`. */
export const caregiverInputSchema = z.object({
  name: personNameSchema,
  phone: usPhoneNumberSchema,
  relationship: createTextSchema(40).default(''),
  receivesHelp: z.boolean().default(true),
  receivesMissedDose: z.boolean().default(false),
});
export type CaregiverInput = z.infer<typeof caregiverInputSchema>;

export const caregiverSchema = syncedRowSchema.extend({
  ...caregiverInputSchema.shape,
  status: z.enum(['pending', 'confirmed', 'opted_out']),
});
export type Caregiver = z.infer<typeof caregiverSchema>;

export function isHelpRecipient(caregiver: Caregiver): boolean {
  return !caregiver.deleted && caregiver.status === 'confirmed' && caregiver.receivesHelp;
}

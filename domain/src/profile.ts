import * as z from 'zod';
import { localDateSchema, timestampSchema } from './fields';
import { personNameSchema } from './personNames';
import { usPhoneNumberSchema } from './phoneNumbers';
import { US_STATE_NAMES } from './regions';
import { timeZoneHistorySchema, timeZoneSchema } from './timeZoneHistory';

/** The body of `PUT /profile`: the fields that the user controls. */
export const profileInputSchema = z.object({
  displayName: personNameSchema,
  phone: usPhoneNumberSchema,
  stateCode: z
    .string()
    .trim()
    .toUpperCase()
    .refine((stateCode) => stateCode in US_STATE_NAMES, 'Choose your state.'),
  timeZone: timeZoneSchema,
  timeZoneHistory: timeZoneHistorySchema.default([]),
  disclaimerAcceptedAt: timestampSchema,
  helpMode: z.enum(['hold', 'tap']).default('hold'),
  reminderChannel: z.enum(['sms', 'push', 'both']).default('both'),
  notificationsDenied: z.boolean().default(false),
  showMedicationNames: z.boolean().default(false),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

/** Adds the fields that only the server sets. */
export const profileSchema = profileInputSchema.extend({
  id: z.string(),
  email: z.string(),
  createdAt: timestampSchema,
  premium: z.boolean(),
  /** Null unless `premium` is set. */
  supportContact: z.string().nullable(),
  /** True once the owner has agreed to texts and entered the code sent to `phone`. */
  phoneVerified: z.boolean(),
  /** True while `phone` has replied STOP. */
  smsOptedOut: z.boolean(),
  /** The latest local date on which the daily cap withheld a text. */
  smsCappedDate: localDateSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

import * as z from 'zod';
import { syncedRowSchema, timestampSchema } from './fields';

/** A ring's id is its serial number. */
export const ringIdSchema = z.string().regex(/^[\w-]{1,64}$/);

/** The ring names a recording `YYYYMMDDhhmmss`, by its own clock. */
export const ringFileNameSchema = z.string().regex(/^\d{14}$/);

export const ringSchema = syncedRowSchema.extend({
  id: ringIdSchema,
  pairedAt: timestampSchema,
  battery: z.int().min(0).max(100),
  lastSyncAt: timestampSchema.nullable().default(null),
});
export type Ring = z.infer<typeof ringSchema>;

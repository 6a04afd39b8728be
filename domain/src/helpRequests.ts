import * as z from 'zod';
import { idSchema, syncedRowSchema, timestampSchema } from './fields';

const helpDeliverySchema = z.object({
  caregiverId: idSchema,
  status: z.enum(['queued', 'sent', 'delivered', 'failed']),
  /** When the caregiver replied YES or OK. */
  answeredAt: timestampSchema.nullable().default(null),
});
export type HelpDelivery = z.infer<typeof helpDeliverySchema>;

export const helpRequestSchema = syncedRowSchema.extend({
  sentAt: timestampSchema,
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  deliveries: z.array(helpDeliverySchema),
  cancelled: z.boolean(),
  /** True when the text carried a link to the location page. */
  locationShared: z.boolean().default(false),
  /** True when the request was recorded for the Diary and texted nobody. */
  historyOnly: z.boolean().default(false),
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;

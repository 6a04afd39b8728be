import * as z from 'zod';
import { idSchema, syncedRowSchema, timestampSchema } from './fields';
import { addMilliseconds, HOUR_MS, SECOND_MS, type Timestamp } from './time';

/** The server holds the texts for this long, because a locked phone runs no timers. */
export const HELP_UNDO_WINDOW_MS = 5 * SECOND_MS;
/** How long a request can be answered, and its location link works. */
export const HELP_LIFETIME_MS = 2 * HOUR_MS;

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const positionSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().min(0).nullable().default(null),
  /** An age, not a timestamp, so that a wrong phone clock does not distort it. */
  ageSec: z.number().min(0).max(1e9).default(0),
});
export type Position = z.infer<typeof positionSchema>;

/** The body of `POST /help-requests`. */
export const helpRequestInputSchema = positionSchema.extend({
  /** The idempotency key. */
  id: idSchema,
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  /** Puts the location link in the text although the position has not arrived yet. */
  locationShared: z.boolean().default(false),
  /** Records the request for the Diary, at `sentAt`, and texts nobody. */
  historyOnly: z.boolean().default(false),
  sentAt: timestampSchema.optional(),
});
export type HelpRequestInput = z.infer<typeof helpRequestInputSchema>;

/** The optional body of a cancel. `sentAt` dates a request that the server never received. */
export const helpCancellationSchema = helpRequestInputSchema.pick({ sentAt: true }).nullish();

const helpDeliverySchema = z.object({
  caregiverId: idSchema,
  status: z.enum(['queued', 'sent', 'delivered', 'failed']),
  /** When the caregiver replied YES or OK. */
  answeredAt: timestampSchema.nullable(),
});
export type HelpDelivery = z.infer<typeof helpDeliverySchema>;

export const helpRequestSchema = syncedRowSchema.extend({
  sentAt: timestampSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  /** Empty for a request that was undone before any text left. */
  deliveries: z.array(helpDeliverySchema),
  cancelled: z.boolean(),
  locationShared: z.boolean(),
  historyOnly: z.boolean(),
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;

export function getHelpExpiryTime(sentAt: Timestamp): Timestamp {
  return addMilliseconds(sentAt, HELP_LIFETIME_MS);
}

export function isHelpRequestOpen(request: HelpRequest, now: Timestamp): boolean {
  return (
    !request.cancelled &&
    !request.deleted &&
    !request.historyOnly &&
    now < getHelpExpiryTime(request.sentAt)
  );
}

/** "40.71280,-74.00600", which is precise to about a meter. */
export function formatCoordinates({ lat, lng }: Pick<Position, 'lat' | 'lng'>): string {
  return `${lat.toFixed(5)},${lng.toFixed(5)}`;
}

/** Opens the maps app on an iPhone, and a map in the browser elsewhere. */
export function buildMapUrl(position: Pick<Position, 'lat' | 'lng'>): string {
  return `https://maps.apple.com/?q=${formatCoordinates(position)}`;
}

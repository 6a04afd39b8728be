import * as z from 'zod';
import { syncedRowSchema, timestampSchema } from './fields';
import { ringFileNameSchema, ringIdSchema } from './rings';

const recordingInfoSchema = z.object({
  fileName: ringFileNameSchema,
  start: timestampSchema,
  intervalSec: z.int().min(1).max(10),
  sampleCount: z.int().min(0).max(100_000),
  downloadedAt: timestampSchema,
});
export type RecordingInfo = z.infer<typeof recordingInfoSchema>;

export const sleepSessionSchema = syncedRowSchema.extend({
  ringId: ringIdSchema,
  start: timestampSchema,
  end: timestampSchema,
  /** The count of valid samples times their interval. */
  validSec: z.int().min(0).max(10_000_000).default(0),
  avgSpo2: z.number().min(0).max(100),
  minSpo2: z.number().min(0).max(100),
  avgHr: z.number().min(0).max(255),
  dipCount: z.int().min(0).max(100_000),
  /** Null when the session is too short to score. */
  score: z.int().min(0).max(100).nullable(),
  recordings: z.array(recordingInfoSchema).max(200).default([]),
  /** The packed samples of `recordings`, concatenated in that order. See `sleepSamples.ts`. */
  samples: z.base64().max(1_000_000),
});
export type SleepSession = z.infer<typeof sleepSessionSchema>;
export type SleepSummary = Omit<SleepSession, 'samples' | 'recordings' | 'updatedAt' | 'deleted'>;

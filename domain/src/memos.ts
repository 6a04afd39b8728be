import * as z from 'zod';
import { createLabelSchema, createTextSchema, syncedRowSchema, timestampSchema } from './fields';

export const MAX_MEMO_DURATION_SEC = 300;

export const memoSchema = syncedRowSchema.extend({
  title: createLabelSchema('Enter a title.'),
  tag: z.enum(['symptom', 'treatment', 'question_for_doctor', 'reminder']),
  durationSec: z.int().min(0).max(MAX_MEMO_DURATION_SEC),
  /** A relative name, because the absolute path of app files changes across iOS updates. */
  fileUri: createTextSchema(500).default(''),
  /** Set by the server alone, when it has stored the audio. */
  remotePath: createTextSchema(500).nullable().default(null),
  includeInReport: z.boolean().default(false),
  remindAt: timestampSchema.nullable().default(null),
  createdAt: timestampSchema,
});
export type Memo = z.infer<typeof memoSchema>;

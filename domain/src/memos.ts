import * as z from 'zod';
import { createLabelSchema, createTextSchema, syncedRowSchema, timestampSchema } from './fields';
import { toLocalDate } from './time';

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

export const MEMO_TAG_LABELS: Record<Memo['tag'], string> = {
  symptom: 'Symptom',
  treatment: 'Treatment',
  question_for_doctor: 'Question for doctor',
  reminder: 'Reminder',
};

/** "2027-01-08 Ask about dizziness.m4a", numbered if `usedNames` has it already. Adds the result to `usedNames`. */
export function reserveMemoFileName(
  { title, createdAt }: Pick<Memo, 'title' | 'createdAt'>,
  timeZone: string,
  usedNames: Set<string>,
): string {
  const safeTitle = [...title.replace(/[^\p{L}\p{N}]+/gu, ' ')].slice(0, 60).join('');
  const baseName = `${toLocalDate(createdAt, timeZone)} ${safeTitle.trim() || 'Memo'}`;
  let fileName = `${baseName}.m4a`;
  // Compared in lower case, because common file systems ignore case.
  for (let copyNumber = 2; usedNames.has(fileName.toLowerCase()); copyNumber++) {
    fileName = `${baseName} (${copyNumber}).m4a`;
  }
  usedNames.add(fileName.toLowerCase());
  return fileName;
}

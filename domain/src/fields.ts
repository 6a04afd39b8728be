import * as z from 'zod';
import { formatNumber } from './format';

export const MAX_LABEL_LENGTH = 80;
const MAX_NOTES_LENGTH = 5000;

// With the u flag, the surrogate range matches only surrogates that are not part of a pair.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

/** PostgreSQL fails a whole statement on a NUL character or a lone surrogate. */
function removeUnstorableCharacters(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATE_PATTERN, '');
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .max(maxLength, `Use ${formatNumber(maxLength)} characters or fewer.`);
}

/** Required single-line text. Runs of whitespace collapse to one space. */
export function createLabelSchema(
  requiredMessage: string,
  maxLength = MAX_LABEL_LENGTH,
): z.ZodString {
  return createTextSchema(maxLength)
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .min(1, requiredMessage);
}

export function isSameLabel(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

const TYPED_NUMBER_PATTERN = /^(?=.*\d)(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/;

/** Parses "1,000", " 1.5 " and ".5". Returns null otherwise, also for the ambiguous "1,5". */
export function parseTypedNumber(text: string): number | null {
  const trimmedText = text.trim();
  return TYPED_NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replaceAll(',', '')) : null;
}

export const idSchema = z.uuid().toLowerCase();
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

const yearRangeCheck = z.regex(/^(19[7-9]|2\d\d)\d-/, {
  error: 'Invalid year: expected 1970 to 2999',
  abort: true,
});

export const localDateSchema = z.iso.date().check(yearRangeCheck);
export const localTimeSchema = z.iso.time({ precision: -1 });
export const timestampSchema = z.iso
  .datetime({ abort: true })
  .check(yearRangeCheck)
  .overwrite((timestamp) => new Date(timestamp).toISOString());

/** The fields that every synced table has. */
export const syncedRowSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean().default(false),
});
export type SyncedRow = z.infer<typeof syncedRowSchema>;

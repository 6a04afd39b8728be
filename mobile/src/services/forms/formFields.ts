import { getEntryTimeError } from '@evenkeel/domain/entryTime';
import {
  createTextSchema,
  isSameLabel,
  MAX_LABEL_LENGTH,
  parseTypedNumber,
} from '@evenkeel/domain/fields';
import type { Clock, Timestamp } from '@evenkeel/domain/time';
import * as z from 'zod';

/** A schema that validates and cleans a form's values without changing their types. */
export type FormSchema<Values> = z.ZodType<Values, Values>;

export function createEntryTimeSchema(clock: Clock, savedTime?: Timestamp): z.ZodString {
  return z.string().superRefine((time, context) => {
    const message = getEntryTimeError(time, clock.getNow(), savedTime);
    if (message) context.addIssue({ code: 'custom', message });
  });
}

/** Checks a form value, once converted, against the domain's rule, and reports that rule's message. */
export function createRefinement<Value>(
  domainSchema: z.ZodType,
  convertValue: (value: Value) => unknown,
): (value: Value, context: z.RefinementCtx) => void {
  return (value, context) => {
    const message = domainSchema.safeParse(convertValue(value)).error?.issues[0]?.message;
    if (message) context.addIssue({ code: 'custom', message });
  };
}

export function createTypedNumberSchema(numberSchema: z.ZodType): z.ZodString {
  return z.string().superRefine(createRefinement(numberSchema, parseTypedNumber));
}

/** For text that `createTypedNumberSchema` has accepted. */
export function toNumber(text: string): number {
  const value = parseTypedNumber(text);
  if (value === null) throw new Error(`Invalid typed number: text="${text}"`);
  return value;
}

/** Chosen labels, and the text of one that is still being typed. */
export const labelSelectionSchema = z.object({
  labels: z.array(createTextSchema(MAX_LABEL_LENGTH)),
  draft: createTextSchema(MAX_LABEL_LENGTH),
});
export type LabelSelection = z.infer<typeof labelSelectionSchema>;

/** Keeps the first spelling of labels that differ only in case. */
export function listDistinctLabels(labels: string[]): string[] {
  return labels.filter(
    (label, index) => labels.findIndex((other) => isSameLabel(other, label)) === index,
  );
}

/** Includes the draft, in the spelling of a known option, so that saving loses no typed text. */
export function listSelectedLabels({ labels, draft }: LabelSelection, options: string[]): string[] {
  const draftLabel = draft.trim().replace(/\s+/g, ' ');
  if (!draftLabel) return labels;
  return listDistinctLabels([
    ...labels,
    options.find((option) => isSameLabel(option, draftLabel)) ?? draftLabel,
  ]);
}

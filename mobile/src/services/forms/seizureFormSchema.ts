import {
  createTextSchema,
  MAX_LABEL_LENGTH,
  notesSchema,
  parseTypedNumber,
} from '@evenkeel/domain/fields';
import { seizureSchema } from '@evenkeel/domain/seizures';
import { severitySchema } from '@evenkeel/domain/severity';
import type { Clock, Timestamp } from '@evenkeel/domain/time';
import * as z from 'zod';
import {
  createEntryTimeSchema,
  createRefinement,
  createTypedNumberSchema,
  labelSelectionSchema,
  listSelectedLabels,
  type FormSchema,
  type LabelSelection,
} from './formFields';

/** The `typeId` of the option that reveals the field for a new type. */
export const NEW_TYPE_ID = 'new';

/** Both blank means unknown. */
export interface TypedDuration {
  minutes: string;
  seconds: string;
}

export interface SeizureFormValues {
  startedAt: Timestamp;
  duration: TypedDuration;
  typeId: string;
  newTypeLabel: string;
  /** 0 until one is chosen. */
  severity: number;
  triggers: LabelSelection;
  seizureCount: string;
  fromSleep: boolean;
  symptoms: LabelSelection;
  rescueMedicationIds: string[];
  /** Empty for no link. */
  memoId: string;
  notes: string;
}

/** Null for unknown, and NaN for text that is not a number. */
export function toDurationSec({ minutes, seconds }: TypedDuration): number | null {
  if (!minutes.trim() && !seconds.trim()) return null;
  const parsePart = (text: string): number => parseTypedNumber(text.trim() || '0') ?? NaN;
  return Math.round(parsePart(minutes) * 60 + parsePart(seconds));
}

export function toTypedDuration(durationSec: number | null): TypedDuration {
  if (durationSec === null) return { minutes: '', seconds: '' };
  return { minutes: String(Math.floor(durationSec / 60)), seconds: String(durationSec % 60) };
}

export function createSeizureFormSchema(
  clock: Clock,
  savedStartedAt?: Timestamp,
): FormSchema<SeizureFormValues> {
  const { durationSec, triggers, seizureCount } = seizureSchema.shape;
  return z
    .object({
      startedAt: createEntryTimeSchema(clock, savedStartedAt),
      duration: z
        .object({ minutes: z.string(), seconds: z.string() })
        .superRefine(createRefinement(durationSec, toDurationSec)),
      typeId: z.string(),
      newTypeLabel: createTextSchema(MAX_LABEL_LENGTH),
      severity: severitySchema,
      triggers: labelSelectionSchema.superRefine(
        createRefinement(triggers, (selection) => listSelectedLabels(selection, [])),
      ),
      seizureCount: createTypedNumberSchema(seizureCount.unwrap()),
      fromSleep: z.boolean(),
      symptoms: labelSelectionSchema,
      rescueMedicationIds: z.array(z.string()),
      memoId: z.string(),
      notes: notesSchema,
    })
    .refine((values) => values.typeId !== NEW_TYPE_ID || values.newTypeLabel !== '', {
      path: ['newTypeLabel'],
      error: 'Enter a name for this type.',
    });
}

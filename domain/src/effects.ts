import * as z from 'zod';
import {
  createLabelSchema,
  idSchema,
  notesSchema,
  syncedRowSchema,
  timestampSchema,
} from './fields';
import { deriveId } from './ids';
import { severitySchema } from './severity';
import { EPOCH } from './time';

const effectKindSchema = z.enum(['symptom', 'side_effect']);
export type EffectKind = z.infer<typeof effectKindSchema>;

export const EFFECT_KIND_LABELS: Record<EffectKind, string> = {
  symptom: 'Symptom',
  side_effect: 'Side effect',
};

export const effectNameSchema = syncedRowSchema.extend({
  label: createLabelSchema('Choose a name or add your own.'),
  kind: effectKindSchema,
  /** An archived name is not offered on the form, and still names past entries. */
  archived: z.boolean().default(false),
});
export type EffectName = z.infer<typeof effectNameSchema>;

export const effectEntrySchema = syncedRowSchema.extend({
  effectNameId: idSchema,
  severity: severitySchema,
  at: timestampSchema,
  medicationId: idSchema.nullable().default(null),
  seizureId: idSchema.nullable().default(null),
  notes: notesSchema.default(''),
});
export type EffectEntry = z.infer<typeof effectEntrySchema>;

/** An entry as lists and the report read it. */
export interface LabeledEffectEntry extends Pick<
  EffectEntry,
  'id' | 'at' | 'severity' | 'seizureId' | 'notes'
> {
  label: string;
  kind: EffectKind;
  medicationName: string | null;
}

function buildPresets(kind: EffectKind, labels: string[]): EffectName[] {
  return labels.map((label) => ({
    id: deriveId('effectName', kind, label),
    label,
    kind,
    archived: false,
    updatedAt: EPOCH,
    deleted: false,
  }));
}

// A preset's id is derived from the label given here, so these labels can never change.
export const PRESET_EFFECT_NAMES: EffectName[] = [
  ...buildPresets('symptom', [
    'Aura',
    'Confusion',
    'Headache',
    'Memory gap',
    'Sleepiness',
    'Sore muscles',
  ]),
  ...buildPresets('side_effect', [
    'Blurred vision',
    'Dizziness',
    'Irritability',
    'Low mood',
    'Nausea',
    'Rash',
    'Tiredness',
  ]),
];

import * as z from 'zod';
import { createLabelSchema, syncedRowSchema } from './fields';
import { deriveId } from './ids';
import { EPOCH } from './time';

export const seizureTypeSchema = syncedRowSchema.extend({
  label: createLabelSchema('Enter a name for this type.'),
  preset: z.boolean().default(false),
  /** An archived type is not offered on the form, and still names past seizures. */
  archived: z.boolean().default(false),
});
export type SeizureType = z.infer<typeof seizureTypeSchema>;

// A preset's id is derived from its key, so a key can never change.
const PRESETS = [
  {
    key: 'focal',
    label: 'Focal',
    olderName: 'partial',
    description: 'Starts in one part of the brain.',
  },
  {
    key: 'focal-aware',
    label: 'Focal, aware',
    olderName: 'simple partial',
    description: 'You stay awake and aware.',
  },
  {
    key: 'focal-impaired',
    label: 'Focal, not fully aware',
    olderName: 'complex partial',
    description: 'You are confused or unaware for a time.',
  },
  {
    key: 'focal-to-tonic-clonic',
    label: 'Focal to tonic-clonic',
    olderName: 'secondarily generalized',
    description: 'Starts in one area, then stiffening and jerking.',
  },
  {
    key: 'tonic-clonic',
    label: 'Tonic-clonic',
    olderName: 'grand mal',
    description: 'Stiffening, then rhythmic jerking.',
  },
  { key: 'absence', label: 'Absence', olderName: 'petit mal', description: 'A brief blank stare.' },
  { key: 'myoclonic', label: 'Myoclonic', olderName: null, description: 'Sudden, brief jerks.' },
  { key: 'tonic', label: 'Tonic', olderName: null, description: 'Muscles go stiff.' },
  { key: 'clonic', label: 'Clonic', olderName: null, description: 'Repeated, rhythmic jerking.' },
  {
    key: 'atonic',
    label: 'Atonic',
    olderName: 'drop attack',
    description: 'Muscles suddenly go limp.',
  },
  {
    key: 'spasms',
    label: 'Spasms',
    olderName: null,
    description: 'Brief bending or stretching, often in runs.',
  },
  { key: 'unknown', label: 'Not sure', olderName: null, description: 'You can change this later.' },
].map((preset) => ({ ...preset, id: deriveId('seizureType', preset.key) }));

export const UNKNOWN_SEIZURE_TYPE_ID = deriveId('seizureType', 'unknown');

/** The epoch as `updatedAt` makes a new phone's copy lose to any edit on the server. */
export const PRESET_SEIZURE_TYPES: SeizureType[] = PRESETS.map(({ id, label }) => ({
  id,
  label,
  preset: true,
  archived: false,
  updatedAt: EPOCH,
  deleted: false,
}));

interface SeizureTypeHint {
  olderName: string | null;
  description: string;
}

export function findSeizureTypeHint(typeId: string): SeizureTypeHint | undefined {
  return PRESETS.find((preset) => preset.id === typeId);
}

/** The user's own types in alphabetical order, then the presets in their fixed order. */
export function sortSeizureTypes(types: SeizureType[]): SeizureType[] {
  const getPresetIndex = (type: SeizureType): number =>
    PRESETS.findIndex((preset) => preset.id === type.id);
  return [...types].sort(
    (first, second) =>
      getPresetIndex(first) - getPresetIndex(second) || first.label.localeCompare(second.label),
  );
}

import { effectNameSchema, type EffectEntry, type EffectKind } from '@evenkeel/domain/effects';
import { notesSchema } from '@evenkeel/domain/fields';
import { severitySchema } from '@evenkeel/domain/severity';
import type { Clock, Timestamp } from '@evenkeel/domain/time';
import * as z from 'zod';
import type { QueryExecutor, WriteTransaction } from '../../data/database';
import { ensureEffectName, listEffectNames } from '../../data/repositories/effectNames';
import { findRow, saveRow } from '../../data/syncedRows';
import { createEntryTimeSchema, type FormSchema } from './formFields';

export interface EffectFormValues {
  kind: EffectKind;
  label: string;
  /** 0 until one is chosen. */
  severity: number;
  at: Timestamp;
  /** An empty id means no link. */
  seizureId: string;
  medicationId: string;
  notes: string;
}

export interface EffectFormData {
  /** Null for a new entry. */
  entry: EffectEntry | null;
  defaultValues: EffectFormValues;
  labelOptions: Record<EffectKind, string[]>;
}

export interface EffectFormSource {
  kind: EffectKind;
  entryId?: string;
  medicationId?: string;
}

export function createEffectFormSchema(
  clock: Clock,
  savedAt?: Timestamp,
): FormSchema<EffectFormValues> {
  return z.object({
    kind: effectNameSchema.shape.kind,
    label: effectNameSchema.shape.label,
    severity: severitySchema,
    at: createEntryTimeSchema(clock, savedAt),
    seizureId: z.string(),
    medicationId: z.string(),
    notes: notesSchema,
  });
}

/** Null when `source.entryId` no longer exists. */
export async function loadEffectForm(
  db: QueryExecutor,
  source: EffectFormSource,
  now: Timestamp,
): Promise<EffectFormData | null> {
  const entry = source.entryId ? await findRow(db, 'effectEntries', source.entryId) : null;
  if (source.entryId && !entry) return null;

  const name = entry && (await findRow(db, 'effectNames', entry.effectNameId));
  const listLabels = async (kind: EffectKind): Promise<string[]> =>
    (await listEffectNames(db, kind)).map(({ label }) => label);
  return {
    entry,
    labelOptions: {
      symptom: await listLabels('symptom'),
      side_effect: await listLabels('side_effect'),
    },
    defaultValues: {
      kind: name?.kind ?? source.kind,
      label: name?.label ?? '',
      severity: entry?.severity ?? 0,
      at: entry?.at ?? now,
      seizureId: entry?.seizureId ?? '',
      medicationId: entry?.medicationId ?? source.medicationId ?? '',
      notes: entry?.notes ?? '',
    },
  };
}

export async function saveEffectForm(
  transaction: WriteTransaction,
  { entry, defaultValues }: EffectFormData,
  values: EffectFormValues,
): Promise<void> {
  // Looking an unchanged name up again would restore it if the user has removed it.
  const isSameName =
    entry && values.kind === defaultValues.kind && values.label === defaultValues.label;
  await saveRow(transaction, 'effectEntries', {
    id: entry?.id ?? transaction.generateId(),
    effectNameId: isSameName
      ? entry.effectNameId
      : await ensureEffectName(transaction, values.kind, values.label),
    severity: values.severity,
    at: values.at,
    seizureId: values.seizureId || null,
    medicationId: values.medicationId || null,
    notes: values.notes,
  });
}

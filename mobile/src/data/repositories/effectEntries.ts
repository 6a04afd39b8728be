import type { EffectKind, LabeledEffectEntry } from '@evenkeel/domain/effects';
import type { Seizure } from '@evenkeel/domain/seizures';
import { and, desc, eq } from 'drizzle-orm';
import type { QueryExecutor, WriteTransaction } from '../database';
import { ALL_TIME, createPageQuery, matchPage, type PageQuery } from '../paging';
import { effectEntries, effectNames } from '../schema/diary';
import { medications } from '../schema/medications';
import { deleteRow, isNotDeleted, saveRow, type RowFields } from '../syncedRows';
import { ensureEffectName } from './effectNames';

interface EffectFilter {
  kind?: EffectKind;
  seizureId?: string;
  medicationId?: string;
}

export function listEffectEntries(
  db: QueryExecutor,
  filter: EffectFilter,
  query: PageQuery = createPageQuery(ALL_TIME),
): Promise<LabeledEffectEntry[]> {
  const { id, at, severity, seizureId, medicationId, notes } = effectEntries;
  const { label, kind } = effectNames;
  return db
    .select({ id, at, severity, seizureId, notes, label, kind, medicationName: medications.name })
    .from(effectEntries)
    .innerJoin(effectNames, eq(effectNames.id, effectEntries.effectNameId))
    .leftJoin(medications, and(eq(medications.id, medicationId), isNotDeleted(medications)))
    .where(
      and(
        isNotDeleted(effectEntries),
        matchPage(at, id, query),
        filter.kind ? eq(kind, filter.kind) : undefined,
        filter.seizureId ? eq(seizureId, filter.seizureId) : undefined,
        filter.medicationId ? eq(medicationId, filter.medicationId) : undefined,
      ),
    )
    .orderBy(desc(at), desc(id))
    .limit(query.limit);
}

/** Makes `labels` the symptoms linked to `seizure`. A new one takes its time and severity. */
export async function replaceSeizureSymptoms(
  transaction: WriteTransaction,
  seizure: RowFields<Seizure>,
  labels: string[],
): Promise<void> {
  const entries = await listEffectEntries(transaction.db, {
    kind: 'symptom',
    seizureId: seizure.id,
  });
  for (const entry of entries) {
    if (!labels.includes(entry.label)) await deleteRow(transaction, 'effectEntries', entry.id);
  }
  for (const label of labels) {
    if (entries.some((entry) => entry.label === label)) continue;
    await saveRow(transaction, 'effectEntries', {
      id: transaction.generateId(),
      effectNameId: await ensureEffectName(transaction, 'symptom', label),
      severity: seizure.severity,
      at: seizure.startedAt,
      seizureId: seizure.id,
      medicationId: null,
      notes: '',
    });
  }
}

import type { LabeledSeizure, Seizure } from '@evenkeel/domain/seizures';
import type { Timestamp } from '@evenkeel/domain/time';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor, WriteTransaction } from '../database';
import { matchPage, PAGE_SIZE, type PageQuery } from '../paging';
import { effectEntries, seizures, seizureTypes } from '../schema/diary';
import { doseEvents } from '../schema/medications';
import {
  deleteRow,
  findRow,
  isNotDeleted,
  saveRow,
  updateRows,
  type RowFields,
} from '../syncedRows';

// A seizure can be pulled before its type.
export const SEIZURE_TYPE_LABEL = sql<string>`coalesce(${seizureTypes.label}, 'Seizure')`;

function selectSeizures(
  db: QueryExecutor,
  condition: SQL | undefined,
  limit: number,
): Promise<LabeledSeizure[]> {
  const { id, startedAt, durationSec, typeId, severity, triggers, notes, seizureCount, fromSleep } =
    seizures;
  return db
    .select({
      id,
      startedAt,
      durationSec,
      typeId,
      typeLabel: SEIZURE_TYPE_LABEL,
      severity,
      triggers,
      notes,
      seizureCount,
      fromSleep,
    })
    .from(seizures)
    .leftJoin(seizureTypes, eq(seizureTypes.id, typeId))
    .where(and(isNotDeleted(seizures), condition))
    .orderBy(desc(startedAt), desc(id))
    .limit(limit);
}

export function listSeizures(db: QueryExecutor, query: PageQuery): Promise<LabeledSeizure[]> {
  return selectSeizures(db, matchPage(seizures.startedAt, seizures.id, query), query.limit);
}

/** The latest seizures before `end`, and the one with `linkedId` wherever it lies. */
export async function listLinkableSeizures(
  db: QueryExecutor,
  end: Timestamp,
  linkedId: string,
): Promise<LabeledSeizure[]> {
  const latestSeizures = await selectSeizures(db, lt(seizures.startedAt, end), PAGE_SIZE);
  if (latestSeizures.some(({ id }) => id === linkedId)) return latestSeizures;
  return [...latestSeizures, ...(await selectSeizures(db, eq(seizures.id, linkedId), 1))];
}

export function listLatestSeizures(db: QueryExecutor, limit: number): Promise<LabeledSeizure[]> {
  return selectSeizures(db, undefined, limit);
}

/** Linked symptoms and rescue doses that share the seizure's time move with it. */
export async function saveSeizure(
  transaction: WriteTransaction,
  seizure: RowFields<Seizure>,
): Promise<void> {
  const { id, startedAt } = seizure;
  const previousStartedAt = (await findRow(transaction.db, 'seizures', id))?.startedAt;
  await saveRow(transaction, 'seizures', seizure);
  if (!previousStartedAt || previousStartedAt === startedAt) return;
  await updateRows(
    transaction,
    'effectEntries',
    and(eq(effectEntries.seizureId, id), eq(effectEntries.at, previousStartedAt)),
    { at: startedAt },
  );
  await updateRows(
    transaction,
    'doseEvents',
    and(eq(doseEvents.seizureId, id), eq(doseEvents.actedAt, previousStartedAt)),
    { scheduledAt: startedAt, actedAt: startedAt },
  );
}

/** Linked symptoms and rescue doses stay, without the link. */
export async function deleteSeizure(transaction: WriteTransaction, id: string): Promise<void> {
  await deleteRow(transaction, 'seizures', id);
  await updateRows(transaction, 'effectEntries', eq(effectEntries.seizureId, id), {
    seizureId: null,
  });
  await updateRows(transaction, 'doseEvents', eq(doseEvents.seizureId, id), { seizureId: null });
}

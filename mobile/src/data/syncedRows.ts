import type { SyncedRow } from '@evenkeel/domain/fields';
import type { PushTableName, SyncRow, SyncTableName } from '@evenkeel/domain/sync';
import { getNextTimestamp } from '@evenkeel/domain/time';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { buildBulkInsert, joinColumnNames } from './bulkInsert';
import type { QueryExecutor, WriteTransaction } from './database';
import { effectEntries, effectNames, memos, seizures, seizureTypes } from './schema/diary';
import { caregivers, helpRequests } from './schema/help';
import { doseEvents, medications, medicationSchedules } from './schema/medications';
import { rings, sleepSessions } from './schema/sleep';
import type { syncedColumns } from './syncedColumns';

export type SyncedTable = SQLiteTable & Record<keyof typeof syncedColumns, SQLiteColumn>;

export const SYNCED_TABLES: Record<SyncTableName, SyncedTable> = {
  caregivers,
  helpRequests,
  seizureTypes,
  seizures,
  effectNames,
  effectEntries,
  doseEvents,
  medications,
  medicationSchedules,
  memos,
  rings,
  sleepSessions,
};

/** A row without the fields that `saveRow` sets. */
export type RowFields<Row> = Omit<Row, 'updatedAt' | 'deleted'>;

export function isNotDeleted(table: { deleted: SQLiteColumn }): SQL {
  return sql`${table.deleted} = 0`;
}

/** Local rows become pending. Rows from the server overwrite every row that is not pending. */
export async function upsertRows(
  db: QueryExecutor,
  tableName: SyncTableName,
  rows: SyncedRow[],
  origin: 'local' | 'server',
): Promise<void> {
  const table = SYNCED_TABLES[tableName];
  const isPending = origin === 'local';
  const storedRows = rows.map((row) => ({ ...row, isPending, rejectionReason: null }));
  await db.run(sql`${buildBulkInsert(table, storedRows)}
    on conflict (id) do update set ${joinColumnNames(table, (name) => `"${name}" = excluded."${name}"`)}
    where excluded.isPending or not ${table.isPending}`);
}

/** Lists the rows that match `condition`, without tombstones. */
export async function listRows<Name extends SyncTableName>(
  db: QueryExecutor,
  tableName: Name,
  condition?: SQL,
): Promise<SyncRow<Name>[]> {
  const table = SYNCED_TABLES[tableName];
  const rows = await db
    .select()
    .from<SyncedTable>(table)
    .where(and(isNotDeleted(table), condition));
  return rows as SyncRow<Name>[];
}

export async function findRow<Name extends SyncTableName>(
  db: QueryExecutor,
  tableName: Name,
  id: string,
): Promise<SyncRow<Name> | null> {
  const [row] = await listRows(db, tableName, eq(SYNCED_TABLES[tableName].id, id));
  return row ?? null;
}

/** Inserts or replaces a row and marks it for the next push. */
export async function saveRow<Name extends PushTableName>(
  { db, now }: WriteTransaction,
  tableName: Name,
  row: RowFields<SyncRow<Name>> & { id: string },
): Promise<void> {
  const table: SyncedTable = SYNCED_TABLES[tableName];
  const [storedRow] = await db
    .select({ updatedAt: sql<string>`${table.updatedAt}` })
    .from(table)
    .where(eq(table.id, row.id));
  const updatedAt = storedRow ? getNextTimestamp(storedRow.updatedAt, now) : now;
  await upsertRows(db, tableName, [{ ...row, updatedAt, deleted: false }], 'local');
}

/** Applies `changes` to the rows that match `condition`, in one statement. */
export async function updateRows<Name extends PushTableName>(
  { db, now }: WriteTransaction,
  tableName: Name,
  condition: SQL | undefined,
  changes: Partial<SyncRow<Name>>,
): Promise<void> {
  const rows: SyncedRow[] = await listRows(db, tableName, condition);
  const changedRows = rows.map((row) => ({
    ...row,
    ...changes,
    updatedAt: getNextTimestamp(row.updatedAt, now),
  }));
  await upsertRows(db, tableName, changedRows, 'local');
}

export function updateRow<Name extends PushTableName>(
  transaction: WriteTransaction,
  tableName: Name,
  id: string,
  changes: Partial<SyncRow<Name>>,
): Promise<void> {
  return updateRows(transaction, tableName, eq(SYNCED_TABLES[tableName].id, id), changes);
}

/** Turns the rows that match `condition` into tombstones. */
export function deleteRows(
  transaction: WriteTransaction,
  tableName: PushTableName,
  condition: SQL | undefined,
): Promise<void> {
  return updateRows(transaction, tableName, condition, { deleted: true });
}

export function deleteRow(
  transaction: WriteTransaction,
  tableName: PushTableName,
  id: string,
): Promise<void> {
  return deleteRows(transaction, tableName, eq(SYNCED_TABLES[tableName].id, id));
}

import type { SyncedRow } from '@evenkeel/domain/fields';
import type { PushTableName } from '@evenkeel/domain/sync';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { selectFromJson } from '../../db/selectFromJson';
import { reserveRevisions, type UserTransaction } from './revisions';
import { getSyncedColumns, SYNC_TABLES } from './tables';

/**
 * Stores each row whose `updatedAt` is later than the stored row's. Returns the stored rows for
 * those that lost or tied.
 */
export async function upsertLatestRows(
  transaction: UserTransaction,
  tableName: PushTableName,
  rows: SyncedRow[],
): Promise<SyncedRow[]> {
  if (rows.length === 0) return [];
  const { tx, userId } = transaction;
  const { table, erasedFields, serverFields = [] } = SYNC_TABLES[tableName];
  const columns = getSyncedColumns(tableName);
  const updatedFields = [...Object.keys(columns), 'revision'].filter(
    (field) => !serverFields.includes(field),
  );
  const unsetServerFields = Object.fromEntries(serverFields.map((field) => [field, null]));

  const firstRevision = await reserveRevisions(transaction, rows.length);
  const newRows = rows.map((row, index) => ({
    ...row,
    ...(row.deleted && erasedFields),
    ...unsetServerFields,
    userId,
    revision: firstRevision + index,
  }));
  const writtenRows = await tx
    .insert(table)
    .select(selectFromJson(table, newRows))
    .onConflictDoUpdate({
      target: [table.userId, table.id],
      set: Object.fromEntries(
        updatedFields.map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
      ),
      setWhere: sql`excluded.updated_at > ${table.updatedAt}`,
    })
    .returning({ id: table.id });
  if (writtenRows.length === rows.length) return [];

  const writtenIds = new Set(writtenRows.map((row) => row.id));
  const supersededIds = rows.map((row) => row.id).filter((id) => !writtenIds.has(id));
  const storedRows = await tx
    .select(columns)
    .from(table)
    .where(and(eq(table.userId, userId), inArray(table.id, supersededIds)));
  return storedRows as SyncedRow[];
}

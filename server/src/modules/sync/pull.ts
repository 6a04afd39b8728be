import type { SyncedRow } from '@evenkeel/domain/fields';
import {
  getSyncBatchSize,
  SYNC_TABLE_NAMES,
  type PullResponse,
  type SyncStatus,
  type SyncTableName,
} from '@evenkeel/domain/sync';
import { and, eq, gt, sql } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database';
import { getSyncedColumns, SYNC_TABLES } from './tables';

export async function getLatestCursors(
  db: Database,
  userId: string,
): Promise<SyncStatus['cursors']> {
  const cursorColumns = SYNC_TABLE_NAMES.map((tableName) => {
    const { table } = SYNC_TABLES[tableName];
    return sql`(select max(revision)::text from ${table} where user_id = ${userId}) as ${sql.identifier(tableName)}`;
  });
  const { rows } = await db.execute<SyncStatus['cursors']>(
    sql`select ${sql.join(cursorColumns, sql`, `)}`,
  );
  return getFirstRow(rows);
}

export async function pullRows(
  db: Database,
  userId: string,
  tableName: SyncTableName,
  since: string | null,
): Promise<PullResponse> {
  const { table } = SYNC_TABLES[tableName];
  const batchSize = getSyncBatchSize(tableName);
  const results = await db
    .select({ row: getSyncedColumns(tableName), cursor: sql<string>`${table.revision}::text` })
    .from(table)
    .where(and(eq(table.userId, userId), gt(table.revision, Number(since ?? 0))))
    .orderBy(table.revision)
    .limit(batchSize + 1);
  const batch = results.slice(0, batchSize);
  return {
    rows: batch.map(({ row }) => row as SyncedRow),
    cursor: batch.at(-1)?.cursor ?? since,
    hasMore: results.length > batchSize,
  };
}

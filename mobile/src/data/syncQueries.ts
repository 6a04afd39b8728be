import type { SyncedRow } from '@evenkeel/domain/fields';
import {
  getSyncBatchSize,
  PUSH_TABLE_NAMES,
  type PushResponse,
  type PushTableName,
  type SyncTableName,
} from '@evenkeel/domain/sync';
import { EPOCH, type Timestamp } from '@evenkeel/domain/time';
import { and, isNull, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from './database';
import { syncCursors } from './schema/device';
import { isPending } from './syncedColumns';
import { SYNCED_TABLES, upsertRows, type SyncedTable } from './syncedRows';

function unionPushTables(buildSelect: (table: SyncedTable, tableName: PushTableName) => SQL): SQL {
  return sql.join(
    PUSH_TABLE_NAMES.map((tableName) => buildSelect(SYNCED_TABLES[tableName], tableName)),
    sql` union all `,
  );
}

export async function listTablesToPush(db: QueryExecutor): Promise<PushTableName[]> {
  const rows = await db.values<[PushTableName]>(
    unionPushTables(
      (table, tableName) => sql`select ${tableName} where exists
      (select 1 from ${table} where ${isPending(table)} and rejectionReason is null)`,
    ),
  );
  return rows.flat();
}

export async function listRowsToPush(
  db: QueryExecutor,
  tableName: PushTableName,
): Promise<SyncedRow[]> {
  const table = SYNCED_TABLES[tableName];
  const rows = await db
    .select()
    .from(table)
    .where(and(isPending(table), isNull(table.rejectionReason)))
    .limit(getSyncBatchSize(tableName));
  return rows.map(({ isPending, rejectionReason, ...row }) => row as SyncedRow);
}

export interface UnsyncedCounts {
  totalCount: number;
  rejectedCount: number;
}

/** Presets carry the epoch as `updatedAt`, and are not counted as the user's entries. */
export async function countUnsyncedRows(db: QueryExecutor): Promise<UnsyncedCounts> {
  const pendingRows = unionPushTables(
    (table) =>
      sql`select rejectionReason from ${table} where ${isPending(table)} and updatedAt > ${EPOCH}`,
  );
  const [[totalCount, rejectedCount] = [0, 0]] = await db.values<[number, number]>(
    sql`select count(*), count(rejectionReason) from (${pendingRows})`,
  );
  return { totalCount, rejectedCount };
}

/** Stores rows that the server sent, and drops the tombstones among them. */
export async function applyServerRows(
  db: QueryExecutor,
  tableName: SyncTableName,
  rows: SyncedRow[],
): Promise<void> {
  await upsertRows(db, tableName, rows, 'server');
  await dropSyncedTombstones(db, tableName, rows);
}

async function dropSyncedTombstones(
  db: QueryExecutor,
  tableName: SyncTableName,
  rows: SyncedRow[],
): Promise<void> {
  const ids = rows.filter((row) => row.deleted).map((row) => row.id);
  if (ids.length === 0) return;
  await db.run(sql`delete from ${SYNCED_TABLES[tableName]}
    where deleted and not isPending and id in (select value from json_each(${JSON.stringify(ids)}))`);
}

/** Matches on `updatedAt` too, so a row that was edited during the push stays pending. */
export async function applyPushResponse(
  db: QueryExecutor,
  tableName: PushTableName,
  pushedRows: SyncedRow[],
  response: PushResponse,
): Promise<void> {
  const table = SYNCED_TABLES[tableName];
  const reasonsById = new Map(response.rejectedRows.map(({ id, reason }) => [id, reason]));
  const outcomes = pushedRows.map(({ id, updatedAt }) => ({
    id,
    updatedAt,
    reason: reasonsById.get(id),
  }));
  await db.run(sql`update ${table}
    set rejectionReason = value ->> 'reason', isPending = (value ->> 'reason') is not null
    from json_each(${JSON.stringify(outcomes)})
    where ${table.id} = value ->> 'id' and ${table.updatedAt} = value ->> 'updatedAt'`);
  await applyServerRows(db, tableName, response.supersededRows);
  await dropSyncedTombstones(db, tableName, pushedRows);
}

export async function getSyncCursors(
  db: QueryExecutor,
): Promise<Map<SyncTableName, string | null>> {
  const rows = await db.select().from(syncCursors);
  return new Map(rows.map(({ tableName, cursor }) => [tableName, cursor]));
}

export async function saveSyncCursor(
  db: QueryExecutor,
  tableName: SyncTableName,
  cursor: string | null,
): Promise<void> {
  await db
    .insert(syncCursors)
    .values({ tableName, cursor })
    .onConflictDoUpdate({ target: syncCursors.tableName, set: { cursor } });
}

export interface RejectedRow {
  tableName: PushTableName;
  id: string;
  updatedAt: Timestamp;
  reason: string;
}

export async function listRejectedRows(db: QueryExecutor): Promise<RejectedRow[]> {
  const rows = await db.values<[PushTableName, string, Timestamp, string]>(
    unionPushTables(
      (table, tableName) => sql`select ${tableName}, id, updatedAt, rejectionReason from ${table}
      where ${isPending(table)} and rejectionReason is not null`,
    ),
  );
  return rows.map(([tableName, id, updatedAt, reason]) => ({ tableName, id, updatedAt, reason }));
}

/** Makes the next push send the rejected rows again. */
export async function clearRejections(db: QueryExecutor): Promise<void> {
  for (const tableName of PUSH_TABLE_NAMES) {
    const table = SYNCED_TABLES[tableName];
    await db.update(table).set({ rejectionReason: null }).where(isPending(table));
  }
}

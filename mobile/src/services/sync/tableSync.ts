import type { SyncedRow } from '@evenkeel/domain/fields';
import {
  SYNC_TABLE_NAMES,
  type PullResponse,
  type PushResponse,
  type PushTableName,
  type SyncStatus,
} from '@evenkeel/domain/sync';
import { mergeSleepSessions } from '../../data/repositories/sleepRecordings';
import {
  applyPushResponse,
  applyServerRows,
  getSyncCursors,
  listRowsToPush,
  listTablesToPush,
  saveSyncCursor,
} from '../../data/syncQueries';
import { ApiError } from '../errors';
import type { ServiceContext } from '../serviceContext';

// A full batch can take far longer than other requests on a slow connection.
const BATCH_TIMEOUT_MS = 60_000;
const PERMANENT_REFUSAL_STATUSES = [400, 403, 413];

/** A permanently refused batch becomes rejected rows, so that it cannot block the other tables. */
async function sendBatch(
  { api }: ServiceContext,
  table: PushTableName,
  rows: SyncedRow[],
): Promise<PushResponse> {
  try {
    return await api.sendRequest<PushResponse>(
      'POST',
      '/sync/push',
      { table, rows },
      BATCH_TIMEOUT_MS,
    );
  } catch (error) {
    if (!(error instanceof ApiError && PERMANENT_REFUSAL_STATUSES.includes(error.status))) {
      throw error;
    }
    return { rejectedRows: rows.map(({ id }) => ({ id, reason: error.code })), supersededRows: [] };
  }
}

export async function pushPendingRows(context: ServiceContext): Promise<void> {
  const { database } = context;
  for (const tableName of await database.read(listTablesToPush)) {
    for (;;) {
      const rows = await database.read((db) => listRowsToPush(db, tableName));
      if (rows.length === 0) break;
      const response = await sendBatch(context, tableName, rows);
      await database.write(({ db }) => applyPushResponse(db, tableName, rows, response));
    }
  }
}

export async function pullChangedRows(
  { api, database }: ServiceContext,
  serverCursors: SyncStatus['cursors'],
  onBatchStored: (rowCount: number) => void,
): Promise<void> {
  const localCursors = await database.read(getSyncCursors);
  for (const table of SYNC_TABLE_NAMES) {
    let since = localCursors.get(table) ?? null;
    let hasMore = since !== serverCursors[table];
    while (hasMore) {
      const response = await api.sendRequest<PullResponse>(
        'POST',
        '/sync/pull',
        { table, since },
        BATCH_TIMEOUT_MS,
      );
      await database.write(async (transaction) => {
        await applyServerRows(transaction.db, table, response.rows);
        await saveSyncCursor(transaction.db, table, response.cursor);
        if (table === 'sleepSessions' && !response.hasMore) await mergeSleepSessions(transaction);
      });
      onBatchStored(response.rows.length);
      since = response.cursor;
      hasMore = response.hasMore;
    }
  }
}

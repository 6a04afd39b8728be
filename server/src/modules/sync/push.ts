import { validatePushedRows, type PushResponse, type PushTableName } from '@evenkeel/domain/sync';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/errors';
import { replanUserDoses } from '../doses/planning';
import { eraseDeletedMemoAudio } from '../memos/files';
import { runUserTransaction, type UserTransaction } from './revisions';
import { SYNC_TABLES } from './tables';
import { upsertLatestRows } from './upsert';

async function assertRowCount(
  { tx, userId }: UserTransaction,
  tableName: PushTableName,
): Promise<void> {
  const { table, maxRowCount } = SYNC_TABLES[tableName];
  if (!maxRowCount) return;
  const rowCount = await tx.$count(table, and(eq(table.userId, userId), eq(table.deleted, false)));
  if (rowCount > maxRowCount) {
    throw new HttpError(
      400,
      'too_many_rows',
      `An account can have at most ${maxRowCount} ${tableName}`,
    );
  }
}

export async function pushRows(
  context: ServerContext,
  userId: string,
  tableName: PushTableName,
  rows: unknown[],
): Promise<PushResponse> {
  const { validRows, rejectedRows } = validatePushedRows(tableName, rows);
  const supersededRows = await runUserTransaction(context, userId, async (transaction) => {
    const storedRows = await upsertLatestRows(transaction, tableName, validRows);
    await assertRowCount(transaction, tableName);
    if (tableName === 'medications' || tableName === 'medicationSchedules') {
      await replanUserDoses(transaction);
    }
    return storedRows;
  });
  if (tableName === 'memos') await eraseDeletedMemoAudio(context, userId);
  return { rejectedRows, supersededRows };
}

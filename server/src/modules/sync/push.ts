import { validatePushedRows, type PushResponse, type PushTableName } from '@evenkeel/domain/sync';
import type { ServerContext } from '../../context';
import { replanUserDoses } from '../doses/planning';
import { eraseDeletedMemoAudio } from '../memos/files';
import { runUserTransaction } from './revisions';
import { upsertLatestRows } from './upsert';

export async function pushRows(
  context: ServerContext,
  userId: string,
  tableName: PushTableName,
  rows: unknown[],
): Promise<PushResponse> {
  const { validRows, rejectedRows } = validatePushedRows(tableName, rows);
  const supersededRows = await runUserTransaction(context, userId, async (transaction) => {
    const storedRows = await upsertLatestRows(transaction, tableName, validRows);
    if (tableName === 'medications' || tableName === 'medicationSchedules')
      await replanUserDoses(transaction);
    return storedRows;
  });
  if (tableName === 'memos') await eraseDeletedMemoAudio(context, userId);
  return { rejectedRows, supersededRows };
}

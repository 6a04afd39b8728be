import type { Memo } from '@evenkeel/domain/memos';
import type { Timestamp } from '@evenkeel/domain/time';
import { gt } from 'drizzle-orm';
import type { QueryExecutor } from '../database';
import { memos } from '../schema/diary';
import { listRows } from '../syncedRows';

export function listMemosWithReminders(db: QueryExecutor, after: Timestamp): Promise<Memo[]> {
  return listRows(db, 'memos', gt(memos.remindAt, after));
}

import type { Memo } from '@evenkeel/domain/memos';
import type { Timestamp } from '@evenkeel/domain/time';
import { and, desc, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { QueryExecutor, WriteTransaction } from '../database';
import { matchPage, type PageQuery } from '../paging';
import { memos, seizures } from '../schema/diary';
import { deleteRow, isNotDeleted, listRows, updateRows } from '../syncedRows';

export function listMemos(db: QueryExecutor, query: PageQuery): Promise<Memo[]> {
  const { createdAt, id } = memos;
  return db
    .select()
    .from(memos)
    .where(and(isNotDeleted(memos), matchPage(createdAt, id, query)))
    .orderBy(desc(createdAt), desc(id))
    .limit(query.limit);
}

export function listMemosWithReminders(db: QueryExecutor, after: Timestamp): Promise<Memo[]> {
  return listRows(db, 'memos', gt(memos.remindAt, after));
}

/** Whenever they were recorded, oldest first: a question stays open until the user unmarks it. */
export function listReportMemos(db: QueryExecutor): Promise<Memo[]> {
  return db
    .select()
    .from(memos)
    .where(and(isNotDeleted(memos), eq(memos.includeInReport, true)))
    .orderBy(memos.createdAt);
}

export async function listMemoIds(db: QueryExecutor, condition?: SQL): Promise<string[]> {
  const rows = await db
    .select({ id: memos.id })
    .from(memos)
    .where(and(isNotDeleted(memos), condition));
  return rows.map(({ id }) => id);
}

/** The memos whose row is on the server and whose audio is not. */
export function listMemoIdsWithoutAudio(db: QueryExecutor): Promise<string[]> {
  return listMemoIds(db, and(isNull(memos.remotePath), eq(memos.isPending, false)));
}

export async function deleteMemo(transaction: WriteTransaction, id: string): Promise<void> {
  await deleteRow(transaction, 'memos', id);
  await updateRows(transaction, 'seizures', eq(seizures.memoId, id), { memoId: null });
}

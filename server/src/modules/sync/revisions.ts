import type { Timestamp } from '@evenkeel/domain/time';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context';
import { getFirstRow, runTransaction, type Database } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { createUnauthorizedError } from '../auth/authentication';

/** A transaction that holds the row lock of the user `userId`. */
export interface UserTransaction {
  tx: Database;
  userId: string;
  now: Timestamp;
}

/**
 * Every write to a synced table runs in here. The lock makes one user's writes commit in revision
 * order, so a pull never moves its cursor past a row that is still uncommitted.
 */
export function runUserTransaction<Result>(
  { db, clock }: ServerContext,
  userId: string,
  callback: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async (tx) => {
    const [user] = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletedAt)))
      .for('no key update');
    if (!user) throw createUnauthorizedError();
    return callback({ tx, userId, now: clock.getNow() });
  });
}

/** Returns the first of `count` consecutive revisions. */
export async function reserveRevisions(
  { tx, userId }: UserTransaction,
  count: number,
): Promise<number> {
  const rows = await tx
    .update(users)
    .set({ revision: sql`${users.revision} + ${count}` })
    .where(eq(users.id, userId))
    .returning({ lastRevision: users.revision });
  return getFirstRow(rows).lastRevision - count + 1;
}

/** The columns to set on a row that the server itself writes, so that phones pull it. */
export async function createRowVersion(
  transaction: UserTransaction,
): Promise<{ revision: number; updatedAt: Timestamp }> {
  return { revision: await reserveRevisions(transaction, 1), updatedAt: transaction.now };
}

/** Matches a row by its primary key, given as values or as the columns of a joined table. */
export function matchRow(
  table: { userId: PgColumn; id: PgColumn },
  userId: string | PgColumn,
  id: string | PgColumn,
): SQL {
  return sql`(${eq(table.userId, userId)} and ${eq(table.id, id)})`;
}

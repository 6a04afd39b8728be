import type { Timestamp } from '@evenkeel/domain/time';
import { sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/database';
import { queueSms, type SmsDraft } from './outbox';

const BATCH_SIZE = 1000;

/**
 * Queues one text for each row of `query`. The rows are read through a cursor and each batch is
 * committed on its own, so memory stays flat and sending starts with the first batch.
 */
export async function queueSmsForRows<Row extends { userId: string }>(
  { db }: ServerContext,
  query: SQL,
  buildDraft: (row: Row) => SmsDraft,
  now: Timestamp,
): Promise<void> {
  await runTransaction(db, async (cursorTx) => {
    // The sort makes PostgreSQL finish the query before the first batch is inserted. Evaluated
    // lazily, a plan that was chosen for a small outbox rescans it as it grows.
    await cursorTx.execute(sql`declare draft_rows no scroll cursor for
      with result as materialized (${query}) select * from result order by "userId"`);
    for (;;) {
      const { rows } = await cursorTx.execute(sql.raw(`fetch ${BATCH_SIZE} from draft_rows`));
      if (rows.length === 0) return;
      await runTransaction(db, (tx) => queueSms(tx, (rows as Row[]).map(buildDraft), now));
    }
  });
}

import type { Ring } from '@evenkeel/domain/rings';
import { desc } from 'drizzle-orm';
import type { QueryExecutor, WriteTransaction } from '../database';
import { rings } from '../schema/sleep';
import { deleteRows, isNotDeleted, saveRow } from '../syncedRows';

/** If two phones have each paired a ring, the later pairing counts. */
export async function findPairedRing(db: QueryExecutor): Promise<Ring | null> {
  const [ring] = await db
    .select()
    .from(rings)
    .where(isNotDeleted(rings))
    .orderBy(desc(rings.pairedAt))
    .limit(1);
  return ring ?? null;
}

/** Stored nights stay. */
export function unpairRing(transaction: WriteTransaction): Promise<void> {
  return deleteRows(transaction, 'rings', undefined);
}

export async function replacePairedRing(
  transaction: WriteTransaction,
  serialNumber: string,
  battery: number,
): Promise<void> {
  await unpairRing(transaction);
  await saveRow(transaction, 'rings', {
    id: serialNumber,
    battery,
    pairedAt: transaction.now,
    lastSyncAt: null,
  });
}

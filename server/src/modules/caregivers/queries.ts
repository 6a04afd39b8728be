import { and, eq } from 'drizzle-orm';
import { getFirstRow } from '../../db/database';
import { caregivers } from '../../db/schema/help';
import { createNotFoundError } from '../../http/errors';
import { createRowVersion, matchRow, type UserTransaction } from '../sync/revisions';

export type CaregiverRow = typeof caregivers.$inferSelect;

export function listCaregivers({ tx, userId }: UserTransaction): Promise<CaregiverRow[]> {
  return tx
    .select()
    .from(caregivers)
    .where(and(eq(caregivers.userId, userId), eq(caregivers.deleted, false)));
}

export async function getCaregiver(
  transaction: UserTransaction,
  id: string,
): Promise<CaregiverRow> {
  const caregiver = (await listCaregivers(transaction)).find((row) => row.id === id);
  if (!caregiver) throw createNotFoundError('Caregiver');
  return caregiver;
}

export async function updateCaregiverRow(
  transaction: UserTransaction,
  id: string,
  changes: Partial<CaregiverRow>,
): Promise<CaregiverRow> {
  const version = await createRowVersion(transaction);
  return getFirstRow(
    await transaction.tx
      .update(caregivers)
      .set({ ...changes, ...version })
      .where(matchRow(caregivers, transaction.userId, id))
      .returning(),
  );
}

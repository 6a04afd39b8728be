import { and, desc, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { caregivers } from '../../db/schema/help';
import { getProfileRow, type ProfileRow } from '../profile/queries';
import { isOptedOut } from '../sms/optOuts';
import { runUserTransaction, type UserTransaction } from '../sync/revisions';
import { listCaregivers, updateCaregiverRow, type CaregiverRow } from './queries';

/** The accounts that list `phone` as a caregiver, latest invitation first. */
async function listOwnerIds(db: Database, phone: string, condition?: SQL): Promise<string[]> {
  const rows = await db
    .select({ userId: caregivers.userId })
    .from(caregivers)
    .where(and(eq(caregivers.phone, phone), condition))
    .orderBy(desc(caregivers.invitedAt));
  return rows.map((row) => row.userId);
}

/** Reads under the owner's lock, because the contact may have changed since `listOwnerIds`. */
async function findCaregiverByPhone(
  transaction: UserTransaction,
  phone: string,
): Promise<CaregiverRow | undefined> {
  return (await listCaregivers(transaction)).find((caregiver) => caregiver.phone === phone);
}

/** Brings every contact with `phone` in line with the number's opt-out. */
export async function refreshCaregiverStatuses(
  context: ServerContext,
  phone: string,
): Promise<void> {
  for (const userId of await listOwnerIds(context.db, phone)) {
    await runUserTransaction(context, userId, async (transaction) => {
      const caregiver = await findCaregiverByPhone(transaction, phone);
      if (!caregiver) return;
      const consentStatus = caregiver.confirmedAt ? 'confirmed' : 'pending';
      const status = (await isOptedOut(transaction.tx, phone)) ? 'opted_out' : consentStatus;
      if (status !== caregiver.status) {
        await updateCaregiverRow(transaction, caregiver.id, { status });
      }
    });
  }
}

/** Returns the profile of the owner whose invitation was confirmed, or null if none was pending. */
export async function confirmNewestInvitation(
  context: ServerContext,
  phone: string,
): Promise<ProfileRow | null> {
  const [userId] = await listOwnerIds(
    context.db,
    phone,
    and(eq(caregivers.status, 'pending'), isNotNull(caregivers.invitedAt)),
  );
  if (!userId) return null;
  return runUserTransaction(context, userId, async (transaction) => {
    const caregiver = await findCaregiverByPhone(transaction, phone);
    if (caregiver?.status !== 'pending') return null;
    await updateCaregiverRow(transaction, caregiver.id, {
      status: 'confirmed',
      confirmedAt: transaction.now,
    });
    return getProfileRow(transaction.tx, userId);
  });
}

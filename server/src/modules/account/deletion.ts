import { eq, isNotNull } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { profiles, sessions, users } from '../../db/schema/accounts';
import { caregivers, helpRecipients, helpRequests } from '../../db/schema/help';
import { getUserDirectory } from '../memos/files';
import { cancelPendingSms } from '../sms/outbox';
import type { UserTransaction } from '../sync/revisions';

/** Ends sessions, texts and location links at once. `eraseDeletedAccounts` removes the rest. */
export async function deleteAccount({ tx, userId, now }: UserTransaction): Promise<void> {
  await cancelPendingSms(tx, userId);
  for (const table of [sessions, profiles, caregivers, helpRecipients, helpRequests]) {
    await tx.delete(table).where(eq(table.userId, userId));
  }
  await tx.update(users).set({ email: null, deletedAt: now }).where(eq(users.id, userId));
}

export async function eraseDeletedAccounts({ db, fileStorage }: ServerContext): Promise<void> {
  for (const { id } of await db
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletedAt))) {
    // Files first: the user's row is what brings the next run back here after a failure.
    await fileStorage.removePath(getUserDirectory(id));
    await db.delete(users).where(eq(users.id, id));
  }
}

import { HELP_LIFETIME_MS } from '@evenkeel/domain/helpRequests';
import { addMilliseconds, DAY_MS, type Timestamp } from '@evenkeel/domain/time';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { helpRecipients, helpRequests } from '../../db/schema/help';
import { hashSecret } from '../auth/secrets';
import { getProfileRow, type ProfileRow } from '../profile/queries';
import { runUserTransaction } from '../sync/revisions';
import { listOpenRecipients, NO_LOCATION, saveHelpRequest, type HelpRequestRow } from './queries';

export interface SharedRequest {
  owner: ProfileRow;
  request: HelpRequestRow;
}

export async function findSharedRequest(
  db: Database,
  token: string,
  now: Timestamp,
): Promise<SharedRequest | null> {
  const [match] = await listOpenRecipients(
    db,
    eq(helpRecipients.tokenHash, hashSecret(token)),
    now,
  );
  return match
    ? { request: match.request, owner: await getProfileRow(db, match.request.userId) }
    : null;
}

export async function eraseExpiredLocations(context: ServerContext, now: Timestamp): Promise<void> {
  const { db } = context;
  const requests = await db
    .select({ userId: helpRequests.userId, id: helpRequests.id })
    .from(helpRequests)
    .where(
      and(
        isNotNull(helpRequests.lat),
        lte(helpRequests.sentAt, addMilliseconds(now, -HELP_LIFETIME_MS)),
      ),
    );
  for (const { userId, id } of requests) {
    await runUserTransaction(context, userId, (transaction) =>
      saveHelpRequest(transaction, id, NO_LOCATION),
    );
  }
  // Kept a day longer than their links, for late delivery receipts.
  await db
    .delete(helpRecipients)
    .where(lte(helpRecipients.expiresAt, addMilliseconds(now, -DAY_MS)));
}

import { HELP_LIFETIME_MS, isHelpRequestOpen } from '@evenkeel/domain/helpRequests';
import { addMilliseconds, DAY_MS, type Timestamp } from '@evenkeel/domain/time';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { profiles } from '../../db/schema/accounts';
import { caregivers, helpRecipients, helpRequests } from '../../db/schema/help';
import { hashSecret } from '../auth/secrets';
import type { ProfileRow } from '../profile/queries';
import { matchRow, runUserTransaction } from '../sync/revisions';
import { NO_LOCATION, saveHelpRequest, type HelpRequestRow } from './queries';

export interface SharedRequest {
  owner: ProfileRow;
  request: HelpRequestRow;
}

/** A removed caregiver's phone is erased, so the comparison also ends that caregiver's link. */
export async function findSharedRequest(
  db: Database,
  token: string,
  now: Timestamp,
): Promise<SharedRequest | null> {
  const [row] = await db
    .select({ owner: profiles, request: helpRequests })
    .from(helpRecipients)
    .innerJoin(
      helpRequests,
      matchRow(helpRequests, helpRecipients.userId, helpRecipients.helpRequestId),
    )
    .innerJoin(caregivers, matchRow(caregivers, helpRecipients.userId, helpRecipients.caregiverId))
    .innerJoin(profiles, eq(profiles.userId, helpRecipients.userId))
    .where(
      and(
        eq(helpRecipients.tokenHash, hashSecret(token)),
        eq(caregivers.phone, helpRecipients.phone),
      ),
    );
  return row && isHelpRequestOpen(row.request, now) ? row : null;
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

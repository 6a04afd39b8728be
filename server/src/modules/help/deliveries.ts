import { isDeepStrictEqual } from 'node:util';
import type { HelpDelivery } from '@evenkeel/domain/helpRequests';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { helpRecipients, helpRequests } from '../../db/schema/help';
import { smsMessages } from '../../db/schema/sms';
import { matchRow, runUserTransaction, type UserTransaction } from '../sync/revisions';
import {
  getHelpRequest,
  listHelpTexts,
  saveHelpRequest,
  type HelpRequestRow,
  type HelpText,
} from './queries';

function toDeliveries({ caregiverId, status, answeredAt }: HelpText): HelpDelivery[] {
  if (status === 'cancelled' || status === 'capped') return [];
  return [{ caregiverId, status: status === 'pending' ? 'queued' : status, answeredAt }];
}

/** Copies the state of the request's texts into its synced `deliveries`. */
export async function refreshHelpRequest(
  transaction: UserTransaction,
  id: string,
): Promise<HelpRequestRow> {
  const request = await getHelpRequest(transaction, id);
  const texts = await listHelpTexts(transaction, id);
  const deliveries = texts.flatMap(toDeliveries);
  // The texts of an old request have been erased, and its deliveries are final.
  if (texts.length === 0 || isDeepStrictEqual(deliveries, request.deliveries)) return request;
  return saveHelpRequest(transaction, id, { deliveries });
}

/** Returns whether `phone` had been texted an open request that it had not answered yet. */
export async function answerOpenHelpRequests(
  context: ServerContext,
  phone: string,
): Promise<boolean> {
  const { db, clock } = context;
  const now = clock.getNow();
  const { userId, helpRequestId, tokenHash } = helpRecipients;
  const recipients = await db
    .select({ userId, helpRequestId, tokenHash })
    .from(helpRecipients)
    .innerJoin(helpRequests, matchRow(helpRequests, userId, helpRequestId))
    .innerJoin(smsMessages, eq(smsMessages.deduplicationKey, helpRecipients.messageKey))
    .where(
      and(
        eq(helpRecipients.phone, phone),
        gt(helpRecipients.expiresAt, now),
        isNull(helpRecipients.answeredAt),
        eq(helpRequests.cancelled, false),
        gt(smsMessages.attemptCount, 0),
      ),
    );

  for (const recipient of recipients) {
    await runUserTransaction(context, recipient.userId, async (transaction) => {
      await transaction.tx
        .update(helpRecipients)
        .set({ answeredAt: now })
        .where(eq(tokenHash, recipient.tokenHash));
      await refreshHelpRequest(transaction, recipient.helpRequestId);
    });
  }
  return recipients.length > 0;
}

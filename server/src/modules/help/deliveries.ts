import type { HelpDelivery } from '@evenkeel/domain/helpRequests';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { helpRecipients } from '../../db/schema/help';
import { runUserTransaction, type UserTransaction } from '../sync/revisions';
import {
  getHelpRequest,
  listHelpTexts,
  listOpenRecipients,
  saveHelpRequest,
  type HelpRequestRow,
  type HelpText,
  type UserScope,
} from './queries';

function toDeliveries({ caregiverId, status, answeredAt }: HelpText): HelpDelivery[] {
  if (status === 'cancelled' || status === 'capped') return [];
  return [{ caregiverId, status: status === 'pending' ? 'queued' : status, answeredAt }];
}

/** The request with the current state of its texts. */
export async function getHelpStatus(scope: UserScope, id: string): Promise<HelpRequestRow> {
  const request = await getHelpRequest(scope, id);
  const texts = await listHelpTexts(scope, id);
  // The texts of an old request have been erased, and its stored deliveries are final.
  return texts.length === 0 ? request : { ...request, deliveries: texts.flatMap(toDeliveries) };
}

/** Copies the state of the request's texts into its synced `deliveries`. */
export async function refreshHelpRequest(
  transaction: UserTransaction,
  id: string,
): Promise<HelpRequestRow> {
  const { deliveries } = await getHelpStatus(transaction, id);
  return saveHelpRequest(transaction, id, { deliveries });
}

/** Returns whether `phone` has been texted a request that is still open. */
export async function answerOpenHelpRequests(
  context: ServerContext,
  phone: string,
): Promise<boolean> {
  const now = context.clock.getNow();
  const openRecipients = await listOpenRecipients(context.db, eq(helpRecipients.phone, phone), now);
  for (const { recipient } of openRecipients) {
    if (recipient.answeredAt) continue;
    await runUserTransaction(context, recipient.userId, async (transaction) => {
      await transaction.tx
        .update(helpRecipients)
        .set({ answeredAt: now })
        .where(eq(helpRecipients.tokenHash, recipient.tokenHash));
      await refreshHelpRequest(transaction, recipient.helpRequestId);
    });
  }
  return openRecipients.length > 0;
}

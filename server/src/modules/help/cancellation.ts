import { getHelpExpiryTime } from '@evenkeel/domain/helpRequests';
import { buildAllClearText } from '@evenkeel/domain/smsTexts';
import { addMilliseconds, getEarlier, type Timestamp } from '@evenkeel/domain/time';
import { and, eq } from 'drizzle-orm';
import { SMS_SEND_TIMEOUT_MS } from '../../adapters/smsSender';
import { smsMessages } from '../../db/schema/sms';
import { listCaregivers } from '../caregivers/queries';
import { getProfileRow } from '../profile/queries';
import { cancelPendingSms, queueSms, type SmsDraft } from '../sms/outbox';
import type { UserTransaction } from '../sync/revisions';
import { refreshHelpRequest } from './deliveries';
import {
  findHelpRequest,
  getHelpRequest,
  listHelpTexts,
  listOpenHelpRequests,
  NO_LOCATION,
  saveHelpRequest,
  type HelpRequestRow,
  type HelpText,
} from './queries';

async function closeHelpRequest(
  transaction: UserTransaction,
  id: string,
  change: { cancelled: true } | { deleted: true },
): Promise<HelpRequestRow> {
  await cancelPendingSms(
    transaction.tx,
    transaction.userId,
    and(eq(smsMessages.kind, 'help'), eq(smsMessages.subject, id)),
  );
  await saveHelpRequest(transaction, id, { ...NO_LOCATION, ...change });
  return refreshHelpRequest(transaction, id);
}

async function queueAllClearTexts(
  transaction: UserTransaction,
  request: HelpRequestRow,
  attemptedTexts: HelpText[],
): Promise<void> {
  const { tx, userId, now } = transaction;
  const owner = await getProfileRow(tx, userId);
  const currentPhones = (await listCaregivers(transaction)).map((caregiver) => caregiver.phone);
  const drafts = attemptedTexts
    .filter(({ status, phone }) => status !== 'failed' && currentPhones.includes(phone))
    .map(({ phone, status }): SmsDraft => ({
      kind: 'all_clear',
      owner,
      recipient: phone,
      subject: request.id,
      body: buildAllClearText(owner, request.sentAt),
      // Waits out a send in flight, so that the all-clear cannot arrive first.
      availableAt: status === 'cancelled' ? addMilliseconds(now, SMS_SEND_TIMEOUT_MS) : now,
    }));
  await queueSms(tx, drafts, now);
}

/**
 * Before any text has left, this is an undo. Afterwards it means "I'm OK", which also ends earlier
 * requests, unless the user has asked for help again since.
 */
export async function cancelHelpRequest(
  transaction: UserTransaction,
  id: string,
  sentAt: Timestamp = transaction.now,
): Promise<HelpRequestRow> {
  const { now } = transaction;
  // Stored as cancelled, so that a cancel which overtakes its request still holds.
  if (!(await findHelpRequest(transaction, id))) {
    return saveHelpRequest(transaction, id, { cancelled: true, sentAt: getEarlier(sentAt, now) });
  }

  const request = await closeHelpRequest(transaction, id, { cancelled: true });
  const attemptedTexts = (await listHelpTexts(transaction, id)).filter(
    ({ attemptCount }) => attemptCount > 0,
  );
  const openRequests = await listOpenHelpRequests(transaction);
  const isOutdated =
    now >= getHelpExpiryTime(request.sentAt) ||
    openRequests.some((other) => other.sentAt > request.sentAt);
  if (attemptedTexts.length === 0 || isOutdated) return request;

  for (const earlierRequest of openRequests) {
    await closeHelpRequest(transaction, earlierRequest.id, { cancelled: true });
  }
  await queueAllClearTexts(transaction, request, attemptedTexts);
  return request;
}

export async function deleteHelpRequest(
  transaction: UserTransaction,
  id: string,
): Promise<HelpRequestRow> {
  await getHelpRequest(transaction, id);
  return closeHelpRequest(transaction, id, { deleted: true });
}

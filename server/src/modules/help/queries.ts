import type { Timestamp } from '@evenkeel/domain/time';
import { and, eq } from 'drizzle-orm';
import { getFirstRow } from '../../db/database';
import { helpRecipients, helpRequests } from '../../db/schema/help';
import { smsMessages, type SmsStatus } from '../../db/schema/sms';
import { createNotFoundError } from '../../http/errors';
import { createRowVersion, matchRow, type UserTransaction } from '../sync/revisions';

export type HelpRequestRow = typeof helpRequests.$inferSelect;

export const NO_LOCATION = { lat: null, lng: null, accuracyM: null, locatedAt: null };

export async function findHelpRequest(
  { tx, userId }: UserTransaction,
  id: string,
): Promise<HelpRequestRow | undefined> {
  const [request] = await tx
    .select()
    .from(helpRequests)
    .where(matchRow(helpRequests, userId, id));
  return request;
}

export async function getHelpRequest(
  transaction: UserTransaction,
  id: string,
): Promise<HelpRequestRow> {
  const request = await findHelpRequest(transaction, id);
  if (!request) throw createNotFoundError('Help request');
  return request;
}

/** Inserts the request, sent now unless `fields` says otherwise, or updates those fields. */
export async function saveHelpRequest(
  transaction: UserTransaction,
  id: string,
  fields: Partial<HelpRequestRow>,
): Promise<HelpRequestRow> {
  const { tx, userId, now } = transaction;
  const changes = { ...fields, ...(await createRowVersion(transaction)) };
  return getFirstRow(
    await tx
      .insert(helpRequests)
      .values({ userId, id, sentAt: now, ...changes })
      .onConflictDoUpdate({ target: [helpRequests.userId, helpRequests.id], set: changes })
      .returning(),
  );
}

export interface HelpText {
  caregiverId: string;
  phone: string;
  answeredAt: Timestamp | null;
  status: SmsStatus;
  attemptCount: number;
}

export function listHelpTexts(
  { tx, userId }: UserTransaction,
  helpRequestId: string,
): Promise<HelpText[]> {
  const { caregiverId, phone, answeredAt } = helpRecipients;
  return tx
    .select({
      caregiverId,
      phone,
      answeredAt,
      status: smsMessages.status,
      attemptCount: smsMessages.attemptCount,
    })
    .from(helpRecipients)
    .innerJoin(smsMessages, eq(smsMessages.deduplicationKey, helpRecipients.messageKey))
    .where(and(eq(helpRecipients.userId, userId), eq(helpRecipients.helpRequestId, helpRequestId)))
    .orderBy(caregiverId);
}

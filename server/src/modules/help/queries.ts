import { HELP_LIFETIME_MS, isHelpRequestOpen } from '@evenkeel/domain/helpRequests';
import { addMilliseconds, type Timestamp } from '@evenkeel/domain/time';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database';
import { caregivers, helpRecipients, helpRequests } from '../../db/schema/help';
import { smsMessages, type SmsStatus } from '../../db/schema/sms';
import { createNotFoundError } from '../../http/errors';
import { createRowVersion, matchRow, type UserTransaction } from '../sync/revisions';

export type HelpRequestRow = typeof helpRequests.$inferSelect;

/** What a read needs. It takes no lock. */
export type UserScope = Pick<UserTransaction, 'tx' | 'userId'>;

export const NO_LOCATION = { lat: null, lng: null, accuracyM: null, locatedAt: null };

export async function findHelpRequest(
  { tx, userId }: UserScope,
  id: string,
): Promise<HelpRequestRow | undefined> {
  const [request] = await tx
    .select()
    .from(helpRequests)
    .where(matchRow(helpRequests, userId, id));
  return request;
}

export async function getHelpRequest(scope: UserScope, id: string): Promise<HelpRequestRow> {
  const request = await findHelpRequest(scope, id);
  if (!request) throw createNotFoundError('Help request');
  return request;
}

export async function listOpenHelpRequests({
  tx,
  userId,
  now,
}: UserTransaction): Promise<HelpRequestRow[]> {
  const requests = await tx
    .select()
    .from(helpRequests)
    .where(
      and(
        eq(helpRequests.userId, userId),
        gt(helpRequests.sentAt, addMilliseconds(now, -HELP_LIFETIME_MS)),
      ),
    );
  return requests.filter((request) => isHelpRequestOpen(request, now));
}

export interface OpenRecipient {
  recipient: typeof helpRecipients.$inferSelect;
  request: HelpRequestRow;
}

/**
 * The current caregivers that have been texted an open request. A removed caregiver's phone is
 * erased, so comparing the phones leaves that one out too.
 */
export async function listOpenRecipients(
  db: Database,
  condition: SQL,
  now: Timestamp,
): Promise<OpenRecipient[]> {
  const { userId, helpRequestId, caregiverId, messageKey, phone } = helpRecipients;
  const rows = await db
    .select({ recipient: helpRecipients, request: helpRequests })
    .from(helpRecipients)
    .innerJoin(helpRequests, matchRow(helpRequests, userId, helpRequestId))
    .innerJoin(caregivers, matchRow(caregivers, userId, caregiverId))
    .innerJoin(smsMessages, eq(smsMessages.deduplicationKey, messageKey))
    .where(and(condition, eq(caregivers.phone, phone), gt(smsMessages.attemptCount, 0)));
  return rows.filter(({ request }) => isHelpRequestOpen(request, now));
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
  { tx, userId }: UserScope,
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

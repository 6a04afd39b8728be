import { randomUUID } from 'node:crypto';
import { usPhoneNumberSchema } from '@evenkeel/domain/phoneNumbers';
import { parseSmsKeyword, type SmsKeyword } from '@evenkeel/domain/smsReplies';
import { buildConfirmationText, REPLY_TEXTS } from '@evenkeel/domain/smsTexts';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/database';
import { consumeRateLimit } from '../auth/rateLimits';
import { confirmNewestInvitation, refreshCaregiverStatuses } from '../caregivers/consent';
import { markDosesByReply } from '../doses/replies';
import { answerOpenHelpRequests } from '../help/deliveries';
import { addOptOut, removeOptOut } from './optOuts';
import { queueSms, type SmsDraft } from './outbox';

export type SmsReply = Pick<SmsDraft, 'kind' | 'owner' | 'body'>;

function buildConsentReply(body: string): SmsReply {
  return { kind: 'consent_reply', owner: null, body };
}

async function handleOptOut(context: ServerContext, phone: string): Promise<SmsReply | null> {
  const isNewOptOut = await addOptOut(context.db, phone, context.clock.getNow());
  await refreshCaregiverStatuses(context, phone);
  // US rules allow one confirmation of an opt-out.
  return isNewOptOut ? buildConsentReply(REPLY_TEXTS.optedOut) : null;
}

async function handleOptIn(context: ServerContext, phone: string): Promise<SmsReply | null> {
  const wasOptedOut = await removeOptOut(context.db, phone);
  await refreshCaregiverStatuses(context, phone);
  return wasOptedOut ? buildConsentReply(REPLY_TEXTS.optedIn) : null;
}

/** Carriers treat YES as START too. */
async function handleYes(context: ServerContext, phone: string): Promise<SmsReply | null> {
  const optInReply = await handleOptIn(context, phone);
  if (await answerOpenHelpRequests(context, phone)) return optInReply;
  const owner = await confirmNewestInvitation(context, phone);
  return owner ? { kind: 'reply', owner, body: buildConfirmationText(owner) } : optInReply;
}

async function handleKeyword(
  context: ServerContext,
  phone: string,
  keyword: SmsKeyword,
): Promise<SmsReply | null> {
  switch (keyword) {
    case 'stop':
      return handleOptOut(context, phone);
    case 'start':
      return handleOptIn(context, phone);
    case 'help':
      return buildConsentReply(REPLY_TEXTS.information);
    case 'yes':
      return handleYes(context, phone);
    case 'ok':
      await answerOpenHelpRequests(context, phone);
      return null;
    case 'taken':
      return markDosesByReply(context, phone, 'taken');
    case 'skip':
      return markDosesByReply(context, phone, 'skipped');
  }
}

export async function handleInboundSms(
  context: ServerContext,
  from: string,
  text: string,
): Promise<void> {
  const phone = usPhoneNumberSchema.safeParse(from).data;
  const keyword = parseSmsKeyword(text);
  if (!phone || !keyword) return;

  const reply = await handleKeyword(context, phone, keyword);
  const now = context.clock.getNow();
  // The limit ends a loop with another automatic responder.
  if (reply && (await consumeRateLimit(context.db, 'repliesPerNumber', phone, now))) {
    await runTransaction(context.db, (tx) =>
      queueSms(tx, [{ ...reply, recipient: phone, subject: randomUUID() }], now),
    );
  }
}

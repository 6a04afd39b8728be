import { isHelpRecipient } from '@evenkeel/domain/caregivers';
import {
  getHelpExpiryTime,
  HELP_UNDO_WINDOW_MS,
  isHelpRequestOpen,
  type HelpRequestInput,
  type Position,
} from '@evenkeel/domain/helpRequests';
import { buildHelpText } from '@evenkeel/domain/smsTexts';
import { addMilliseconds, getEarlier, SECOND_MS, type Timestamp } from '@evenkeel/domain/time';
import { helpRecipients } from '../../db/schema/help';
import { HttpError } from '../../http/errors';
import { generateToken, hashSecret } from '../auth/secrets';
import { listCaregivers } from '../caregivers/queries';
import { getProfileRow } from '../profile/queries';
import { buildDeduplicationKey, queueSms, type SmsDraft } from '../sms/outbox';
import type { UserTransaction } from '../sync/revisions';
import { refreshHelpRequest } from './deliveries';
import { findHelpRequest, getHelpRequest, saveHelpRequest, type HelpRequestRow } from './queries';

const LOCATION_TOKEN_BYTES = 16;

function toLocationFields(
  { lat, lng, accuracyM, ageSec }: Position,
  now: Timestamp,
): Partial<HelpRequestRow> {
  return { lat, lng, accuracyM, locatedAt: addMilliseconds(now, -ageSec * SECOND_MS) };
}

async function queueHelpTexts(
  transaction: UserTransaction,
  request: HelpRequestRow,
  publicUrl: string,
): Promise<void> {
  const { tx, userId, now } = transaction;
  const recipients = (await listCaregivers(transaction)).filter(isHelpRecipient);
  if (recipients.length === 0) {
    throw new HttpError(
      409,
      'no_confirmed_caregiver',
      'No confirmed caregiver receives help requests',
    );
  }
  const owner = await getProfileRow(tx, userId);
  const expiresAt = getHelpExpiryTime(request.sentAt);

  for (const { id: caregiverId, phone } of recipients) {
    const token = generateToken(LOCATION_TOKEN_BYTES);
    const draft: SmsDraft = {
      kind: 'help',
      owner,
      recipient: phone,
      subject: request.id,
      body: buildHelpText(
        owner,
        request.sentAt,
        request.locationShared ? `${publicUrl}/location/${token}` : null,
      ),
      availableAt: addMilliseconds(request.sentAt, HELP_UNDO_WINDOW_MS),
      expiresAt,
    };
    await queueSms(tx, [draft], now);
    await tx.insert(helpRecipients).values({
      userId,
      helpRequestId: request.id,
      caregiverId,
      phone,
      messageKey: buildDeduplicationKey(draft),
      tokenHash: hashSecret(token),
      expiresAt,
    });
  }
}

/** Idempotent: a known id returns the stored request and texts nobody. */
export async function createHelpRequest(
  transaction: UserTransaction,
  input: HelpRequestInput,
  publicUrl: string,
): Promise<HelpRequestRow> {
  const { id, lat, lng } = input;
  const { now } = transaction;
  const storedRequest = await findHelpRequest(transaction, id);
  if (storedRequest) return storedRequest;
  if (input.historyOnly) {
    return saveHelpRequest(transaction, id, {
      historyOnly: true,
      sentAt: getEarlier(input.sentAt ?? now, now),
    });
  }

  const location =
    lat !== null && lng !== null ? toLocationFields({ ...input, lat, lng }, now) : null;
  const request = await saveHelpRequest(transaction, id, {
    ...location,
    locationShared: input.locationShared || location !== null,
  });
  await queueHelpTexts(transaction, request, publicUrl);
  return refreshHelpRequest(transaction, id);
}

export async function saveHelpLocation(
  transaction: UserTransaction,
  id: string,
  position: Position,
): Promise<HelpRequestRow> {
  const request = await getHelpRequest(transaction, id);
  if (!isHelpRequestOpen(request, transaction.now)) return request;
  return saveHelpRequest(transaction, id, toLocationFields(position, transaction.now));
}

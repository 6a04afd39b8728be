import { randomUUID } from 'node:crypto';
import { MAX_CAREGIVER_COUNT, type CaregiverInput } from '@evenkeel/domain/caregivers';
import { buildInvitationText } from '@evenkeel/domain/smsTexts';
import { eq } from 'drizzle-orm';
import { caregivers } from '../../db/schema/help';
import { smsMessages } from '../../db/schema/sms';
import { HttpError } from '../../http/errors';
import { enforceRateLimit } from '../auth/rateLimits';
import { getProfileRow } from '../profile/queries';
import { assertNotOptedOut, isOptedOut } from '../sms/optOuts';
import { assertNotCapped, cancelPendingSms, queueSms } from '../sms/outbox';
import { createRowVersion, type UserTransaction } from '../sync/revisions';
import { SYNC_TABLES } from '../sync/tables';
import { getCaregiver, listCaregivers, updateCaregiverRow, type CaregiverRow } from './queries';

async function sendInvitation(
  transaction: UserTransaction,
  id: string,
  phone: string,
): Promise<CaregiverRow> {
  const { tx, userId, now } = transaction;
  const owner = await getProfileRow(tx, userId);
  if (phone === owner.phone && !owner.phoneVerified) {
    throw new HttpError(409, 'own_number', "phone is the owner's number, which is not verified");
  }
  await enforceRateLimit(tx, 'invitationsPerNumber', phone, now);
  const queueResult = await queueSms(
    tx,
    [
      {
        kind: 'invitation',
        owner,
        recipient: phone,
        subject: randomUUID(),
        body: buildInvitationText(owner),
      },
    ],
    now,
  );
  assertNotCapped(queueResult);
  return updateCaregiverRow(transaction, id, {
    status: 'pending',
    invitedAt: now,
    confirmedAt: null,
  });
}

/** A number that is new to a contact must consent again, and is not texted if it has opted out. */
async function requestConsent(
  transaction: UserTransaction,
  id: string,
  phone: string,
): Promise<CaregiverRow> {
  const isDuplicate = (await listCaregivers(transaction)).some(
    (other) => other.id !== id && other.phone === phone,
  );
  if (isDuplicate) {
    throw new HttpError(409, 'duplicate_caregiver', 'Another caregiver has this phone');
  }
  if (await isOptedOut(transaction.tx, phone)) {
    return updateCaregiverRow(transaction, id, {
      status: 'opted_out',
      invitedAt: null,
      confirmedAt: null,
    });
  }
  return sendInvitation(transaction, id, phone);
}

export async function addCaregiver(
  transaction: UserTransaction,
  input: CaregiverInput,
): Promise<CaregiverRow> {
  const { tx, userId } = transaction;
  if ((await listCaregivers(transaction)).length >= MAX_CAREGIVER_COUNT) {
    throw new HttpError(
      409,
      'too_many_caregivers',
      `An account can have at most ${MAX_CAREGIVER_COUNT} caregivers`,
    );
  }
  const id = randomUUID();
  await tx
    .insert(caregivers)
    .values({ ...input, ...(await createRowVersion(transaction)), userId, id, status: 'pending' });
  return requestConsent(transaction, id, input.phone);
}

export async function editCaregiver(
  transaction: UserTransaction,
  id: string,
  input: CaregiverInput,
): Promise<CaregiverRow> {
  const { phone: previousPhone } = await getCaregiver(transaction, id);
  const caregiver = await updateCaregiverRow(transaction, id, input);
  if (input.phone === previousPhone) return caregiver;
  await cancelPendingSms(
    transaction.tx,
    transaction.userId,
    eq(smsMessages.recipient, previousPhone),
  );
  return requestConsent(transaction, id, input.phone);
}

export async function removeCaregiver(transaction: UserTransaction, id: string): Promise<void> {
  const { phone } = await getCaregiver(transaction, id);
  await cancelPendingSms(transaction.tx, transaction.userId, eq(smsMessages.recipient, phone));
  await updateCaregiverRow(transaction, id, {
    ...SYNC_TABLES.caregivers.erasedFields,
    deleted: true,
  });
}

export async function resendInvitation(
  transaction: UserTransaction,
  id: string,
): Promise<CaregiverRow> {
  const caregiver = await getCaregiver(transaction, id);
  if (caregiver.status === 'confirmed') return caregiver;
  await assertNotOptedOut(transaction.tx, caregiver.phone);
  return sendInvitation(transaction, id, caregiver.phone);
}

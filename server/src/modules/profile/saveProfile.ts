import type { ProfileInput } from '@evenkeel/domain/profile';
import { mergeTimeZoneHistories, recordTimeZone } from '@evenkeel/domain/timeZoneHistory';
import { and, eq } from 'drizzle-orm';
import { profiles } from '../../db/schema/accounts';
import { smsMessages } from '../../db/schema/sms';
import { replanUserDoses } from '../doses/planning';
import { cancelPendingSms } from '../sms/outbox';
import type { UserTransaction } from '../sync/revisions';
import { findProfileRow } from './queries';

export async function saveProfile(
  transaction: UserTransaction,
  input: ProfileInput,
): Promise<void> {
  const { tx, userId, now } = transaction;
  const storedProfile = await findProfileRow(tx, userId);
  const storedHistory = storedProfile?.timeZoneHistory ?? [];
  const timeZoneHistory = recordTimeZone(
    mergeTimeZoneHistories(storedHistory, input.timeZoneHistory),
    input.timeZone,
    now,
  );
  const isNewPhone = input.phone !== storedProfile?.phone;
  const fields = {
    ...input,
    timeZoneHistory,
    ...(isNewPhone && { phoneVerified: false, smsConsentAt: null }),
  };
  await tx
    .insert(profiles)
    .values({ ...fields, userId })
    .onConflictDoUpdate({ target: profiles.userId, set: fields });
  if (storedProfile && isNewPhone) {
    await cancelPendingSms(
      tx,
      userId,
      and(eq(smsMessages.recipient, storedProfile.phone), eq(smsMessages.urgent, false)),
    );
  }
  await replanUserDoses(transaction);
}

import { randomUUID } from 'node:crypto';
import { CODE_LIFETIME_MINUTES } from '@evenkeel/domain/auth';
import { buildPhoneCodeText } from '@evenkeel/domain/smsTexts';
import { addMilliseconds, MINUTE_MS } from '@evenkeel/domain/time';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { profiles } from '../../db/schema/accounts';
import { HttpError } from '../../http/errors';
import { enforceRateLimit } from '../auth/rateLimits';
import { issueVerificationCode, redeemVerificationCode } from '../auth/verificationCodes';
import { assertNotOptedOut } from '../sms/optOuts';
import { assertNotCapped, queueSms } from '../sms/outbox';
import { runUserTransaction } from '../sync/revisions';
import { getProfileRow, type ProfileRow } from './queries';

/** Includes the number, so a code cannot verify a number that it was not sent to. */
function getCodeSubject({ userId, phone }: ProfileRow): string {
  return `${userId}/${phone}`;
}

/** The app calls this only after the user agrees to texts, so it also records that consent. */
export async function sendPhoneCode(context: ServerContext, userId: string): Promise<void> {
  const queueResult = await runUserTransaction(context, userId, async ({ tx, now }) => {
    const owner = await getProfileRow(tx, userId);
    await assertNotOptedOut(tx, owner.phone);
    await enforceRateLimit(tx, 'phoneCodesPerNumber', owner.phone, now);
    const code = await issueVerificationCode(tx, getCodeSubject(owner), now);
    const result = await queueSms(
      tx,
      [
        {
          kind: 'phone_code',
          owner,
          recipient: owner.phone,
          subject: randomUUID(),
          body: buildPhoneCodeText(code),
          expiresAt: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
        },
      ],
      now,
    );
    await tx.update(profiles).set({ smsConsentAt: now }).where(eq(profiles.userId, userId));
    return result;
  });
  assertNotCapped(queueResult);
}

export async function verifyPhoneCode(
  { db, clock }: ServerContext,
  userId: string,
  code: string,
): Promise<void> {
  const owner = await getProfileRow(db, userId);
  // Not 401, which tells a signed-in client that its session has ended.
  if (!(await redeemVerificationCode(db, getCodeSubject(owner), code, clock.getNow()))) {
    throw new HttpError(400, 'invalid_code', 'Wrong or expired code');
  }
  await db
    .update(profiles)
    .set({ phoneVerified: true })
    .where(and(eq(profiles.userId, userId), eq(profiles.phone, owner.phone)));
}

import { randomInt } from 'node:crypto';
import { CODE_LIFETIME_MINUTES } from '@evenkeel/domain/auth';
import { addMilliseconds, MINUTE_MS, type Timestamp } from '@evenkeel/domain/time';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { verificationCodes } from '../../db/schema/accounts';
import { hashSecret } from './secrets';

const MAX_ATTEMPT_COUNT = 5;

/** Replaces any earlier code for `subject`. */
export async function issueVerificationCode(
  db: Database,
  subject: string,
  now: Timestamp,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fields = {
    codeHash: hashSecret(`${subject}/${code}`),
    attemptCount: 0,
    expiresAt: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await db
    .insert(verificationCodes)
    .values({ subjectHash: hashSecret(subject), ...fields })
    .onConflictDoUpdate({ target: verificationCodes.subjectHash, set: fields });
  return code;
}

/** Each step is one statement, so concurrent calls share the attempts and at most one succeeds. */
export async function redeemVerificationCode(
  db: Database,
  subject: string,
  code: string,
  now: Timestamp,
): Promise<boolean> {
  const isSubject = eq(verificationCodes.subjectHash, hashSecret(subject));
  const attempt = await db
    .update(verificationCodes)
    .set({ attemptCount: sql`${verificationCodes.attemptCount} + 1` })
    .where(
      and(
        isSubject,
        lt(verificationCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(verificationCodes.expiresAt, now),
      ),
    );
  if (attempt.rowCount === 0) return false;

  const redemption = await db
    .delete(verificationCodes)
    .where(and(isSubject, eq(verificationCodes.codeHash, hashSecret(`${subject}/${code}`))));
  return redemption.rowCount === 1;
}

export async function eraseExpiredCodes(db: Database, now: Timestamp): Promise<void> {
  await db.delete(verificationCodes).where(lte(verificationCodes.expiresAt, now));
}

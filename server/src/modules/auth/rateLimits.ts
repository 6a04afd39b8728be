import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from '@evenkeel/domain/time';
import { lte, sql } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database';
import { rateLimits } from '../../db/schema/accounts';
import { HttpError } from '../../http/errors';
import { hashSecret } from './secrets';

const RATE_LIMITS = {
  signInCodesPerAddress: { maxCount: 5, windowMs: 10 * MINUTE_MS },
  dailySignInCodesPerAddress: { maxCount: 20, windowMs: DAY_MS },
  signInCodesPerIp: { maxCount: 100, windowMs: HOUR_MS },
  phoneCodesPerNumber: { maxCount: 5, windowMs: HOUR_MS },
  invitationsPerNumber: { maxCount: 5, windowMs: DAY_MS },
  repliesPerNumber: { maxCount: 20, windowMs: DAY_MS },
  activationsPerUser: { maxCount: 10, windowMs: HOUR_MS },
};
type RateLimitName = keyof typeof RATE_LIMITS;

/**
 * Counts one request by `subject` and returns whether it is within the limit. The counters are in
 * PostgreSQL, so that all server processes share them.
 */
export async function consumeRateLimit(
  db: Database,
  limitName: RateLimitName,
  subject: string,
  now: Timestamp,
): Promise<boolean> {
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  const isExpired = lte(rateLimits.expiresAt, now);
  const rows = await db
    .insert(rateLimits)
    .values({
      keyHash: hashSecret(`${limitName}/${subject}`),
      requestCount: 1,
      expiresAt: addMilliseconds(now, windowMs),
    })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning({ requestCount: rateLimits.requestCount });
  return getFirstRow(rows).requestCount <= maxCount;
}

export async function enforceRateLimit(
  db: Database,
  limitName: RateLimitName,
  subject: string,
  now: Timestamp,
): Promise<void> {
  if (await consumeRateLimit(db, limitName, subject, now)) return;
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  throw new HttpError(
    429,
    'rate_limited',
    `Rate limit ${limitName} exceeded: ${maxCount} per ${windowMs / MINUTE_MS} minutes`,
  );
}

export async function eraseExpiredRateLimits(db: Database, now: Timestamp): Promise<void> {
  await db.delete(rateLimits).where(lte(rateLimits.expiresAt, now));
}

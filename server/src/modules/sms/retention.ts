import { addMilliseconds, DAY_MS, type Timestamp } from '@evenkeel/domain/time';
import { and, lt, lte, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { smsDailyCounts, smsMessages } from '../../db/schema/sms';

const BODY_RETENTION_MS = DAY_MS;
const MESSAGE_RETENTION_MS = 30 * DAY_MS;
// Long enough for the day to have ended in every time zone.
const COUNT_RETENTION_MS = 2 * DAY_MS;

export async function eraseOldSms(db: Database, now: Timestamp): Promise<void> {
  const { createdAt, body } = smsMessages;
  await db
    .update(smsMessages)
    .set({ body: '' })
    .where(and(lte(createdAt, addMilliseconds(now, -BODY_RETENTION_MS)), sql`${body} <> ''`));
  await db.delete(smsMessages).where(lte(createdAt, addMilliseconds(now, -MESSAGE_RETENTION_MS)));
  await db
    .delete(smsDailyCounts)
    .where(lt(smsDailyCounts.localDate, addMilliseconds(now, -COUNT_RETENTION_MS).slice(0, 10)));
}

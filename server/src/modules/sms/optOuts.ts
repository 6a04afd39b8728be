import type { Timestamp } from '@evenkeel/domain/time';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { smsOptOuts } from '../../db/schema/sms';
import { HttpError } from '../../http/errors';

export async function isOptedOut(db: Database, phone: string): Promise<boolean> {
  return (await db.$count(smsOptOuts, eq(smsOptOuts.phone, phone))) > 0;
}

export async function assertNotOptedOut(db: Database, phone: string): Promise<void> {
  if (await isOptedOut(db, phone)) {
    throw new HttpError(409, 'opted_out', 'The phone number has opted out of texts');
  }
}

/** Returns false if the number had already opted out. */
export async function addOptOut(db: Database, phone: string, now: Timestamp): Promise<boolean> {
  const { rowCount } = await db
    .insert(smsOptOuts)
    .values({ phone, optedOutAt: now })
    .onConflictDoNothing();
  return rowCount === 1;
}

/** Returns false if the number had not opted out. */
export async function removeOptOut(db: Database, phone: string): Promise<boolean> {
  const { rowCount } = await db.delete(smsOptOuts).where(eq(smsOptOuts.phone, phone));
  return rowCount === 1;
}

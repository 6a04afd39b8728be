import { normalizeSmsText } from '@evenkeel/domain/smsEncoding';
import { DAILY_SMS_CAP } from '@evenkeel/domain/smsTexts';
import { addMilliseconds, HOUR_MS, toLocalDate, type Timestamp } from '@evenkeel/domain/time';
import { and, eq, min, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { smsMessages, type SmsKind } from '../../db/schema/sms';
import { HttpError } from '../../http/errors';

export interface SmsDraft {
  kind: SmsKind;
  /** Whose daily cap the text counts against. Null when it belongs to no single account. */
  owner: { userId: string; timeZone: string } | null;
  recipient: string;
  subject: string;
  body: string;
  doseIds?: string[];
  /** Defaults to now. */
  availableAt?: Timestamp;
  /** When an unsent text is given up. Defaults to an hour from now. */
  expiresAt?: Timestamp;
}

export interface QueueResult {
  cappedCount: number;
}

/** These have their own dispatch loop, and are exempt from the daily cap. */
const URGENT_KINDS: SmsKind[] = ['help', 'all_clear'];

export function buildDeduplicationKey({ kind, owner, recipient, subject }: SmsDraft): string {
  return [kind, owner?.userId, recipient, subject].join('/');
}

/** Inserts the new messages, adds them to the daily counts, and returns those beyond the cap. */
function buildInsertStatement(drafts: SmsDraft[], now: Timestamp): SQL {
  const defaultExpiry = addMilliseconds(now, HOUR_MS);
  const records = drafts.map((draft) => ({
    user_id: draft.owner?.userId,
    local_date: draft.owner && toLocalDate(now, draft.owner.timeZone),
    kind: draft.kind,
    recipient: draft.recipient,
    subject: draft.subject,
    deduplication_key: buildDeduplicationKey(draft),
    body: normalizeSmsText(draft.body),
    dose_ids: draft.doseIds,
    urgent: URGENT_KINDS.includes(draft.kind),
    available_at: draft.availableAt ?? now,
    expires_at: draft.expiresAt ?? defaultExpiry,
  }));
  // Both inserts are ordered, so concurrent callers take their row locks in the same order.
  return sql`
    with drafts as (
      select * from jsonb_to_recordset(${JSON.stringify(records)}) as draft (
        user_id uuid, local_date date, kind text, recipient text, subject text,
        deduplication_key text, body text, dose_ids uuid[], urgent boolean,
        available_at timestamptz, expires_at timestamptz)
    ), inserted as (
      insert into sms_messages (user_id, kind, recipient, subject, deduplication_key, body,
        dose_ids, urgent, available_at, expires_at, created_at)
      select user_id, kind, recipient, subject, deduplication_key, body,
        dose_ids, urgent, available_at, expires_at, ${now}
      from drafts order by deduplication_key collate "C"
      on conflict (deduplication_key) do nothing
      returning id, deduplication_key
    ), counted as (
      select id, user_id, local_date,
        row_number() over (partition by user_id order by id desc) - 1 as later_count
      from inserted join drafts using (deduplication_key)
      where user_id is not null and not urgent
    ), totals as (
      insert into sms_daily_counts (user_id, local_date, message_count)
      select user_id, local_date, count(*) from counted group by 1, 2 order by 1
      on conflict (user_id, local_date)
      do update set message_count = sms_daily_counts.message_count + excluded.message_count
      returning user_id, message_count
    )
    select id, user_id, local_date::text from counted join totals using (user_id)
    where message_count - later_count > ${DAILY_SMS_CAP}`;
}

/**
 * Adds texts to the outbox. A draft that was queued before is ignored. `tx` must be a transaction,
 * so that no dispatcher sees a message before it is marked as capped.
 */
export async function queueSms(
  tx: Database,
  drafts: SmsDraft[],
  now: Timestamp,
): Promise<QueueResult> {
  if (drafts.length === 0) return { cappedCount: 0 };
  const { rows: cappedRows } = await tx.execute(buildInsertStatement(drafts, now));
  if (cappedRows.length > 0) {
    await tx.execute(sql`
      with capped as (
        select * from jsonb_to_recordset(${JSON.stringify(cappedRows)})
          as message (id bigint, user_id uuid, local_date date)
      ), marked as (
        update sms_messages set status = 'capped' where id in (select id from capped)
      )
      update profiles set sms_capped_date = capped.local_date
      from capped where profiles.user_id = capped.user_id`);
  }
  return { cappedCount: cappedRows.length };
}

export async function cancelPendingSms(
  db: Database,
  userId: string,
  condition?: SQL,
): Promise<void> {
  await db
    .update(smsMessages)
    .set({ status: 'cancelled' })
    .where(and(eq(smsMessages.userId, userId), eq(smsMessages.status, 'pending'), condition));
}

export async function findOldestUnsentTime(db: Database): Promise<Timestamp | null> {
  const [row] = await db
    .select({ createdAt: min(smsMessages.createdAt) })
    .from(smsMessages)
    .where(eq(smsMessages.status, 'pending'));
  return row?.createdAt ?? null;
}

/** For a text that the user has asked for and is waiting on. */
export function assertNotCapped({ cappedCount }: QueueResult): void {
  if (cappedCount > 0) {
    throw new HttpError(429, 'sms_cap_reached', `Daily cap of ${DAILY_SMS_CAP} texts reached`);
  }
}

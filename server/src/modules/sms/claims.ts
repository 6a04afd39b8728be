import { addMilliseconds, SECOND_MS, type Timestamp } from '@evenkeel/domain/time';
import { sql } from 'drizzle-orm';
import { SMS_SEND_TIMEOUT_MS, type SmsSendOptions } from '../../adapters/smsSender';
import type { Database } from '../../db/database';
import type { SmsStatus } from '../../db/schema/sms';

/** After this time, the claim of a process that died expires and another process sends the text. */
export const SMS_LEASE_MS = SMS_SEND_TIMEOUT_MS + 5 * SECOND_MS;

// What can have made a queued `message` wrong while it waited.
const IS_ACCOUNT_DELETED = sql`coalesce(
  (select deleted_at is not null from users where users.id = message.user_id), false)`;
// The answer to STOP or HELP is the one text that an opted-out number still gets.
const IS_OPTED_OUT = sql`(message.kind <> 'consent_reply'
  and exists (select from sms_opt_outs where phone = message.recipient))`;
const ARE_DOSES_MARKED = sql`(message.dose_ids is not null
  and cardinality(message.dose_ids) = (select count(*) from dose_events event
    where event.user_id = message.user_id and event.id = any(message.dose_ids)
      and event.status in ('taken', 'skipped') and not event.deleted))`;
const IS_ALL_CLEAR_SUPERSEDED = sql`(message.kind = 'all_clear'
  and exists (select from sms_messages later where later.user_id = message.user_id
    and later.kind = 'help' and later.id > message.id and later.attempt_count > 0))`;

export type ClaimedSms = {
  id: number;
  recipient: string;
  body: string;
  attemptCount: number;
  /** The text must no longer be sent. */
  isSuppressed: boolean;
};

export async function claimSmsBatch(
  db: Database,
  priority: SmsSendOptions['priority'],
  batchSize: number,
  now: Timestamp,
): Promise<ClaimedSms[]> {
  const { rows } = await db.execute<ClaimedSms>(sql`
    with claimed as (
      select id from sms_messages
      where status = 'pending' and urgent = ${priority === 'urgent'} and available_at <= ${now}
      order by available_at limit ${batchSize}
      for update skip locked
    )
    update sms_messages message
    set available_at = ${addMilliseconds(now, SMS_LEASE_MS)}, attempt_count = attempt_count + 1
    where id = any(array(select id from claimed))
    returning id::float8, recipient, body, attempt_count as "attemptCount",
      expires_at <= ${now} or ${IS_ACCOUNT_DELETED} or ${IS_OPTED_OUT}
        or ${ARE_DOSES_MARKED} or ${IS_ALL_CLEAR_SUPERSEDED} as "isSuppressed"`);
  return rows;
}

export interface SmsOutcome {
  id: number;
  status: SmsStatus;
  /** For a text that stays pending. */
  retryAt?: Timestamp;
}

export type HelpRequestKey = { userId: string; helpRequestId: string };

/** A status only moves forward. Returns the help requests that the texts belong to. */
export async function saveSmsOutcomes(
  db: Database,
  outcomes: SmsOutcome[],
): Promise<HelpRequestKey[]> {
  const { rows } = await db.execute<HelpRequestKey>(sql`
    with updated as (
      update sms_messages
      set status = greatest(sms_messages.status, outcome.status),
        available_at = coalesce(outcome."retryAt", available_at)
      from jsonb_to_recordset(${JSON.stringify(outcomes)})
        as outcome (id bigint, status sms_status, "retryAt" timestamptz)
      where sms_messages.id = outcome.id
      returning kind, user_id, subject
    )
    select user_id as "userId", subject as "helpRequestId"
    from updated join users on users.id = user_id
    where kind = 'help' and deleted_at is null`);
  return rows;
}

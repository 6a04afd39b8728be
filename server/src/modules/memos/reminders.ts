import { MEMO_REMINDER_TEXT } from '@evenkeel/domain/smsTexts';
import { addMilliseconds, HOUR_MS, type Timestamp } from '@evenkeel/domain/time';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { formatIsoTimestamp } from '../../db/columns';
import type { ProfileRow } from '../profile/queries';
import { queueSmsForRows } from '../sms/bulkQueue';

const MAX_REMINDER_DELAY_MS = HOUR_MS;

type ReminderRow = Pick<ProfileRow, 'userId' | 'phone' | 'timeZone'> & { remindAt: Timestamp };

/** Texts the follow-up reminders that the phone cannot show, because notifications are denied. */
export function queueMemoReminders(context: ServerContext, now: Timestamp): Promise<void> {
  const query = sql`
    select distinct user_id as "userId", phone, time_zone as "timeZone",
      ${formatIsoTimestamp(sql`remind_at`)} as "remindAt"
    from memos join profiles using (user_id)
    where remind_at > ${addMilliseconds(now, -MAX_REMINDER_DELAY_MS)} and remind_at <= ${now}
      and not deleted and notifications_denied and phone_verified`;
  return queueSmsForRows<ReminderRow>(
    context,
    query,
    (row) => ({
      kind: 'memo_reminder',
      owner: row,
      recipient: row.phone,
      subject: row.remindAt,
      body: MEMO_REMINDER_TEXT,
    }),
    now,
  );
}

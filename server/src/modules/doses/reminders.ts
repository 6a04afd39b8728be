import { getMissedDoseCutoff, MISSED_DOSE_DELAY_MS } from '@evenkeel/domain/doseEvents';
import {
  buildDoseCorrectionText,
  buildDoseReminderText,
  buildMissedDoseText,
  type DoseTime,
} from '@evenkeel/domain/smsTexts';
import { addMilliseconds, DAY_MS, HOUR_MS, type Timestamp } from '@evenkeel/domain/time';
import { sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { formatIsoTimestamp } from '../../db/columns';
import type { ProfileRow } from '../profile/queries';
import { queueSmsForRows } from '../sms/bulkQueue';

/** An alert that downtime has delayed by more than this is not sent. */
const MAX_ALERT_DELAY_MS = HOUR_MS;
/** A dose that is marked later than this after its alert is a correction of history, not news. */
const MAX_CORRECTION_DELAY_MS = DAY_MS;

type Owner = Pick<ProfileRow, 'userId' | 'displayName' | 'phone' | 'timeZone'>;
const OWNER_COLUMNS = sql`profiles.user_id as "userId", display_name as "displayName",
  profiles.phone, time_zone as "timeZone"`;

interface DoseTimeRow extends Owner, DoseTime {
  doseIds: string[];
}

/** One `DoseTimeRow` for each owner and time after `start`, up to `end`, with unmarked doses. */
function selectUnmarkedDoseTimes(
  start: Timestamp,
  end: Timestamp,
  condition: SQL = sql`true`,
): SQL {
  return sql`
    select ${OWNER_COLUMNS}, ${formatIsoTimestamp(sql`dose.scheduled_at`)} as "scheduledAt",
      array_agg(dose.id) as "doseIds",
      coalesce(array_agg(name order by name) filter (where show_medication_names), '{}')
        as "medicationNames"
    from planned_doses dose
    join profiles using (user_id)
    join medications on medications.user_id = dose.user_id and medications.id = medication_id
    where dose.scheduled_at > ${start} and dose.scheduled_at <= ${end} and ${condition}
      and not exists (select from dose_events event
        where event.user_id = dose.user_id and event.id = dose.id
          and event.status in ('taken', 'skipped') and not event.deleted)
    group by dose.scheduled_at, profiles.user_id`;
}

/** The outbox ignores a repeated draft too; this keeps later runs from building it again. */
function isNotQueued(kind: string, recipient: SQL): SQL {
  return sql`not exists (select from sms_messages queued
    where queued.user_id = "userId" and queued.kind = ${kind}
      and queued.recipient = ${recipient} and queued.subject = "scheduledAt")`;
}

/** Texts each owner once per dose time, for as long as the doses are due. */
export function queueDoseReminders(context: ServerContext, now: Timestamp): Promise<void> {
  const doseTimes = selectUnmarkedDoseTimes(
    getMissedDoseCutoff(now),
    now,
    sql`is_texted and phone_verified`,
  );
  const query = sql`select * from (${doseTimes}) dose_time where ${isNotQueued('dose_reminder', sql`phone`)}`;
  return queueSmsForRows<DoseTimeRow>(
    context,
    query,
    (row) => ({
      kind: 'dose_reminder',
      owner: row,
      recipient: row.phone,
      subject: row.scheduledAt,
      body: buildDoseReminderText(row, row),
      doseIds: row.doseIds,
      expiresAt: addMilliseconds(row.scheduledAt, MISSED_DOSE_DELAY_MS),
    }),
    now,
  );
}

export function queueMissedDoseAlerts(context: ServerContext, now: Timestamp): Promise<void> {
  const cutoff = getMissedDoseCutoff(now);
  const query = sql`
    select dose_time.*, caregivers.phone as recipient
    from (${selectUnmarkedDoseTimes(addMilliseconds(cutoff, -MAX_ALERT_DELAY_MS), cutoff)}) dose_time
    join caregivers on caregivers.user_id = "userId"
    where status = 'confirmed' and receives_missed_dose and not deleted
      and ${isNotQueued('missed_dose_alert', sql`caregivers.phone`)}`;
  return queueSmsForRows<DoseTimeRow & { recipient: string }>(
    context,
    query,
    (row) => ({
      kind: 'missed_dose_alert',
      owner: row,
      recipient: row.recipient,
      subject: row.scheduledAt,
      body: buildMissedDoseText(row, row),
      doseIds: row.doseIds,
    }),
    now,
  );
}

/** Follows each alert that was sent, once all of its doses are taken. */
export function queueDoseCorrections(context: ServerContext, now: Timestamp): Promise<void> {
  const query = sql`
    select * from (
      select ${OWNER_COLUMNS}, recipient, subject as "scheduledAt"
      from sms_messages alert
      join profiles using (user_id)
      join caregivers on caregivers.user_id = alert.user_id and caregivers.phone = recipient
      where kind = 'missed_dose_alert' and alert.status in ('queued', 'sent', 'delivered')
        and created_at > ${addMilliseconds(now, -MAX_CORRECTION_DELAY_MS)}
        and cardinality(dose_ids) = (select count(*) from dose_events event
          where event.user_id = alert.user_id and event.id = any(dose_ids)
            and event.status = 'taken' and not event.deleted)
    ) correction where ${isNotQueued('missed_dose_correction', sql`correction.recipient`)}`;
  return queueSmsForRows<Owner & { recipient: string; scheduledAt: Timestamp }>(
    context,
    query,
    (row) => ({
      kind: 'missed_dose_correction',
      owner: row,
      recipient: row.recipient,
      subject: row.scheduledAt,
      body: buildDoseCorrectionText(row, row.scheduledAt),
    }),
    now,
  );
}

import { addMilliseconds, DAY_MS, toLocalTime } from '@evenkeel/domain/time';
import { buildTimeZoneHistory, NEW_YORK } from './builders';

/** Inserts users who each have one verified number and one daily dose at `scheduledAt`. Their doses are not planned yet. */
export async function seedReminderSpike(server, userCount, scheduledAt, timeZone = NEW_YORK) {
  const slots = [{ id: '1', time: toLocalTime(scheduledAt, timeZone), unitsPerDose: 1 }];
  await server.queryRows(
    `with new_users as (
      insert into users (email, created_at)
      select 'spike' || number || '@example.com', $2 from generate_series(1, $1) number
      returning id
    ), new_profiles as (
      insert into profiles (user_id, display_name, phone, state_code, time_zone, time_zone_history,
        disclaimer_accepted_at, help_mode, reminder_channel, notifications_denied,
        show_medication_names, phone_verified)
      select id, 'Spike', '+1303' || (2000000 + row_number() over ()), 'NY', $3, $4,
        $2, 'hold', 'sms', false, false, true
      from new_users
    ), new_medications as (
      insert into medications (user_id, id, updated_at, revision, name, unit, form, start_date,
        sms_reminder, as_needed)
      select id, id, $2, 1, 'Lamotrigine', 'mg', 'pill', '2020-01-01', true, false from new_users
    ), new_schedules as (
      insert into medication_schedules (user_id, id, updated_at, revision, medication_id,
        effective_at, strength, weekdays, active, slots)
      select id, id, $2, 2, id, $2, 100, '[0,1,2,3,4,5,6]', true, $5 from new_users
    )
    insert into dose_plans select id, $6 from new_users`,
    [
      userCount,
      scheduledAt,
      timeZone,
      JSON.stringify(buildTimeZoneHistory(timeZone)),
      JSON.stringify(slots),
      addMilliseconds(scheduledAt, -2 * DAY_MS),
    ],
  );
  await server.queryRows('analyze');
}

import { buildDoseTimeline, getDoseId, planDoses } from '@evenkeel/domain/dosePlanning';
import { buildMedicationHistories } from '@evenkeel/domain/schedules';
import { buildMedication, buildSchedule, buildTimeZoneHistory, parseLocalTime } from './builders';

/** Pushes a medication with one schedule version. */
export async function addMedication(user, { times = ['08:00'], schedule = {}, ...fields } = {}) {
  const medication = buildMedication(fields);
  await user.pushRows('medications', [medication]);
  await user.pushRows('medicationSchedules', [buildSchedule(medication, { times, ...schedule })]);
  return medication;
}

/** The action on the medication's first slot, which is scheduled at the local `dateTime`. */
export function buildDoseEvent(medication, dateTime, overrides = {}) {
  const key = { medicationId: medication.id, localDate: dateTime.slice(0, 10), slotId: '1' };
  const scheduledAt = parseLocalTime(dateTime);
  return {
    ...key,
    id: getDoseId(key),
    scheduledAt,
    status: 'taken',
    actedAt: scheduledAt,
    doseAmount: 500,
    updatedAt: scheduledAt,
    ...overrides,
  };
}

/** Plans one medication from `versions`, which are overrides for `buildSchedule`. */
export function planVersions(
  versions,
  startDate,
  endDate = startDate,
  { timeZoneHistory = buildTimeZoneHistory(), ...fields } = {},
) {
  const medication = buildMedication(fields);
  const [history] = buildMedicationHistories(
    [medication],
    versions.map((version) => buildSchedule(medication, version)),
  );
  return planDoses(buildDoseTimeline(history, timeZoneHistory), { startDate, endDate });
}

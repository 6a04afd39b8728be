import { groupBy, sumBy } from './collections';
import type { DoseSlot, Medication, MedicationSchedule } from './medications';
import { addDays, compareTimestamps, getStartOfDay, type Timestamp } from './time';

/** A medication with every version of its schedule, in the order in which they take effect. */
export interface MedicationHistory extends Medication {
  schedules: [MedicationSchedule, ...MedicationSchedule[]];
}

/** The fields of a schedule version that decide its doses. */
export type Regimen = Pick<MedicationSchedule, 'strength' | 'weekdays' | 'active' | 'slots'>;

/** Omits a medication whose schedules have not been synced yet. */
export function buildMedicationHistories(
  medications: Medication[],
  schedules: MedicationSchedule[],
): MedicationHistory[] {
  // Ties are broken alike on every device, so that all of them plan the same doses.
  const sortedSchedules = [...schedules].sort(
    (first, second) =>
      compareTimestamps(first.effectiveAt, second.effectiveAt) ||
      compareTimestamps(first.updatedAt, second.updatedAt) ||
      (first.id < second.id ? -1 : 1),
  );
  const schedulesByMedication = groupBy(sortedSchedules, (schedule) => schedule.medicationId);
  return medications.flatMap((medication): MedicationHistory[] => {
    const [firstSchedule, ...laterSchedules] = schedulesByMedication.get(medication.id) ?? [];
    return firstSchedule ? [{ ...medication, schedules: [firstSchedule, ...laterSchedules] }] : [];
  });
}

/** Before the medication starts, this is its first version. */
export function getScheduleAt(
  { schedules }: MedicationHistory,
  time: Timestamp,
): MedicationSchedule {
  return schedules.findLast((schedule) => schedule.effectiveAt <= time) ?? schedules[0];
}

/** The planned dose changes. */
export function listFutureSchedules(
  medication: MedicationHistory,
  now: Timestamp,
): MedicationSchedule[] {
  return medication.schedules.slice(
    medication.schedules.indexOf(getScheduleAt(medication, now)) + 1,
  );
}

/** When the medication's end date was over, or null if it has none or is still running. */
export function findPastEndTime(
  { endDate }: Pick<Medication, 'endDate'>,
  now: Timestamp,
  timeZone: string,
): Timestamp | null {
  const endTime = endDate && getStartOfDay(addDays(endDate, 1), timeZone);
  return endTime && endTime <= now ? endTime : null;
}

export type MedicationState = 'active' | 'asNeeded' | 'stopped';

export function getMedicationState(
  medication: MedicationHistory,
  now: Timestamp,
  timeZone: string,
): MedicationState {
  if (!getScheduleAt(medication, now).active || findPastEndTime(medication, now, timeZone)) {
    return 'stopped';
  }
  return medication.asNeeded ? 'asNeeded' : 'active';
}

export function getDoseAmount(strength: number, { unitsPerDose }: DoseSlot): number {
  // Removes the binary error of products such as 0.1 × 3.
  return Number((strength * unitsPerDose).toPrecision(12));
}

export function getDailyTotal({ strength, slots }: Pick<Regimen, 'strength' | 'slots'>): number {
  return sumBy(slots, (slot) => getDoseAmount(strength, slot));
}

import { deriveId } from './ids';
import { getDoseAmount, getScheduleAt, type MedicationHistory } from './schedules';
import {
  addDays,
  getEarlier,
  getLater,
  getWeekday,
  resolveLocalTime,
  toLocalDate,
  type DateRange,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from './time';
import { getTimeZoneAt, type TimeZoneChange } from './timeZoneHistory';

const PLANNED_DAY_COUNT = 7;

/** Identifies a scheduled dose. A slot keeps its id when its time moves, and so does its dose. */
export interface DoseKey {
  medicationId: string;
  localDate: LocalDate;
  slotId: string;
}

export interface PlannedDose extends DoseKey {
  scheduledAt: Timestamp;
  doseAmount: number;
}

/** A span of time in which neither the schedule nor the time zone changes. */
interface Segment {
  effectiveAt: Timestamp;
  timeZone: string;
  weekdays: number[];
  slots: { id: string; time: LocalTime; doseAmount: number }[];
}

/** Everything that decides one medication's doses. */
export interface DoseTimeline {
  medicationId: string;
  startDate: LocalDate;
  endDate: LocalDate | null;
  segments: Segment[];
}

export function getDoseId({ medicationId, localDate, slotId }: DoseKey): string {
  return deriveId(medicationId, localDate, slotId);
}

export function getPlanEndDate(now: Timestamp, timeZone: string): LocalDate {
  return addDays(toLocalDate(now, timeZone), PLANNED_DAY_COUNT - 1);
}

/** The earliest local date, in any zone, whose doses a change at `time` can affect. */
function getFirstAffectedDate(time: Timestamp): LocalDate {
  return addDays(time.slice(0, 10), -1);
}

export function buildDoseTimeline(
  medication: MedicationHistory,
  timeZoneHistory: TimeZoneChange[],
): DoseTimeline {
  const enteredAt = medication.schedules[0].effectiveAt;
  const changeTimes = new Set(
    [...medication.schedules, ...timeZoneHistory].map(({ effectiveAt }) => effectiveAt),
  );
  const segments = [...changeTimes]
    .filter((time) => time >= enteredAt)
    .sort()
    .map((effectiveAt): Segment => {
      const { active, weekdays, slots, strength } = getScheduleAt(medication, effectiveAt);
      return {
        effectiveAt,
        timeZone: getTimeZoneAt(timeZoneHistory, effectiveAt),
        weekdays: active && !medication.asNeeded ? weekdays : [],
        slots: slots.map((slot) => ({
          id: slot.id,
          time: slot.time,
          doseAmount: getDoseAmount(strength, slot),
        })),
      };
    });
  return {
    medicationId: medication.id,
    startDate: getLater(medication.startDate, getFirstAffectedDate(enteredAt)),
    endDate: medication.endDate,
    segments,
  };
}

/** Returns what becomes of one day's `doses` when `segment` takes effect. */
function applySegment(
  doses: PlannedDose[],
  segment: Segment,
  medicationId: string,
  localDate: LocalDate,
): PlannedDose[] {
  // A dose whose time has passed never changes.
  const pastDoses = doses.filter((dose) => dose.scheduledAt < segment.effectiveAt);
  if (!segment.weekdays.includes(getWeekday(localDate))) return pastDoses;
  const isPast = (slotId: string): boolean => pastDoses.some((dose) => dose.slotId === slotId);
  const nextDoses = [...pastDoses];

  for (const { id: slotId, time, doseAmount } of segment.slots) {
    if (isPast(slotId)) continue;
    const previousDose = doses.find((dose) => dose.slotId === slotId);
    const newTime = resolveLocalTime(localDate, time, segment.timeZone);
    // A dose cannot move into the past, so it keeps its old time that day.
    const scheduledAt = newTime >= segment.effectiveAt ? newTime : previousDose?.scheduledAt;
    if (!scheduledAt) continue;
    // Another slot may have taken over that old time, and the dose must not be doubled.
    const isTimeTaken =
      scheduledAt !== newTime &&
      segment.slots.some(
        (other) =>
          !isPast(other.id) &&
          resolveLocalTime(localDate, other.time, segment.timeZone) === scheduledAt,
      );
    if (!isTimeTaken) nextDoses.push({ medicationId, localDate, slotId, scheduledAt, doseAmount });
  }
  return nextDoses;
}

/** Pure in its inputs and independent of now, so phones and the server plan the same doses. */
export function planDoses(
  { medicationId, startDate, endDate, segments }: DoseTimeline,
  range: DateRange,
): PlannedDose[] {
  const lastDate = getEarlier(range.endDate, endDate ?? range.endDate);
  const plannedDoses: PlannedDose[] = [];
  for (let date = getLater(range.startDate, startDate); date <= lastDate; date = addDays(date, 1)) {
    // In every zone, a local day lies within the UTC days before and after it.
    const windowStart = addDays(date, -1);
    const windowEnd = addDays(date, 2);
    const firstIndex = Math.max(
      0,
      segments.findLastIndex(({ effectiveAt }) => effectiveAt < windowStart),
    );
    let doses: PlannedDose[] = [];
    for (const segment of segments.slice(firstIndex)) {
      if (segment.effectiveAt >= windowEnd) break;
      doses = applySegment(doses, segment, medicationId, date);
    }
    plannedDoses.push(...doses);
  }
  return plannedDoses;
}

/** The first date whose doses can differ between two timelines, or null if they are equal. */
export function findFirstChangedDate(previous: DoseTimeline, next: DoseTimeline): LocalDate | null {
  if (previous.startDate !== next.startDate || previous.endDate !== next.endDate) {
    return getEarlier(previous.startDate, next.startDate);
  }
  const findChangeTime = (segments: Segment[], otherSegments: Segment[]): Timestamp | undefined =>
    segments.find(
      (segment, index) => JSON.stringify(segment) !== JSON.stringify(otherSegments[index]),
    )?.effectiveAt;
  // Sorting moves undefined to the end.
  const [changeTime] = [
    findChangeTime(previous.segments, next.segments),
    findChangeTime(next.segments, previous.segments),
  ].sort();
  return changeTime ? getFirstAffectedDate(changeTime) : null;
}

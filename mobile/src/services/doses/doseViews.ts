import { sumDoseCounts, type DoseCounts } from '@evenkeel/domain/adherence';
import { getMissedDoseCutoff, type Dose } from '@evenkeel/domain/doseEvents';
import {
  addDays,
  addMilliseconds,
  getEarlier,
  getTrailingDateRange,
  toLocalDate,
  toTimeRange,
  type LocalDate,
  type Timestamp,
} from '@evenkeel/domain/time';
import type { QueryExecutor } from '../../data/database';
import { countDoses } from '../../data/repositories/doseCounts';
import { listDoses } from '../../data/repositories/doses';

const ADHERENCE_DAY_COUNTS = [7, 30, 90];

/** Today's doses, and last night's for as long as they are due. */
export function loadChecklist(
  db: QueryExecutor,
  now: Timestamp,
  timeZone: string,
): Promise<Dose[]> {
  const today = toLocalDate(now, timeZone);
  const { start, end } = toTimeRange({ startDate: today, endDate: today }, timeZone);
  return listDoses(
    db,
    { start: getEarlier(start, addMilliseconds(getMissedDoseCutoff(now), 1)), end },
    now,
  );
}

/** A dose stays on the date that it was planned for, also after a change of time zone. */
export async function loadDayDoses(
  db: QueryExecutor,
  date: LocalDate,
  now: Timestamp,
  timeZone: string,
): Promise<Dose[]> {
  const doses = await listDoses(
    db,
    toTimeRange({ startDate: addDays(date, -1), endDate: addDays(date, 1) }, timeZone),
    now,
  );
  return doses.filter(
    (dose) => (dose.localDate ?? toLocalDate(dose.scheduledAt, timeZone)) === date,
  );
}

export interface AdherenceWindow {
  dayCount: number;
  counts: DoseCounts;
}

export async function loadAdherence(
  db: QueryExecutor,
  medicationId: string | null,
  now: Timestamp,
  timeZone: string,
): Promise<AdherenceWindow[]> {
  const today = toLocalDate(now, timeZone);
  const range = getTrailingDateRange(today, Math.max(...ADHERENCE_DAY_COUNTS));
  const countsByDate = [
    ...(await countDoses(db, { range, now, medicationId, groupColumn: 'localDate' })),
  ];
  return ADHERENCE_DAY_COUNTS.map((dayCount) => {
    const { startDate } = getTrailingDateRange(today, dayCount);
    return {
      dayCount,
      counts: sumDoseCounts(
        countsByDate.filter(([date]) => date >= startDate).map(([, counts]) => counts),
      ),
    };
  });
}

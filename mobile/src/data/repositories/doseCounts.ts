import type { DoseCounts } from '@evenkeel/domain/adherence';
import { getMissedDoseCutoff } from '@evenkeel/domain/doseEvents';
import { addDays, getEarlier, type DateRange, type Timestamp } from '@evenkeel/domain/time';
import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database';
import { IS_MARKED_EVENT, IS_UNMARKED_PLANNED_DOSE } from './doses';

interface DoseCountQuery {
  range: DateRange;
  now: Timestamp;
  groupColumn: 'localDate' | 'medicationId';
  medicationId?: string | null;
}

/** Counts the finished scheduled doses of the local dates in `range`, by `groupColumn`. */
export async function countDoses(
  db: QueryExecutor,
  { range, now, groupColumn, medicationId }: DoseCountQuery,
): Promise<Map<string, DoseCounts>> {
  const { startDate, endDate } = range;
  // The wider bounds on scheduledAt hold in every zone, and let SQLite use its index.
  const earliestTime = addDays(startDate, -1);
  const latestTime = addDays(endDate, 2);
  const isSelected = sql`localDate between ${startDate} and ${endDate}
    ${medicationId ? sql`and medicationId = ${medicationId}` : undefined}`;
  const rows = await db.values<[string, number, number, number]>(sql`
    select ${sql.identifier(groupColumn)},
      sum(status = 'taken'), sum(status = 'skipped'), sum(status = 'missed')
    from (
      select localDate, medicationId, status from doseEvents
      where scheduledAt between ${earliestTime} and ${latestTime}
        and ${isSelected} and ${IS_MARKED_EVENT}
      union all
      select localDate, medicationId, 'missed' from plannedDoses
      where scheduledAt between ${earliestTime} and ${getEarlier(latestTime, getMissedDoseCutoff(now))}
        and ${isSelected} and ${IS_UNMARKED_PLANNED_DOSE}
    ) group by 1`);
  return new Map(rows.map(([key, taken, skipped, missed]) => [key, { taken, skipped, missed }]));
}

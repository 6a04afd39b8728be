import type { SleepSummary } from '@evenkeel/domain/sleepSessions';
import { getSleepDate } from '@evenkeel/domain/sleepText';
import { addDays, toTimeRange, type LocalDate } from '@evenkeel/domain/time';
import { and, desc } from 'drizzle-orm';
import type { QueryExecutor } from '../database';
import { createPageQuery, matchPage, type PageQuery } from '../paging';
import { sleepSessions } from '../schema/sleep';
import { isNotDeleted } from '../syncedRows';

/** Never reads the samples. */
export function listSleepSummaries(db: QueryExecutor, query: PageQuery): Promise<SleepSummary[]> {
  const { id, ringId, start, end, validSec, avgSpo2, minSpo2, avgHr, dipCount, score } =
    sleepSessions;
  return db
    .select({ id, ringId, start, end, validSec, avgSpo2, minSpo2, avgHr, dipCount, score })
    .from(sleepSessions)
    .where(and(isNotDeleted(sleepSessions), matchPage(start, id, query)))
    .orderBy(desc(start), desc(id))
    .limit(query.limit);
}

/** The longest session that belongs to yesterday's date. */
export async function findLastNight(
  db: QueryExecutor,
  today: LocalDate,
  timeZone: string,
): Promise<SleepSummary | null> {
  const yesterday = addDays(today, -1);
  const sessions = await listSleepSummaries(
    db,
    createPageQuery(toTimeRange({ startDate: yesterday, endDate: today }, timeZone)),
  );
  const [longestSession] = sessions
    .filter(({ start }) => getSleepDate(start, timeZone) === yesterday)
    .sort((first, second) => second.validSec - first.validSec);
  return longestSession ?? null;
}

import { groupBy, sumBy } from '@evenkeel/domain/collections';
import type { SideEffectSummary } from '@evenkeel/domain/periodSummary';
import { sortByCount, type LabeledCount } from '@evenkeel/domain/seizureStatistics';
import type { TimeRange, Timestamp } from '@evenkeel/domain/time';
import { and, eq, min, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database';
import { matchTimeRange } from '../paging';
import { seizures, seizureTypes } from '../schema/diary';
import { isNotDeleted } from '../syncedRows';
import { SEIZURE_TYPE_LABEL } from './seizures';

export function countSeizuresByType(db: QueryExecutor, range: TimeRange): Promise<LabeledCount[]> {
  return db
    .select({ label: SEIZURE_TYPE_LABEL, count: sql<number>`sum(${seizures.seizureCount})` })
    .from(seizures)
    .leftJoin(seizureTypes, eq(seizureTypes.id, seizures.typeId))
    .where(and(isNotDeleted(seizures), matchTimeRange(seizures.startedAt, range)))
    .groupBy(SEIZURE_TYPE_LABEL);
}

/** Most frequent first. */
export async function summarizeSideEffects(
  db: QueryExecutor,
  weeks: TimeRange[],
): Promise<SideEffectSummary[]> {
  // CROSS JOIN fixes the join order, so each week is one range scan of the time index.
  const rows = await db.values<
    [label: string, weekIndex: number, count: number, maxSeverity: number]
  >(sql`
    select label, week.key, count(*), max(severity)
    from json_each(${JSON.stringify(weeks)}) week
    cross join effectEntries on at >= week.value ->> 'start' and at < week.value ->> 'end'
    cross join effectNames on effectNames.id = effectNameId
    where kind = 'side_effect' and not effectEntries.deleted
    group by 1, 2`);
  return sortByCount(
    [...groupBy(rows, ([label]) => label)].map(([label, labelRows]) => {
      const weeklyCounts = weeks.map(() => 0);
      for (const [, weekIndex, count] of labelRows) weeklyCounts[weekIndex] = count;
      return {
        label,
        weeklyCounts,
        count: sumBy(weeklyCounts, (count) => count),
        maxSeverity: Math.max(...labelRows.map((row) => row[3])),
      };
    }),
  );
}

export async function findFirstSeizureTime(db: QueryExecutor): Promise<Timestamp | null> {
  const [row] = await db
    .select({ time: min(seizures.startedAt) })
    .from(seizures)
    .where(isNotDeleted(seizures));
  return row?.time ?? null;
}

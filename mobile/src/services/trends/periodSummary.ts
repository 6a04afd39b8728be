import { sumDoseCounts } from '@evenkeel/domain/adherence';
import { groupBy } from '@evenkeel/domain/collections';
import { listMedicationChanges } from '@evenkeel/domain/medicationChanges';
import { getPreviousRange, getWeekIndex, listWeeks } from '@evenkeel/domain/periods';
import { buildChangeMarkers, type PeriodSummary } from '@evenkeel/domain/periodSummary';
import { getStatisticsInputRange, summarizeSeizures } from '@evenkeel/domain/seizureStatistics';
import { toTimeRange, type DateRange, type Timestamp } from '@evenkeel/domain/time';
import type { QueryExecutor } from '../../data/database';
import { createPageQuery } from '../../data/paging';
import { countDoses } from '../../data/repositories/doseCounts';
import { listMedications } from '../../data/repositories/medications';
import { listSeizures } from '../../data/repositories/seizures';
import { countSeizuresByType, summarizeSideEffects } from '../../data/repositories/statistics';

export async function loadPeriodSummary(
  db: QueryExecutor,
  range: DateRange,
  now: Timestamp,
  timeZone: string,
): Promise<PeriodSummary> {
  const weeks = listWeeks(range);
  const seizures = await listSeizures(
    db,
    createPageQuery(toTimeRange(getStatisticsInputRange(range), timeZone)),
  );
  const previousTypeCounts = await countSeizuresByType(
    db,
    toTimeRange(getPreviousRange(range), timeZone),
  );
  const sideEffects = await summarizeSideEffects(
    db,
    weeks.map((week) => toTimeRange(week, timeZone)),
  );
  const doseCountsByDate = await countDoses(db, { range, now, groupColumn: 'localDate' });
  const daysByWeek = groupBy([...doseCountsByDate], ([date]) => getWeekIndex(range, date));
  const changes = (await listMedications(db))
    .filter(({ asNeeded }) => !asNeeded)
    .flatMap((medication) => listMedicationChanges(medication, now, timeZone));
  return {
    range,
    weeks,
    sideEffects,
    seizures: summarizeSeizures({ seizures, previousTypeCounts, range, timeZone }),
    weeklyDoseCounts: weeks.map((_week, index) =>
      sumDoseCounts((daysByWeek.get(index) ?? []).map(([, counts]) => counts)),
    ),
    changeMarkers: buildChangeMarkers(changes, range, timeZone),
  };
}

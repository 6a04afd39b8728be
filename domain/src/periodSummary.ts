import { getAdherencePercent, type DoseCounts } from './adherence';
import { averageBy, groupBy } from './collections';
import { formatCount, formatMonthDay, formatRate } from './format';
import { formatMedicationChange, type MedicationChange } from './medicationChanges';
import { getWeekIndex } from './periods';
import type { LabeledCount, SeizureStatistics } from './seizureStatistics';
import { compareTimestamps, toLocalDate, toTimeRange, type DateRange } from './time';

export interface SideEffectSummary extends LabeledCount {
  maxSeverity: number;
  weeklyCounts: number[];
}

/** The medication changes of one week, drawn on the weekly chart as one numbered line. */
export interface ChangeMarker {
  number: number;
  weekIndex: number;
  text: string;
}

/** The figures of Trends and of the report. Weekly arrays have one value for each of `weeks`. */
export interface PeriodSummary {
  range: DateRange;
  weeks: DateRange[];
  seizures: SeizureStatistics;
  sideEffects: SideEffectSummary[];
  weeklyDoseCounts: DoseCounts[];
  changeMarkers: ChangeMarker[];
}

export function buildChangeMarkers(
  changes: MedicationChange[],
  range: DateRange,
  timeZone: string,
): ChangeMarker[] {
  const { start, end } = toTimeRange(range, timeZone);
  const changesInRange = changes
    .filter(({ at }) => at >= start && at < end)
    .sort((first, second) => compareTimestamps(first.at, second.at));
  const formatChange = (change: MedicationChange): string =>
    `${formatMonthDay(toLocalDate(change.at, timeZone))}, ${change.medicationName}: ${formatMedicationChange(change)}.`;
  return [
    ...groupBy(changesInRange, ({ at }) => getWeekIndex(range, toLocalDate(at, timeZone))),
  ].map(([weekIndex, weekChanges], index) => ({
    number: index + 1,
    weekIndex,
    text: weekChanges.map(formatChange).join(' '),
  }));
}

/** States both rates side by side, and claims no cause. */
export function describeAdherenceAndSeizures({
  weeklyDoseCounts,
  seizures,
}: PeriodSummary): string {
  const weeks = weeklyDoseCounts
    .map((counts, index) => ({
      percent: getAdherencePercent(counts),
      seizureCount: seizures.weeklyCounts[index] ?? 0,
    }))
    .filter(({ percent }) => percent !== null);
  const weeksByDescription = groupBy(weeks, ({ percent }) =>
    percent === 100 ? 'every dose taken' : 'a skipped or missed dose',
  );
  return [...weeksByDescription]
    .map(([description, group]) => {
      const average = averageBy(group, ({ seizureCount }) => seizureCount);
      return `In ${formatCount(group.length, 'week')} with ${description}, seizures averaged ${formatRate(average)} a week.`;
    })
    .join(' ');
}

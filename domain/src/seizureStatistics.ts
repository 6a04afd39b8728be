import { groupBy, sumBy } from './collections';
import { countDays, getWeekIndex, listWeeks } from './periods';
import { PROLONGED_SEIZURE_SEC, type LabeledSeizure } from './seizures';
import { getSeverityLabel, SEVERITIES } from './severity';
import {
  addDays,
  toLocalDate,
  toLocalTime,
  toTimeRange,
  type DateRange,
  type LocalDate,
} from './time';

const MOVING_AVERAGE_WEEK_COUNT = 4;
const DAY_QUARTER_LABELS = ['12 AM to 6 AM', '6 AM to 12 PM', '12 PM to 6 PM', '6 PM to 12 AM'];

export interface LabeledCount {
  label: string;
  count: number;
}

export interface SeizureTypeSummary extends LabeledCount {
  previousCount: number;
  ratePer28Days: number;
  lastDate: LocalDate | null;
  medianDurationSec: number | null;
  longestDurationSec: number | null;
}

export interface SeizureStatistics {
  count: number;
  previousCount: number;
  prolongedCount: number;
  fromSleepCount: number;
  /** One value for each of `listWeeks(range)`. */
  weeklyCounts: number[];
  movingAverages: number[];
  types: SeizureTypeSummary[];
  severities: LabeledCount[];
  timesOfDay: LabeledCount[];
  triggers: LabeledCount[];
}

export function sortByCount<Item extends LabeledCount>(items: Item[]): Item[] {
  return items.sort(
    (first, second) => second.count - first.count || first.label.localeCompare(second.label),
  );
}

/** "35% fewer", "10% more", "No change", "New" or "No seizures in either period" */
export function formatFrequencyChange(count: number, previousCount: number): string {
  if (previousCount === 0) return count === 0 ? 'No seizures in either period' : 'New';
  if (count === previousCount) return 'No change';
  const percent = Math.max(1, Math.round((100 * Math.abs(count - previousCount)) / previousCount));
  if (count > previousCount) return `${percent}% more`;
  return `${count === 0 ? 100 : Math.min(99, percent)}% fewer`;
}

/** The dates whose seizures `summarizeSeizures` needs: the range and the weeks that its first average reads. */
export function getStatisticsInputRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate: addDays(startDate, -7 * MOVING_AVERAGE_WEEK_COUNT), endDate };
}

function countSeizures(seizures: LabeledSeizure[] = []): number {
  return sumBy(seizures, (seizure) => seizure.seizureCount);
}

function summarizeDurations(
  seizures: LabeledSeizure[],
): Pick<SeizureTypeSummary, 'medianDurationSec' | 'longestDurationSec'> {
  const durations = Float64Array.from(
    seizures.flatMap(({ durationSec, seizureCount }) =>
      durationSec === null ? [] : Array<number>(seizureCount).fill(durationSec),
    ),
  ).sort();
  const lowerMiddle = durations[Math.floor((durations.length - 1) / 2)];
  const upperMiddle = durations[Math.floor(durations.length / 2)];
  return {
    medianDurationSec:
      lowerMiddle === undefined || upperMiddle === undefined
        ? null
        : Math.round((lowerMiddle + upperMiddle) / 2),
    longestDurationSec: durations[durations.length - 1] ?? null,
  };
}

interface StatisticsInput {
  /** The seizures of `getStatisticsInputRange(range)`, newest first. */
  seizures: LabeledSeizure[];
  /** The previous period's count of each type. */
  previousTypeCounts: LabeledCount[];
  range: DateRange;
  timeZone: string;
}

function summarizeTypes(
  seizuresInRange: LabeledSeizure[],
  { previousTypeCounts, range, timeZone }: StatisticsInput,
): SeizureTypeSummary[] {
  const seizuresByType = groupBy(seizuresInRange, (seizure) => seizure.typeLabel);
  const labels = new Set([
    ...seizuresByType.keys(),
    ...previousTypeCounts.map(({ label }) => label),
  ]);
  return sortByCount(
    [...labels].map((label) => {
      const seizures = seizuresByType.get(label) ?? [];
      const count = countSeizures(seizures);
      return {
        label,
        count,
        previousCount: previousTypeCounts.find((type) => type.label === label)?.count ?? 0,
        ratePer28Days: (28 * count) / countDays(range),
        lastDate: seizures[0] ? toLocalDate(seizures[0].startedAt, timeZone) : null,
        ...summarizeDurations(seizures),
      };
    }),
  );
}

function countTriggers(seizures: LabeledSeizure[]): LabeledCount[] {
  const countsByKey = new Map<string, LabeledCount>();
  for (const { triggers, seizureCount } of seizures) {
    for (const trigger of triggers) {
      const { label, count } = countsByKey.get(trigger.toLowerCase()) ?? {
        label: trigger,
        count: 0,
      };
      countsByKey.set(trigger.toLowerCase(), { label, count: count + seizureCount });
    }
  }
  return sortByCount([...countsByKey.values()]);
}

export function summarizeSeizures(input: StatisticsInput): SeizureStatistics {
  const { range, timeZone } = input;
  const { start } = toTimeRange(range, timeZone);
  const isInRange = (seizure: LabeledSeizure): boolean => seizure.startedAt >= start;
  const seizures = input.seizures.filter(isInRange);
  const seizuresByWeek = groupBy(input.seizures, ({ startedAt }) =>
    getWeekIndex(range, toLocalDate(startedAt, timeZone)),
  );
  const seizuresBySeverity = groupBy(seizures, ({ severity }) => severity);
  const seizuresByDayQuarter = groupBy(seizures, ({ startedAt }) =>
    Math.floor(Number(toLocalTime(startedAt, timeZone).slice(0, 2)) / 6),
  );
  const weeks = listWeeks(range);

  function getMovingAverage(weekIndex: number): number {
    let total = 0;
    for (let offset = 0; offset < MOVING_AVERAGE_WEEK_COUNT; offset++) {
      total += countSeizures(seizuresByWeek.get(weekIndex - offset));
    }
    return total / MOVING_AVERAGE_WEEK_COUNT;
  }

  return {
    count: countSeizures(seizures),
    previousCount: sumBy(input.previousTypeCounts, ({ count }) => count),
    prolongedCount: countSeizures(
      seizures.filter(({ durationSec }) => (durationSec ?? 0) >= PROLONGED_SEIZURE_SEC),
    ),
    fromSleepCount: countSeizures(seizures.filter(({ fromSleep }) => fromSleep)),
    weeklyCounts: weeks.map((_week, index) =>
      countSeizures(seizuresByWeek.get(index)?.filter(isInRange)),
    ),
    movingAverages: weeks.map((_week, index) => getMovingAverage(index)),
    types: summarizeTypes(seizures, input),
    severities: SEVERITIES.map((severity) => ({
      label: getSeverityLabel(severity),
      count: countSeizures(seizuresBySeverity.get(severity)),
    })),
    timesOfDay: DAY_QUARTER_LABELS.map((label, index) => ({
      label,
      count: countSeizures(seizuresByDayQuarter.get(index)),
    })),
    triggers: countTriggers(seizures),
  };
}

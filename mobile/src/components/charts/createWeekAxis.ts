import { getLabelIndexes } from '@evenkeel/domain/chartScales';
import { formatMonthDay } from '@evenkeel/domain/format';
import type { DateRange } from '@evenkeel/domain/time';
import type { XAxis } from './Chart';

// As many as fit at a width of 320.
const MAX_LABEL_COUNT = 4;

/** A week's position is its index, and its label is its first day. */
export function createWeekAxis(weeks: DateRange[]): XAxis {
  const labels = weeks.map(({ startDate }) => formatMonthDay(startDate));
  return {
    domain: [-0.5, weeks.length - 0.5],
    ticks: getLabelIndexes(weeks.length, MAX_LABEL_COUNT),
    formatTick: (index) => labels[index] ?? '',
  };
}

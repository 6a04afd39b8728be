import { getLabelIndexes } from '@evenkeel/domain/chartScales';
import { formatMonthDay } from '@evenkeel/domain/format';
import type { LocalDate } from '@evenkeel/domain/time';
import type { XAxis } from './Chart';

// As many as fit at a width of 320.
const MAX_LABEL_COUNT = 4;

/** A date's position is its index. */
export function createDateAxis(dates: LocalDate[]): XAxis {
  const labels = dates.map(formatMonthDay);
  return {
    domain: [-0.5, dates.length - 0.5],
    ticks: getLabelIndexes(dates.length, MAX_LABEL_COUNT),
    formatTick: (index) => labels[index] ?? '',
  };
}

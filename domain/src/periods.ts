import { getTrailingDateRange, type DateRange, type LocalDate } from './time';

/** A number of days that end today, or fixed dates. */
export type Period = number | DateRange;

export function resolvePeriod(period: Period, today: LocalDate): DateRange {
  return typeof period === 'number' ? getTrailingDateRange(today, period) : period;
}

import {
  addDays,
  countDaysBetween,
  getTrailingDateRange,
  type DateRange,
  type LocalDate,
} from './time';

/** A number of days that end today, or fixed dates. */
export type Period = number | DateRange;

export function resolvePeriod(period: Period, today: LocalDate): DateRange {
  return typeof period === 'number' ? getTrailingDateRange(today, period) : period;
}

/** The calendar month that contains `date`. */
export function getMonthRange(date: LocalDate): DateRange {
  const startDate = `${date.slice(0, 7)}-01`;
  const nextMonthStartDate = `${addDays(startDate, 31).slice(0, 7)}-01`;
  return { startDate, endDate: addDays(nextMonthStartDate, -1) };
}

export function countDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

import {
  addDays,
  countDaysBetween,
  getLater,
  getTrailingDateRange,
  type DateRange,
  type LocalDate,
} from './time';

/** A number of days that end today, or fixed dates. */
export type Period = number | DateRange;

/** The fixed length of a period of months: 30, 91, 182 and 365 days for 1, 3, 6 and 12. */
export function countDaysInMonths(monthCount: number): number {
  return Math.floor((365 * monthCount) / 12);
}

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

/** The range of equal length that ends the day before `range` starts. */
export function getPreviousRange(range: DateRange): DateRange {
  return getTrailingDateRange(addDays(range.startDate, -1), countDays(range));
}

/** 7-day blocks that end on the range's last day, oldest first. The oldest can be shorter. */
export function listWeeks(range: DateRange): DateRange[] {
  const weeks: DateRange[] = [];
  for (let { endDate } = range; endDate >= range.startDate; endDate = addDays(endDate, -7)) {
    weeks.push({ startDate: getLater(addDays(endDate, -6), range.startDate), endDate });
  }
  return weeks.reverse();
}

/** The index of `date` in `listWeeks(range)`. It is negative for the blocks before the range. */
export function getWeekIndex(range: DateRange, date: LocalDate): number {
  return (
    Math.ceil(countDays(range) / 7) - 1 - Math.floor(countDaysBetween(date, range.endDate) / 7)
  );
}

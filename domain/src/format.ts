import {
  countDaysBetween,
  getWeekday,
  toLocalDate,
  toLocalTime,
  type DateRange,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from './time';

// Intl is not used here: its output differs between Hermes and Node, and the narrow space that it
// puts before AM and PM is outside the GSM-7 alphabet of text messages.
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

function getDateParts(date: LocalDate): { year: string; monthName: string; day: number } {
  return {
    year: date.slice(0, 4),
    monthName: MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '',
    day: Number(date.slice(8, 10)),
  };
}

/** "8:05 PM" */
export function formatLocalTime(time: LocalTime): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "8:05 PM" */
export function formatTime(timestamp: Timestamp, timeZone: string): string {
  return formatLocalTime(toLocalTime(timestamp, timeZone));
}

/** "Jan 8" */
export function formatMonthDay(date: LocalDate): string {
  const { monthName, day } = getDateParts(date);
  return `${monthName.slice(0, 3)} ${day}`;
}

/** "January 2027" */
export function formatMonthYear(date: LocalDate): string {
  const { monthName, year } = getDateParts(date);
  return `${monthName} ${year}`;
}

/** "Jan 8, 2027" */
export function formatDate(date: LocalDate): string {
  return `${formatMonthDay(date)}, ${getDateParts(date).year}`;
}

/** "Dec 10, 2026 to Jan 8, 2027" */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  return startDate === endDate
    ? formatDate(startDate)
    : `${formatDate(startDate)} to ${formatDate(endDate)}`;
}

/** "Friday, January 8" */
export function formatWeekdayDate(date: LocalDate): string {
  const { monthName, day } = getDateParts(date);
  return `${WEEKDAY_NAMES[getWeekday(date)]}, ${monthName} ${day}`;
}

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);
const MAX_DAYS_WITHOUT_YEAR = 180;

function formatRelativeToToday(date: LocalDate, today: LocalDate, dateText: string): string {
  const dayOffset = countDaysBetween(today, date);
  if (Math.abs(dayOffset) > MAX_DAYS_WITHOUT_YEAR) return `${dateText}, ${getDateParts(date).year}`;
  return RELATIVE_DAY_NAMES.get(dayOffset) ?? dateText;
}

/** "Today", "Yesterday", "Dec 27", or "Mar 2, 2025" when the date is far from today. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return formatRelativeToToday(date, today, formatMonthDay(date));
}

/** "Today", "Yesterday", "Sunday, December 27", with the year when the date is far from today. */
export function formatDayHeading(date: LocalDate, today: LocalDate): string {
  return formatRelativeToToday(date, today, formatWeekdayDate(date));
}

/** "Yesterday, 8:05 PM" */
export function formatRelativeDateTime(
  timestamp: Timestamp,
  today: LocalDate,
  timeZone: string,
): string {
  const dateText = formatRelativeDate(toLocalDate(timestamp, timeZone), today);
  return `${dateText}, ${formatTime(timestamp, timeZone)}`;
}

/** "45 sec", "2 min" or "5 min 10 sec" */
export function formatDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  if (minutes === 0) return `${seconds} sec`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} sec`;
}

/** "5:10" */
export function formatMinutesSeconds(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 4 });

/** "1,250" or "0.125" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 seizure" or "3 seizures" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Alex", "Alex and Jordan" or "Alex, Jordan and Kim" */
export function formatList(items: string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "45 sec · Moderate". Empty parts are omitted. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Rounded to one decimal: "2.3" or "2". */
export function formatRate(value: number): string {
  return formatNumber(Math.round(10 * value) / 10);
}

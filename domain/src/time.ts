import { IANAZone } from 'luxon';

/** ISO 8601 in UTC with milliseconds, so string order is chronological order. */
export type Timestamp = string;
/** A calendar date without a zone: `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time without a zone: `HH:mm`. */
export type LocalTime = string;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** `start` is inclusive and `end` is exclusive. */
export interface TimeRange {
  start: Timestamp;
  end: Timestamp;
}

export interface Clock {
  getNow(): Timestamp;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const EPOCH: Timestamp = '1970-01-01T00:00:00.000Z';

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

export function addMilliseconds(timestamp: Timestamp, durationMs: number): Timestamp {
  return toTimestamp(Date.parse(timestamp) + durationMs);
}

export function getElapsedMs(start: Timestamp, end: Timestamp): number {
  return Date.parse(end) - Date.parse(start);
}

/** Comparator for chronological order. */
export function compareTimestamps(first: Timestamp, second: Timestamp): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Of two timestamps or two dates. */
export function getEarlier(first: string, second: string): string {
  return first < second ? first : second;
}

/** Of two timestamps or two dates. */
export function getLater(first: string, second: string): string {
  return first > second ? first : second;
}

/** `now`, or 1 ms after `previous` when a wrong clock has not passed it yet. */
export function getNextTimestamp(previous: Timestamp, now: Timestamp): Timestamp {
  return now > previous ? now : addMilliseconds(previous, 1);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toTimestamp(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Sunday is 0. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

// Each luxon offset lookup calls Intl, which costs about 60 µs without a JIT.
const dayStartOffsetCache = new Map<string, number>();

function lookUpOffsetMs(epochMs: number, timeZone: string): number {
  return IANAZone.create(timeZone).offset(epochMs) * MINUTE_MS;
}

function getDayStartOffsetMs(dayIndex: number, timeZone: string): number {
  const cacheKey = `${timeZone}:${dayIndex}`;
  let offsetMs = dayStartOffsetCache.get(cacheKey);
  if (offsetMs === undefined) {
    offsetMs = lookUpOffsetMs(dayIndex * DAY_MS, timeZone);
    dayStartOffsetCache.set(cacheKey, offsetMs);
  }
  return offsetMs;
}

/** The offset of `timeZone` from UTC at `epochMs`; negative west of Greenwich. */
export function getOffsetMs(epochMs: number, timeZone: string): number {
  const dayIndex = Math.floor(epochMs / DAY_MS);
  const offsetMs = getDayStartOffsetMs(dayIndex, timeZone);
  const isTransitionDay = offsetMs !== getDayStartOffsetMs(dayIndex + 1, timeZone);
  return isTransitionDay ? lookUpOffsetMs(epochMs, timeZone) : offsetMs;
}

/** Compares winter and summer of the year of `now`, so America/Detroit equals America/New_York. */
export function haveSameOffsets(firstZone: string, secondZone: string, now: Timestamp): boolean {
  const year = now.slice(0, 4);
  return [Date.parse(`${year}-01-15`), Date.parse(`${year}-07-15`)].every(
    (epochMs) => getOffsetMs(epochMs, firstZone) === getOffsetMs(epochMs, secondZone),
  );
}

function toWallClockIso(timestamp: Timestamp, timeZone: string): string {
  const epochMs = Date.parse(timestamp);
  return toTimestamp(epochMs + getOffsetMs(epochMs, timeZone));
}

export function toLocalDate(timestamp: Timestamp, timeZone: string): LocalDate {
  return toWallClockIso(timestamp, timeZone).slice(0, 10);
}

export function toLocalTime(timestamp: Timestamp, timeZone: string): LocalTime {
  return toWallClockIso(timestamp, timeZone).slice(11, 16);
}

/**
 * A time skipped by daylight saving moves forward by the gap. A repeated time resolves to its
 * first occurrence; luxon's choice there depends on the current date, so it is not used.
 */
export function resolveLocalTime(date: LocalDate, time: LocalTime, timeZone: string): Timestamp {
  const wallClockMs = Date.parse(`${date}T${time}:00.000Z`);
  const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return toTimestamp(wallClockMs - (validOffsetMs ?? earlierOffsetMs));
}

export function getStartOfDay(date: LocalDate, timeZone: string): Timestamp {
  return resolveLocalTime(date, '00:00', timeZone);
}

export function toTimeRange({ startDate, endDate }: DateRange, timeZone: string): TimeRange {
  return {
    start: getStartOfDay(startDate, timeZone),
    end: getStartOfDay(addDays(endDate, 1), timeZone),
  };
}

/** The `dayCount` days that end on `endDate`. */
export function getTrailingDateRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

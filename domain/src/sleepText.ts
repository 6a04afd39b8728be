import { formatCount, formatDuration, joinDetails, WEEKDAY_NAMES } from './format';
import { BASELINE_WINDOW_SEC } from './oxygenDips';
import type { SleepSummary } from './sleepSessions';
import {
  addDays,
  getWeekday,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type Timestamp,
} from './time';

const DAYTIME_START = '08:00';
const DAYTIME_END = '18:00';

/** A session that starts after midnight belongs to the evening before. */
export function getSleepDate(start: Timestamp, timeZone: string): LocalDate {
  return addDays(
    toLocalDate(start, timeZone),
    toLocalTime(start, timeZone) < DAYTIME_START ? -1 : 0,
  );
}

/** "Thursday night" or "Friday daytime" */
export function formatSleepName(start: Timestamp, timeZone: string): string {
  const time = toLocalTime(start, timeZone);
  const isDaytime = time >= DAYTIME_START && time < DAYTIME_END;
  return `${WEEKDAY_NAMES[getWeekday(getSleepDate(start, timeZone))]} ${isDaytime ? 'daytime' : 'night'}`;
}

/** "7 h 5 min" or "45 min" */
export function formatSleepDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** "7 h 0 min · 96% oxygen · 14 dips" */
export function formatSleepMetrics({ validSec, avgSpo2, dipCount }: SleepSummary): string {
  return joinDetails([
    formatSleepDuration(validSec),
    `${Math.round(avgSpo2)}% oxygen`,
    formatCount(dipCount, 'dip'),
  ]);
}

export function formatDipDuration(durationSec: number): string {
  return durationSec >= BASELINE_WINDOW_SEC ? '2 min or more' : formatDuration(durationSec);
}

import { IANAZone } from 'luxon';
import * as z from 'zod';
import { timestampSchema } from './fields';
import { compareTimestamps, EPOCH, getNextTimestamp, type Timestamp } from './time';

export const timeZoneSchema = z
  .string()
  .max(64, { abort: true })
  .refine((timeZone) => IANAZone.isValidZone(timeZone), 'Choose a time zone.');

const timeZoneChangeSchema = z.object({ timeZone: timeZoneSchema, effectiveAt: timestampSchema });
export type TimeZoneChange = z.infer<typeof timeZoneChangeSchema>;

const MAX_CHANGE_COUNT = 2000;

/** Ordered by `effectiveAt`. The first entry is effective from the epoch. */
export const timeZoneHistorySchema = z.array(timeZoneChangeSchema).max(MAX_CHANGE_COUNT);

/** Returns a history whose last entry is `timeZone`. Beyond the limit, the oldest entries go. */
export function recordTimeZone(
  history: TimeZoneChange[],
  timeZone: string,
  now: Timestamp,
): TimeZoneChange[] {
  const lastChange = history.at(-1);
  if (!lastChange) return [{ timeZone, effectiveAt: EPOCH }];
  const change = { timeZone, effectiveAt: getNextTimestamp(lastChange.effectiveAt, now) };
  return (lastChange.timeZone === timeZone ? history : [...history, change]).slice(
    -MAX_CHANGE_COUNT,
  );
}

/** The union of both histories, so a change made offline keeps the time at which it was made. */
export function mergeTimeZoneHistories(
  storedHistory: TimeZoneChange[],
  receivedHistory: TimeZoneChange[],
): TimeZoneChange[] {
  const storedTimes = new Set(storedHistory.map((change) => change.effectiveAt));
  const newChanges = receivedHistory.filter((change) => !storedTimes.has(change.effectiveAt));
  return [...storedHistory, ...newChanges].sort((first, second) =>
    compareTimestamps(first.effectiveAt, second.effectiveAt),
  );
}

export function getTimeZoneAt(history: TimeZoneChange[], time: Timestamp): string {
  const change = history.findLast(({ effectiveAt }) => effectiveAt <= time) ?? history[0];
  if (!change) throw new Error('Invalid timeZoneHistory: expected at least one entry');
  return change.timeZone;
}

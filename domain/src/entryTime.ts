import { DateTime } from 'luxon';
import type { Timestamp } from './time';

const MAX_ENTRY_AGE_YEARS = 5;

/**
 * Returns the message for a time that a diary form must refuse, or null. An unchanged `savedTime`
 * always passes, so an old entry stays editable.
 */
export function getEntryTimeError(
  time: Timestamp,
  now: Timestamp,
  savedTime?: Timestamp,
): string | null {
  if (time === savedTime) return null;
  if (time > now) return "That time hasn't happened yet. Choose an earlier one.";
  const earliestTime = DateTime.fromISO(now, { zone: 'utc' }).minus({ years: MAX_ENTRY_AGE_YEARS });
  if (Date.parse(time) < earliestTime.toMillis()) {
    return `Choose a date within the last ${MAX_ENTRY_AGE_YEARS} years.`;
  }
  return null;
}

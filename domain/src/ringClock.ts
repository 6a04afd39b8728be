import { parseRingTime, type RingRecording, type RingTime } from './ringRecording';
import { PACKED_SAMPLE_LENGTH } from './sleepSamples';
import {
  addMilliseconds,
  DAY_MS,
  getElapsedMs,
  getOffsetMs,
  MINUTE_MS,
  resolveLocalTime,
  SECOND_MS,
  type Timestamp,
} from './time';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
const MAX_RECORDING_AGE_MS = 365 * DAY_MS;

/** What the ring's clock showed at `now`. */
export interface ClockReading {
  ringTime: RingTime;
  now: Timestamp;
}

export function toRingTime(timestamp: Timestamp, timeZone: string): RingTime {
  return addMilliseconds(timestamp, getOffsetMs(Date.parse(timestamp), timeZone)).slice(0, 19);
}

export function resolveRingTime(ringTime: RingTime, timeZone: string): Timestamp {
  return addMilliseconds(
    resolveLocalTime(ringTime.slice(0, 10), ringTime.slice(11, 16), timeZone),
    Number(ringTime.slice(17)) * SECOND_MS,
  );
}

export function isRingClockCorrect({ ringTime, now }: ClockReading, timeZone: string): boolean {
  return Math.abs(parseRingTime(ringTime) - parseRingTime(toRingTime(now, timeZone))) < MINUTE_MS;
}

/**
 * Dates a recording by its age on the ring's own clock, which holds however wrong that clock is.
 * An impossible age means that the clock was reset since, and the recording's own date is used
 * if it is plausible. Null when the recording cannot be dated.
 */
export function findRecordingStart(
  recording: RingRecording,
  { ringTime, now }: ClockReading,
  timeZone: string,
): Timestamp | null {
  const durationMs =
    (recording.packedSamples.length / PACKED_SAMPLE_LENGTH) * recording.intervalSec * SECOND_MS;
  const isPlausibleAge = (ageMs: number): boolean =>
    ageMs >= durationMs - CLOCK_TOLERANCE_MS && ageMs <= MAX_RECORDING_AGE_MS;

  const ageMs = parseRingTime(ringTime) - parseRingTime(recording.ringStartTime);
  if (isPlausibleAge(ageMs)) return addMilliseconds(now, -ageMs);
  const statedStart = resolveRingTime(recording.ringStartTime, timeZone);
  return isPlausibleAge(getElapsedMs(statedStart, now)) ? statedStart : null;
}

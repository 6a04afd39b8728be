import { sumBy } from './collections';
import { findOxygenDips } from './oxygenDips';
import type { SleepSample } from './sleepSamples';
import type { SleepSession } from './sleepSessions';

const MIN_SCORED_HOURS = 2;
const TARGET_HOURS = 7;
const POINTS_PER_HOURLY_DIP = 5;
const POINTS_PER_MISSING_HOUR = 8;

type SleepMetrics = Pick<
  SleepSession,
  'validSec' | 'avgSpo2' | 'minSpo2' | 'avgHr' | 'dipCount' | 'score'
>;

/** Null when the session is too short to score. */
export function getSleepScore(validSec: number, dipCount: number): number | null {
  const hours = validSec / 3600;
  if (hours < MIN_SCORED_HOURS) return null;
  const penalty =
    (dipCount / hours) * POINTS_PER_HOURLY_DIP +
    Math.max(0, TARGET_HOURS - hours) * POINTS_PER_MISSING_HOUR;
  return Math.max(0, Math.round(100 - penalty));
}

/** Rounded to one decimal, and 0 without values. */
function getAverage(values: number[]): number {
  return values.length === 0
    ? 0
    : Math.round((10 * sumBy(values, (value) => value)) / values.length) / 10;
}

export function computeSleepMetrics(samples: SleepSample[]): SleepMetrics {
  const spo2Values = samples.map(({ spo2 }) => spo2);
  const validSec = sumBy(samples, ({ intervalSec }) => intervalSec);
  const dipCount = findOxygenDips(samples).length;
  return {
    validSec,
    avgSpo2: getAverage(spo2Values),
    minSpo2: spo2Values.reduce((lowest, spo2) => Math.min(lowest, spo2), 100),
    avgHr: getAverage(
      samples.map(({ heartRate }) => heartRate).filter((heartRate) => heartRate !== null),
    ),
    dipCount,
    score: getSleepScore(validSec, dipCount),
  };
}

import { MAX_SAMPLE_GAP_SEC, type SleepSample } from './sleepSamples';

/** A null `y` breaks the line. */
export interface SeriesPoint {
  x: number;
  y: number | null;
}

interface Point {
  x: number;
  y: number;
}

/**
 * Keeps the lowest and the highest value of each `bucketSec`, and every one of `requiredSamples`.
 * A gap in the samples becomes a break in the line.
 */
export function downsampleSeries(
  samples: SleepSample[],
  getValue: (sample: SleepSample) => number | null,
  bucketSec: number,
  requiredSamples = new Set<SleepSample>(),
): SeriesPoint[] {
  const points: SeriesPoint[] = [];
  let bucket: { startSec: number; lowest: Point; highest: Point } | null = null;
  let previousSec: number | null = null;

  function closeBucket(): void {
    if (bucket) {
      points.push(
        ...[...new Set([bucket.lowest, bucket.highest])].sort(
          (first, second) => first.x - second.x,
        ),
      );
    }
    bucket = null;
  }

  for (const sample of samples) {
    const x = sample.offsetSec;
    const y = getValue(sample);
    if (y === null) continue;
    if (previousSec !== null && x - previousSec > MAX_SAMPLE_GAP_SEC) {
      closeBucket();
      points.push({ x: previousSec + 1, y: null });
    }
    previousSec = x;

    const point = { x, y };
    if (requiredSamples.has(sample)) {
      closeBucket();
      points.push(point);
      continue;
    }
    bucket ??= { startSec: x, lowest: point, highest: point };
    if (y < bucket.lowest.y) bucket.lowest = point;
    if (y >= bucket.highest.y) bucket.highest = point;
    if (x - bucket.startSec >= bucketSec) closeBucket();
  }
  closeBucket();
  return points;
}

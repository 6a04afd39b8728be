import { findOxygenDips, type OxygenDip } from '@evenkeel/domain/oxygenDips';
import { listValidSamples, unpackRecordings } from '@evenkeel/domain/sleepSamples';
import { downsampleSeries, type SeriesPoint } from '@evenkeel/domain/sleepSeries';
import type { SleepSummary } from '@evenkeel/domain/sleepSessions';
import { getElapsedMs, SECOND_MS } from '@evenkeel/domain/time';
import type { QueryExecutor } from '../../data/database';
import { findRow } from '../../data/syncedRows';

const BUCKET_COUNT = 60;

export interface SleepDetail {
  session: SleepSummary;
  /** From start to end, gaps included. */
  spanSec: number;
  dips: OxygenDip[];
  oxygen: SeriesPoint[];
  heartRate: SeriesPoint[];
  motion: SeriesPoint[];
}

export async function loadSleepDetail(
  db: QueryExecutor,
  sessionId: string,
): Promise<SleepDetail | null> {
  const session = await findRow(db, 'sleepSessions', sessionId);
  if (!session) return null;
  const samples = listValidSamples(unpackRecordings(session));
  const dips = findOxygenDips(samples);
  const spanSec = Math.round(getElapsedMs(session.start, session.end) / SECOND_MS);
  const bucketSec = spanSec / BUCKET_COUNT;
  return {
    session,
    spanSec,
    dips,
    oxygen: downsampleSeries(
      samples,
      ({ spo2 }) => spo2,
      bucketSec,
      new Set(dips.map(({ lowestSample }) => lowestSample)),
    ),
    heartRate: downsampleSeries(samples, ({ heartRate }) => heartRate, bucketSec),
    motion: downsampleSeries(samples, ({ motion }) => motion, bucketSec),
  };
}

import { toByteArray } from 'base64-js';
import type { RecordingInfo, SleepSession } from './sleepSessions';
import { getElapsedMs, SECOND_MS } from './time';

/** A packed sample is three bytes: SpO₂ as the ring gave it, heart rate (0 if invalid), and motion. */
export const PACKED_SAMPLE_LENGTH = 3;
/** Valid samples that are further apart than this have a gap between them. */
export const MAX_SAMPLE_GAP_SEC = 10;

export interface DatedRecording extends Omit<RecordingInfo, 'sampleCount'> {
  packedSamples: Uint8Array;
}

export interface SleepSample {
  /** Since the start of the session. */
  offsetSec: number;
  intervalSec: number;
  spo2: number;
  heartRate: number | null;
  motion: number;
}

export function isValidSpo2(spo2: number): boolean {
  return spo2 >= 70 && spo2 <= 100;
}

export function unpackRecordings({
  recordings,
  samples,
}: Pick<SleepSession, 'recordings' | 'samples'>): DatedRecording[] {
  const bytes = toByteArray(samples);
  let endOffset = 0;
  return recordings.map(({ sampleCount, ...recording }) => {
    const startOffset = endOffset;
    endOffset += sampleCount * PACKED_SAMPLE_LENGTH;
    return { ...recording, packedSamples: bytes.subarray(startOffset, endOffset) };
  });
}

/** `recordings` must be in order of start. Where two overlap, the earlier one's samples are used. */
export function listValidSamples(recordings: DatedRecording[]): SleepSample[] {
  const samples: SleepSample[] = [];
  let lastOffsetSec = -1;
  for (const { start, intervalSec, packedSamples } of recordings) {
    let offsetSec = Math.round(getElapsedMs(recordings[0]?.start ?? start, start) / SECOND_MS);
    for (let index = 0; index < packedSamples.length; index += PACKED_SAMPLE_LENGTH) {
      const spo2 = packedSamples[index] ?? 0;
      if (isValidSpo2(spo2) && offsetSec > lastOffsetSec) {
        samples.push({
          offsetSec,
          intervalSec,
          spo2,
          heartRate: packedSamples[index + 1] || null,
          motion: packedSamples[index + 2] ?? 0,
        });
        lastOffsetSec = offsetSec;
      }
      offsetSec += intervalSec;
    }
  }
  return samples;
}

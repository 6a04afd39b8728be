import { fromByteArray } from 'base64-js';
import { concatBytes } from './collections';
import { deriveId } from './ids';
import { listValidSamples, PACKED_SAMPLE_LENGTH, type DatedRecording } from './sleepSamples';
import { computeSleepMetrics } from './sleepScoring';
import type { RecordingInfo, SleepSession } from './sleepSessions';
import {
  addMilliseconds,
  compareTimestamps,
  getElapsedMs,
  getLater,
  HOUR_MS,
  SECOND_MS,
  type Timestamp,
} from './time';

const MAX_SESSION_GAP_MS = HOUR_MS;

type SessionFields = Omit<SleepSession, 'updatedAt' | 'deleted'>;

/** The recordings of one session, in order of start. */
export interface RecordingGroup<Recording> {
  /** Derived from the recordings, so a merged session never competes with a part of it in sync. */
  id: string;
  start: Timestamp;
  end: Timestamp;
  recordings: Recording[];
}

/** Of two copies of a file, keeps the first download, which was dated before the ring's clock was set. */
function removeDuplicates<Recording extends RecordingInfo>(recordings: Recording[]): Recording[] {
  const latestFirst = [...recordings].sort(
    (first, second) =>
      compareTimestamps(second.downloadedAt, first.downloadedAt) ||
      compareTimestamps(second.start, first.start),
  );
  return [...new Map(latestFirst.map((recording) => [recording.fileName, recording])).values()];
}

/** Recordings at most 60 minutes apart form one session. */
export function groupRecordings<Recording extends RecordingInfo>(
  recordings: Recording[],
): RecordingGroup<Recording>[] {
  const groups: Omit<RecordingGroup<Recording>, 'id'>[] = [];
  for (const recording of removeDuplicates(recordings).sort((first, second) =>
    compareTimestamps(first.start, second.start),
  )) {
    const { start, sampleCount, intervalSec } = recording;
    const end = addMilliseconds(start, sampleCount * intervalSec * SECOND_MS);
    const group = groups.at(-1);
    if (group && getElapsedMs(group.end, start) <= MAX_SESSION_GAP_MS) {
      group.recordings.push(recording);
      group.end = getLater(group.end, end);
    } else {
      groups.push({ start, end, recordings: [recording] });
    }
  }
  return groups.map((group) => ({
    ...group,
    id: deriveId(
      'sleepSession',
      ...group.recordings.flatMap(({ fileName, start }) => [fileName, start]),
    ),
  }));
}

/** Omits a session that has no valid sample. */
export function buildSleepSessions(ringId: string, recordings: DatedRecording[]): SessionFields[] {
  const countedRecordings = recordings.map((recording) => ({
    ...recording,
    sampleCount: recording.packedSamples.length / PACKED_SAMPLE_LENGTH,
  }));
  return groupRecordings(countedRecordings)
    .map(({ id, start, end, recordings: parts }) => ({
      id,
      ringId,
      start,
      end,
      ...computeSleepMetrics(listValidSamples(parts)),
      recordings: parts.map(
        ({ fileName, start: partStart, intervalSec, sampleCount, downloadedAt }) => ({
          fileName,
          start: partStart,
          intervalSec,
          sampleCount,
          downloadedAt,
        }),
      ),
      samples: fromByteArray(concatBytes(parts.map(({ packedSamples }) => packedSamples))),
    }))
    .filter(({ validSec }) => validSec > 0);
}

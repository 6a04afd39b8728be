import {
  findRecordingStart,
  isRingClockCorrect,
  toRingTime,
  type ClockReading,
} from '@evenkeel/domain/ringClock';
import { RingDataError } from '@evenkeel/domain/ringFrames';
import { parseRingRecording, type RingRecording } from '@evenkeel/domain/ringRecording';
import { addRecording, listStoredFileNames } from '../../data/repositories/sleepRecordings';
import { findRow, updateRow } from '../../data/syncedRows';
import type { ServiceContext } from '../serviceContext';
import type { SyncService } from '../sync/syncService';
import { downloadRingFile, isRingWorn, setRingClock, type RingInfo } from './ringCommands';
import type { RingTransport } from './ringTransport';

const DOWNLOAD_ATTEMPT_COUNT = 2;

interface RingDownload {
  info: RingInfo;
  transport: RingTransport;
  timeZone: string;
  onProgress(fraction: number): void;
}

/** Null when the file stays unreadable. A lost connection is thrown. */
async function readRecording(
  transport: RingTransport,
  fileName: string,
  onProgress: (fraction: number) => void,
): Promise<RingRecording | null> {
  for (let attemptCount = 0; attemptCount < DOWNLOAD_ATTEMPT_COUNT; attemptCount++) {
    try {
      return parseRingRecording(await downloadRingFile(transport, fileName, onProgress));
    } catch (error) {
      if (!(error instanceof RingDataError)) throw error;
    }
  }
  return null;
}

/** Resolves to whether every file was stored. One that was not stays on the ring for the next sync. */
export async function downloadNewRecordings(
  { database, platform }: ServiceContext,
  sync: SyncService,
  { info, transport, timeZone, onProgress }: RingDownload,
): Promise<boolean> {
  const { serialNumber, battery } = info;
  const reading: ClockReading = { ringTime: info.ringTime, now: platform.clock.getNow() };
  const storedFileNames = await database.read(listStoredFileNames);
  const newFileNames = info.fileNames.filter((fileName) => !storedFileNames.includes(fileName));
  let isComplete = true;

  for (const [index, fileName] of newFileNames.entries()) {
    const recording = await readRecording(transport, fileName, (fraction) =>
      onProgress((index + fraction) / newFileNames.length),
    );
    const start = recording && findRecordingStart(recording, reading, timeZone);
    if (!start) {
      isComplete = false;
      continue;
    }
    await sync.saveChanges(async (transaction) => {
      // The user may have signed out during the download.
      if (await findRow(transaction.db, 'rings', serialNumber)) {
        await addRecording(transaction, serialNumber, {
          ...recording,
          fileName,
          start,
          downloadedAt: reading.now,
        });
      }
    });
  }
  await sync.saveChanges((transaction) =>
    updateRow(transaction, 'rings', serialNumber, { battery, lastSyncAt: reading.now }),
  );

  // Setting the clock makes older files undatable. So it waits until they are on the server, where
  // other phones find them, and until no recording is in progress.
  const needsClockChange = isComplete && !isRingClockCorrect(reading, timeZone);
  if (needsClockChange && (await sync.requestSync()) && !(await isRingWorn(transport))) {
    await setRingClock(transport, toRingTime(platform.clock.getNow(), timeZone));
  }
  return isComplete;
}

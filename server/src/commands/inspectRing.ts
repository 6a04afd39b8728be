import { readFile } from 'node:fs/promises';
import { resolveRingTime } from '@evenkeel/domain/ringClock';
import { parseRingRecording } from '@evenkeel/domain/ringRecording';
import { buildSleepSessions } from '@evenkeel/domain/sleepMerging';
import type { DatedRecording } from '@evenkeel/domain/sleepSamples';
import { runCommand } from './runCommand';

async function readRecording(filePath: string): Promise<DatedRecording> {
  try {
    const recording = parseRingRecording(await readFile(filePath));
    // A ring file has no zone, so it is read in this process's, which TZ sets.
    const start = resolveRingTime(
      recording.ringStartTime,
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    );
    return { ...recording, fileName: recording.ringStartTime, start, downloadedAt: start };
  } catch (error) {
    if (error instanceof Error) error.message = `${filePath}: ${error.message}`;
    throw error;
  }
}

runCommand(async () => {
  const filePaths = process.argv.slice(2);
  if (filePaths.length === 0) throw new Error('Usage: npm run -s ring:inspect -- FILE...');
  const sessions = buildSleepSessions('unknown', await Promise.all(filePaths.map(readRecording)));
  console.log(
    JSON.stringify(
      sessions.map(({ id, ringId, recordings, samples, ...summary }) => summary),
      null,
      2,
    ),
  );
});

import {
  buildSleepSessions,
  groupRecordings,
  type RecordingGroup,
} from '@evenkeel/domain/sleepMerging';
import { unpackRecordings, type DatedRecording } from '@evenkeel/domain/sleepSamples';
import type { RecordingInfo } from '@evenkeel/domain/sleepSessions';
import { inArray, sql } from 'drizzle-orm';
import type { QueryExecutor, WriteTransaction } from '../database';
import { sleepSessions } from '../schema/sleep';
import { deleteRows, isNotDeleted, listRows, saveRow } from '../syncedRows';

export async function listStoredFileNames(db: QueryExecutor): Promise<string[]> {
  const rows = await db.values<[string]>(
    sql`select value ->> 'fileName' from sleepSessions, json_each(recordings) where not deleted`,
  );
  return rows.flat();
}

function isInGroup(
  { fileName, start }: DatedRecording,
  group: RecordingGroup<RecordingInfo>,
): boolean {
  return group.recordings.some((other) => other.fileName === fileName && other.start === start);
}

/** Replaces sessions that are close together, or share a recording, with their union. */
export async function mergeSleepSessions(transaction: WriteTransaction): Promise<void> {
  const { db } = transaction;
  const sessions = await db
    .select({ id: sleepSessions.id, recordings: sleepSessions.recordings })
    .from(sleepSessions)
    .where(isNotDeleted(sleepSessions));
  const groups = groupRecordings(
    sessions.flatMap(({ id, recordings }) =>
      recordings.map((recording) => ({ ...recording, sessionId: id })),
    ),
  );
  const storedIds = new Set(sessions.map(({ id }) => id));
  const mergedIds = new Set(groups.map(({ id }) => id));

  for (const group of groups.filter(({ id }) => !storedIds.has(id))) {
    const parts = await listRows(
      db,
      'sleepSessions',
      inArray(
        sleepSessions.id,
        group.recordings.map(({ sessionId }) => sessionId),
      ),
    );
    const session =
      parts[0] &&
      buildSleepSessions(
        parts[0].ringId,
        parts.flatMap(unpackRecordings).filter((recording) => isInGroup(recording, group)),
      )[0];
    if (session) await saveRow(transaction, 'sleepSessions', session);
  }
  const replacedIds = sessions
    .filter(({ id, recordings }) => recordings.length > 0 && !mergedIds.has(id))
    .map(({ id }) => id);
  await deleteRows(transaction, 'sleepSessions', inArray(sleepSessions.id, replacedIds));
}

export async function addRecording(
  transaction: WriteTransaction,
  ringId: string,
  recording: DatedRecording,
): Promise<void> {
  for (const session of buildSleepSessions(ringId, [recording])) {
    await saveRow(transaction, 'sleepSessions', session);
  }
  await mergeSleepSessions(transaction);
}

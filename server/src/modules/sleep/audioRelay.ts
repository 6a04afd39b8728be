import { addMilliseconds, MINUTE_MS, type Timestamp } from '@evenkeel/domain/time';
import { and, desc, eq, gt, lte, notInArray } from 'drizzle-orm';
import * as z from 'zod';
import type { Database } from '../../db/database';
import { sleepAudioFiles } from '../../db/schema/sleep';
import { createNotFoundError, HttpError } from '../../http/errors';

const RETENTION_MS = MINUTE_MS;
/** A minute of 1-second segments, and the playlist. */
const MAX_FILE_COUNT = 64;

export const audioFileNameSchema = z.string().regex(/^[\w-]{1,64}\.(m3u8|ts|aac|mp3)$/);

const CONTENT_TYPES: Record<string, string> = {
  m3u8: 'application/vnd.apple.mpegurl',
  ts: 'video/mp2t',
  aac: 'audio/aac',
  mp3: 'audio/mpeg',
};

export function getAudioContentType(fileName: string): string {
  return CONTENT_TYPES[fileName.slice(fileName.indexOf('.') + 1)] ?? 'application/octet-stream';
}

/** The phone sends its session token with every URI in a playlist, so all must be on this server. */
function assertLocalPlaylist(playlist: string): void {
  const isLocalLine = (line: string): boolean =>
    line.startsWith('#')
      ? !/URI\s*=/i.test(line)
      : line === '' || audioFileNameSchema.safeParse(line).success;
  if (!playlist.split(/[\r\n]/).every(isLocalLine)) {
    throw new HttpError(400, 'invalid_request', 'A playlist may refer only to plain file names');
  }
}

export async function storeAudioFile(
  db: Database,
  file: typeof sleepAudioFiles.$inferInsert,
): Promise<void> {
  if (file.fileName.endsWith('.m3u8')) assertLocalPlaylist(file.content.toString());
  const { userId, fileName, uploadedAt } = sleepAudioFiles;
  await db
    .insert(sleepAudioFiles)
    .values(file)
    .onConflictDoUpdate({ target: [userId, fileName], set: file });

  const retainedFileNames = db
    .select({ fileName })
    .from(sleepAudioFiles)
    .where(
      and(eq(userId, file.userId), gt(uploadedAt, addMilliseconds(file.uploadedAt, -RETENTION_MS))),
    )
    .orderBy(desc(uploadedAt))
    .limit(MAX_FILE_COUNT);
  await db
    .delete(sleepAudioFiles)
    .where(and(eq(userId, file.userId), notInArray(fileName, retainedFileNames)));
}

export async function getAudioFile(
  db: Database,
  userId: string,
  fileName: string,
  now: Timestamp,
): Promise<Buffer> {
  const [file] = await db
    .select()
    .from(sleepAudioFiles)
    .where(
      and(
        eq(sleepAudioFiles.userId, userId),
        eq(sleepAudioFiles.fileName, fileName),
        gt(sleepAudioFiles.uploadedAt, addMilliseconds(now, -RETENTION_MS)),
      ),
    );
  if (!file) throw createNotFoundError('Audio file');
  return file.content;
}

export async function eraseOldAudio(db: Database, now: Timestamp): Promise<void> {
  await db
    .delete(sleepAudioFiles)
    .where(lte(sleepAudioFiles.uploadedAt, addMilliseconds(now, -RETENTION_MS)));
}

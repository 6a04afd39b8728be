import type { Readable } from 'node:stream';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { StoredFile } from '../../adapters/fileStorage';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { memos } from '../../db/schema/diary';
import { createNotFoundError, HttpError } from '../../http/errors';
import { matchRow, reserveRevisions, runUserTransaction } from '../sync/revisions';

const MAX_MEMO_BYTES = 10 * 1024 * 1024;

export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export function assertMemoSize(byteCount: number): void {
  if (byteCount > MAX_MEMO_BYTES) {
    throw new HttpError(413, 'file_too_large', `Memo audio exceeds ${MAX_MEMO_BYTES} bytes`);
  }
}

async function findMemo(
  db: Database,
  userId: string,
  id: string,
): Promise<typeof memos.$inferSelect | undefined> {
  const [memo] = await db
    .select()
    .from(memos)
    .where(and(matchRow(memos, userId, id), eq(memos.deleted, false)));
  return memo;
}

async function* readWithinLimit(body: Readable): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  // Destroying the request would close the socket before the refusal is sent.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length;
    assertMemoSize(byteCount);
    yield chunk;
  }
  if (byteCount === 0) throw new HttpError(400, 'invalid_request', 'Memo audio is empty');
}

export async function storeMemoAudio(
  context: ServerContext,
  userId: string,
  id: string,
  body: Readable,
): Promise<string> {
  const { db, fileStorage } = context;
  if (!(await findMemo(db, userId, id))) throw createNotFoundError('Memo');
  const remotePath = `${getUserDirectory(userId)}/${id}.m4a`;
  await fileStorage.writeFile(remotePath, readWithinLimit(body));
  try {
    await runUserTransaction(context, userId, async (transaction) => {
      if (!(await findMemo(transaction.tx, userId, id))) throw createNotFoundError('Memo');
      // updatedAt stays, so that an edit which the phone made meanwhile still wins.
      await transaction.tx
        .update(memos)
        .set({ remotePath, revision: await reserveRevisions(transaction, 1) })
        .where(matchRow(memos, userId, id));
    });
  } catch (error) {
    // The memo or the account was deleted during the upload.
    if (error instanceof HttpError) await fileStorage.removePath(remotePath);
    throw error;
  }
  return remotePath;
}

export async function openMemoAudio(
  { db, fileStorage }: ServerContext,
  userId: string,
  id: string,
): Promise<StoredFile> {
  const remotePath = (await findMemo(db, userId, id))?.remotePath;
  const file = remotePath && (await fileStorage.openFile(remotePath));
  if (!file) throw createNotFoundError('Memo audio');
  return file;
}

export async function eraseDeletedMemoAudio(
  { db, fileStorage }: ServerContext,
  userId: string,
): Promise<void> {
  const tombstones = await db
    .select()
    .from(memos)
    .where(and(eq(memos.userId, userId), eq(memos.deleted, true), isNotNull(memos.remotePath)));
  for (const { id, remotePath } of tombstones) {
    if (remotePath) await fileStorage.removePath(remotePath);
    await db
      .update(memos)
      .set({ remotePath: null })
      .where(matchRow(memos, userId, id));
  }
}

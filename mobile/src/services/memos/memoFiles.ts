import type { Memo } from '@evenkeel/domain/memos';
import type { QueryExecutor } from '../../data/database';
import { listMemoIds, listMemoIdsWithoutAudio } from '../../data/repositories/memos';
import type { FileStore, LocalFile } from '../../platform/fileStore';
import { createBackgroundTask, type BackgroundTask } from '../backgroundTask';
import { NetworkError, UserFacingError } from '../errors';
import type { ServiceContext } from '../serviceContext';
import type { SyncService } from '../sync/syncService';

export function getMemoFile(memoId: string): LocalFile {
  return { directory: 'memos', name: `${memoId}.m4a` };
}

/** Downloads the audio first if this phone does not have it. */
export async function ensureMemoFile(
  { api, platform }: ServiceContext,
  memo: Memo,
): Promise<LocalFile> {
  const { fileStore } = platform;
  const file = getMemoFile(memo.id);
  if (fileStore.hasFile(file)) return file;
  if (!memo.remotePath) {
    throw new UserFacingError("The phone that recorded this memo hasn't uploaded it yet.");
  }
  try {
    await fileStore.downloadFile(api.getEndpoint(`/memos/${memo.id}/file`), file);
  } catch (cause) {
    throw new NetworkError(`Downloading memo audio failed: memoId=${memo.id}`, { cause });
  }
  return file;
}

export async function listPendingUploadIds(
  db: QueryExecutor,
  fileStore: FileStore,
): Promise<string[]> {
  return (await listMemoIdsWithoutAudio(db)).filter((id) => fileStore.hasFile(getMemoFile(id)));
}

/** A memo's file is added inside its transaction, so a read sees both the row and the file, or neither. */
async function removeOrphanedFiles(db: QueryExecutor, fileStore: FileStore): Promise<void> {
  const expectedNames = new Set((await listMemoIds(db)).map((id) => getMemoFile(id).name));
  for (const name of fileStore.listFileNames('memos')) {
    if (!expectedNames.has(name)) fileStore.deleteFile({ directory: 'memos', name });
  }
}

/** Uploads the audio of synced memos until `remotePath` is set, and removes that of deleted memos. */
export function createMemoFileTask(
  { api, database, platform, signal }: ServiceContext,
  sync: SyncService,
): BackgroundTask {
  const { fileStore } = platform;
  return createBackgroundTask(async () => {
    await database.read((db) => removeOrphanedFiles(db, fileStore));
    const statuses: number[] = [];
    for (const id of await database.read((db) => listPendingUploadIds(db, fileStore))) {
      statuses.push(
        await fileStore.uploadFile(getMemoFile(id), api.getEndpoint(`/memos/${id}/file`)),
      );
    }
    if (statuses.includes(200)) await sync.requestSync();
    if (statuses.some((status) => status !== 200)) {
      throw new Error(`Uploading memo audio failed: statuses=${statuses}`);
    }
  }, signal);
}

import type { Memo } from '@evenkeel/domain/memos';
import { listMemoUploadStates } from '../../data/repositories/memos';
import type { LocalFile } from '../../platform/fileStore';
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
  if (fileStore.listFileNames('memos').includes(file.name)) return file;
  if (!memo.remotePath)
    throw new UserFacingError("The phone that recorded this memo hasn't uploaded it yet.");
  try {
    await fileStore.downloadFile(api.getEndpoint(`/memos/${memo.id}/file`), file);
  } catch (cause) {
    throw new NetworkError(`Downloading memo audio failed: memoId=${memo.id}`, { cause });
  }
  return file;
}

/** Uploads the audio of synced memos until `remotePath` is set, and removes that of deleted memos. */
export function createMemoFileTask(
  { api, database, platform, signal }: ServiceContext,
  sync: SyncService,
): BackgroundTask {
  const { fileStore } = platform;
  return createBackgroundTask(async () => {
    // A memo's file is added inside its transaction, so this read sees both or neither.
    const { memos, fileNames } = await database.read(async (db) => ({
      memos: await listMemoUploadStates(db),
      fileNames: fileStore.listFileNames('memos'),
    }));
    const memosByFileName = new Map(memos.map((memo) => [getMemoFile(memo.id).name, memo]));
    const statuses: number[] = [];
    for (const name of fileNames) {
      const memo = memosByFileName.get(name);
      if (!memo) fileStore.deleteFile({ directory: 'memos', name });
      else if (!memo.remotePath && !memo.isPending)
        statuses.push(
          await fileStore.uploadFile(
            getMemoFile(memo.id),
            api.getEndpoint(`/memos/${memo.id}/file`),
          ),
        );
    }
    if (statuses.includes(200)) await sync.requestSync();
    if (statuses.some((status) => status !== 200))
      throw new Error(`Uploading memo audio failed: statuses=${statuses}`);
  }, signal);
}

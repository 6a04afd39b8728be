import type { QueryExecutor } from '../../data/database';
import { countUnsyncedRows, type UnsyncedCounts } from '../../data/syncQueries';
import type { FileStore } from '../../platform/fileStore';
import { listPendingUploadIds } from '../memos/memoFiles';

/** What clearing the phone would lose: pending rows, and memo audio that is not uploaded yet. */
export async function countUnsyncedEntries(
  db: QueryExecutor,
  fileStore: FileStore,
): Promise<UnsyncedCounts> {
  const { totalCount, rejectedCount } = await countUnsyncedRows(db);
  return {
    totalCount: totalCount + (await listPendingUploadIds(db, fileStore)).length,
    rejectedCount,
  };
}

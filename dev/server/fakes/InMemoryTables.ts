import type { SyncedRow } from '@evenkeel/domain/fields';
import {
  getSyncBatchSize,
  SYNC_TABLE_NAMES,
  validatePushedRows,
  type PullResponse,
  type PushResponse,
  type PushTableName,
  type SyncTableName,
} from '@evenkeel/domain/sync';

interface StoredRow {
  tableName: SyncTableName;
  revision: number;
  row: SyncedRow;
}

/** One account's synced rows on the `InMemoryServer`. */
export class InMemoryTables {
  private latestRevision = 0;
  /** In revision order. */
  private storedRows: StoredRow[] = [];

  getLatestCursors(): Record<string, string | null> {
    return Object.fromEntries(
      SYNC_TABLE_NAMES.map((name) => [
        name,
        this.storedRows.findLast(({ tableName }) => tableName === name)?.revision.toString() ??
          null,
      ]),
    );
  }

  pullRows(tableName: SyncTableName, since: string | null): PullResponse {
    const changes = this.storedRows.filter(
      (stored) => stored.tableName === tableName && stored.revision > Number(since),
    );
    const batch = changes.slice(0, getSyncBatchSize(tableName));
    return {
      rows: batch.map(({ row }) => row),
      cursor: batch.at(-1)?.revision.toString() ?? since,
      hasMore: changes.length > batch.length,
    };
  }

  pushRows(tableName: PushTableName, rows: unknown[]): PushResponse {
    const { validRows, rejectedRows } = validatePushedRows(tableName, rows);
    const supersededRows: SyncedRow[] = [];
    for (const row of validRows) {
      const previous = this.storedRows.find(
        (stored) => stored.tableName === tableName && stored.row.id === row.id,
      );
      if (previous && previous.row.updatedAt >= row.updatedAt) {
        supersededRows.push(previous.row);
      } else {
        this.storedRows = this.storedRows.filter((stored) => stored !== previous);
        this.storedRows.push({ tableName, revision: ++this.latestRevision, row });
      }
    }
    return { rejectedRows, supersededRows };
  }
}

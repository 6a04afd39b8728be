import { getSyncBatchSize, SYNC_TABLE_NAMES } from '@evenkeel/domain/sync';
import { and, eq, getTableColumns, gt, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database';
import { profiles, users } from '../../db/schema/accounts';
import { kits } from '../../db/schema/sleep';
import { smsMessages } from '../../db/schema/sms';
import { getSyncedColumns, SYNC_TABLES } from '../sync/tables';

export interface ExportTable {
  name: string;
  table: PgTable;
  columns: Record<string, PgColumn>;
  ownerColumn: PgColumn;
  /** Unique among one user's rows. */
  keyColumn: PgColumn;
  condition?: SQL;
  batchSize?: number;
}

const DEFAULT_BATCH_SIZE = 1000;

export const EXPORT_TABLES: ExportTable[] = [
  {
    name: 'account',
    table: users,
    ownerColumn: users.id,
    keyColumn: users.id,
    columns: {
      id: users.id,
      email: users.email,
      premium: users.premium,
      createdAt: users.createdAt,
    },
  },
  {
    name: 'profile',
    table: profiles,
    ownerColumn: profiles.userId,
    keyColumn: profiles.userId,
    columns: getTableColumns(profiles),
  },
  ...SYNC_TABLE_NAMES.map((name) => {
    const { table } = SYNC_TABLES[name];
    const { deleted, ...columns } = getSyncedColumns(name);
    return {
      name,
      table,
      columns,
      ownerColumn: table.userId,
      keyColumn: table.id,
      condition: eq(table.deleted, false),
      batchSize: getSyncBatchSize(name),
    };
  }),
  {
    name: 'kits',
    table: kits,
    ownerColumn: kits.userId,
    keyColumn: kits.id,
    columns: { id: kits.id, activatedAt: kits.activatedAt },
  },
  {
    name: 'textMessages',
    table: smsMessages,
    ownerColumn: smsMessages.userId,
    keyColumn: smsMessages.id,
    // A body can hold a verification code or a caregiver's location link.
    columns: {
      createdAt: smsMessages.createdAt,
      kind: smsMessages.kind,
      recipient: smsMessages.recipient,
      status: smsMessages.status,
    },
  },
];

/** Holds no connection between batches, however slowly the client downloads. */
export async function* readExportBatches(
  db: Database,
  userId: string,
  exportTable: ExportTable,
): AsyncGenerator<Record<string, unknown>[]> {
  const {
    table,
    columns,
    ownerColumn,
    keyColumn,
    condition,
    batchSize = DEFAULT_BATCH_SIZE,
  } = exportTable;
  let isAfterLastKey: SQL | undefined;
  for (;;) {
    const results = await db
      .select({ row: columns, key: keyColumn })
      .from(table)
      .where(and(eq(ownerColumn, userId), condition, isAfterLastKey))
      .orderBy(keyColumn)
      .limit(batchSize);
    if (results.length > 0) yield results.map(({ row }) => row);
    if (results.length < batchSize) return;
    isAfterLastKey = gt(keyColumn, results.at(-1)?.key);
  }
}

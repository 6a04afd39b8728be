import {
  bigint,
  boolean,
  index,
  primaryKey,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { timestamptz } from './columns';
import { ownerColumns } from './schema/accounts';

export const syncedColumns = {
  ...ownerColumns,
  id: uuid().notNull(),
  updatedAt: timestamptz().notNull(),
  deleted: boolean().notNull().default(false),
  revision: bigint({ mode: 'number' }).notNull(),
};

/** The primary key includes the user, so no id can address another user's row. */
export function createSyncedIndexes(
  table: Record<'userId' | 'id' | 'revision', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.revision),
  ];
}

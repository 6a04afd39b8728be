import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  text,
  type IndexBuilder,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';

export const syncedColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  deleted: integer({ mode: 'boolean' }).notNull(),
  /** True while the server does not have this version of the row. */
  isPending: integer({ mode: 'boolean' }).notNull(),
  /** Why the server refused the pending row. It is not pushed again until this is cleared. */
  rejectionReason: text(),
};

export function createPendingIndex(
  tableName: string,
  table: Record<'id' | 'isPending', SQLiteColumn>,
): IndexBuilder {
  return index(`${tableName}Pending`)
    .on(table.id)
    .where(sql`${table.isPending} = 1`);
}

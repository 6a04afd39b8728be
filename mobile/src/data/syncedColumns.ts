import { sql, type SQL } from 'drizzle-orm';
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

// A literal, because SQLite does not match a bound parameter to a partial index.
export function isPending(table: { isPending: SQLiteColumn }): SQL {
  return sql`${table.isPending} = 1`;
}

export function createPendingIndex(
  tableName: string,
  table: Record<'id' | 'isPending', SQLiteColumn>,
): IndexBuilder {
  return index(`${tableName}Pending`).on(table.id).where(isPending(table));
}

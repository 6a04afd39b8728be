import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

export function joinColumnNames(
  table: SQLiteTable,
  formatColumn: (columnName: string) => string,
): SQL {
  return sql.raw(Object.keys(getTableColumns(table)).map(formatColumn).join(', '));
}

/**
 * An INSERT that binds all `rows` as one JSON parameter, which SQLite unpacks off the JS thread.
 * The WHERE clause is required by SQLite's grammar before an ON CONFLICT clause.
 */
export function buildBulkInsert(table: SQLiteTable, rows: object[]): SQL {
  return sql`insert into ${table} (${joinColumnNames(table, (name) => `"${name}"`)})
    select ${joinColumnNames(table, (name) => `value ->> '${name}'`)}
    from json_each(${JSON.stringify(rows)}) where true`;
}

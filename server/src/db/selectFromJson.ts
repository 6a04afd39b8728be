import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * The source of a bulk insert, with all `rows` bound as one parameter. Drizzle's `values` holds
 * the event loop for over 100 ms on 1,000 rows. A missing field becomes null, not its default.
 */
export function selectFromJson(table: PgTable, rows: object[]): SQL {
  const definitions = Object.entries(getTableColumns(table)).map(
    ([field, column]) => `"${field}" ${column.getSQLType()}`,
  );
  return sql`select * from jsonb_to_recordset(${JSON.stringify(rows)}) as source (${sql.raw(definitions.join(', '))})`;
}

import type { Timestamp } from '@evenkeel/domain/time';
import { sql, type SQL } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** Reads as the domain's `Timestamp`; Drizzle's own string mode returns PostgreSQL's format. */
export const timestamptz = customType<{ data: Timestamp; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The SQL for a `timestamptz` as a `Timestamp` string, for queries that Drizzle does not map. */
export function formatIsoTimestamp(column: SQL): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

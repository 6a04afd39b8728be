import type { Timestamp } from '@evenkeel/domain/time';
import { customType } from 'drizzle-orm/pg-core';

/** Reads as the domain's `Timestamp`; Drizzle's own string mode returns PostgreSQL's format. */
export const timestamptz = customType<{ data: Timestamp; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

import { EPOCH, type TimeRange, type Timestamp } from '@evenkeel/domain/time';
import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** A position in a list that is ordered by time and then by id, newest first. */
export interface PageKey {
  time: Timestamp;
  id: string;
}

/** Up to `limit` rows that come after `before` in the list and are not older than `start`. */
export interface PageQuery {
  start: Timestamp;
  before: PageKey;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextKey: PageKey | null;
}

export const PAGE_SIZE = 30;
export const ALL_TIME: TimeRange = { start: EPOCH, end: '9999-01-01T00:00:00.000Z' };

/** Without `limit`, the query covers the whole range. */
export function createPageQuery(
  { start, end }: TimeRange,
  limit = 1_000_000,
  before: PageKey | null = null,
): PageQuery {
  return { start, before: before ?? { time: end, id: '' }, limit };
}

export function matchPage(
  time: SQLiteColumn,
  id: SQLiteColumn | SQL,
  { start, before }: PageQuery,
): SQL {
  return sql`${time} between ${start} and ${before.time} and (${time} < ${before.time} or ${id} < ${before.id})`;
}

export function matchTimeRange(time: SQLiteColumn, { start, end }: TimeRange): SQL {
  return sql`${time} >= ${start} and ${time} < ${end}`;
}

export function toPage<Item>(items: Item[], getKey: (item: Item) => PageKey): Page<Item> {
  const lastItem = items[PAGE_SIZE - 1];
  return { items, nextKey: lastItem ? getKey(lastItem) : null };
}

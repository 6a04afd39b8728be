import type { SyncTableName } from '@evenkeel/domain/sync';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const deviceState = sqliteTable('deviceState', {
  key: text().primaryKey(),
  json: text().notNull(),
});

export const syncCursors = sqliteTable('syncCursors', {
  tableName: text().$type<SyncTableName>().primaryKey(),
  cursor: text(),
});

import type { RecordingInfo } from '@evenkeel/domain/sleepSessions';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createPendingIndex, syncedColumns } from '../syncedColumns';

export const rings = sqliteTable(
  'rings',
  {
    ...syncedColumns,
    pairedAt: text().notNull(),
    battery: integer().notNull(),
    lastSyncAt: text(),
  },
  (table) => [createPendingIndex('rings', table)],
);

export const sleepSessions = sqliteTable(
  'sleepSessions',
  {
    ...syncedColumns,
    ringId: text().notNull(),
    start: text().notNull(),
    end: text().notNull(),
    validSec: integer().notNull(),
    avgSpo2: real().notNull(),
    minSpo2: real().notNull(),
    avgHr: real().notNull(),
    dipCount: integer().notNull(),
    score: integer(),
    recordings: text({ mode: 'json' }).$type<RecordingInfo[]>().notNull(),
    // Last, so that SQLite reads the other columns without following overflow pages.
    samples: text().notNull(),
  },
  (table) => [
    createPendingIndex('sleepSessions', table),
    index('sleepSessionsByTime').on(table.start, table.id),
  ],
);

import type { RecordingInfo } from '@evenkeel/domain/sleepSessions';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../columns';
import { createSyncedIndexes, syncedColumns } from '../syncedColumns';
import { ownerColumns, users } from './accounts';

export const kits = pgTable(
  'kits',
  {
    id: uuid().primaryKey().defaultRandom(),
    activationCodeHash: text().notNull().unique(),
    hubTokenHash: text().notNull().unique(),
    issuedAt: timestamptz().notNull(),
    /** Null until the kit is activated. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    activatedAt: timestamptz(),
  },
  (table) => [index().on(table.userId)],
);

export const rings = pgTable(
  'rings',
  {
    ...syncedColumns,
    id: text().notNull(),
    pairedAt: timestamptz().notNull(),
    battery: integer().notNull(),
    lastSyncAt: timestamptz(),
  },
  createSyncedIndexes,
);

export const sleepSessions = pgTable(
  'sleep_sessions',
  {
    ...syncedColumns,
    ringId: text().notNull(),
    start: timestamptz().notNull(),
    end: timestamptz().notNull(),
    validSec: integer().notNull(),
    avgSpo2: doublePrecision().notNull(),
    minSpo2: doublePrecision().notNull(),
    avgHr: doublePrecision().notNull(),
    dipCount: integer().notNull(),
    score: integer(),
    recordings: jsonb().$type<RecordingInfo[]>().notNull(),
    samples: text().notNull(),
  },
  createSyncedIndexes,
);

/** The last minute of a hub's HLS stream, in the database so that any process can relay it. */
export const sleepAudioFiles = pgTable(
  'sleep_audio_files',
  {
    ...ownerColumns,
    fileName: text().notNull(),
    content: bytea().notNull(),
    uploadedAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.fileName] })],
);

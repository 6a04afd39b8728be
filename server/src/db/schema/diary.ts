import type { EffectKind } from '@evenkeel/domain/effects';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { createSyncedIndexes, syncedColumns } from '../syncedColumns';

export const seizureTypes = pgTable(
  'seizure_types',
  {
    ...syncedColumns,
    label: text().notNull(),
    preset: boolean().notNull(),
    archived: boolean().notNull(),
  },
  createSyncedIndexes,
);

export const seizures = pgTable(
  'seizures',
  {
    ...syncedColumns,
    startedAt: timestamptz().notNull(),
    durationSec: integer(),
    typeId: uuid().notNull(),
    severity: integer().notNull(),
    triggers: jsonb().$type<string[]>().notNull(),
    notes: text().notNull(),
    memoId: uuid(),
    seizureCount: integer().notNull(),
    fromSleep: boolean().notNull(),
  },
  createSyncedIndexes,
);

export const effectNames = pgTable(
  'effect_names',
  {
    ...syncedColumns,
    label: text().notNull(),
    kind: text().$type<EffectKind>().notNull(),
    archived: boolean().notNull(),
  },
  createSyncedIndexes,
);

export const effectEntries = pgTable(
  'effect_entries',
  {
    ...syncedColumns,
    effectNameId: uuid().notNull(),
    severity: integer().notNull(),
    at: timestamptz().notNull(),
    medicationId: uuid(),
    seizureId: uuid(),
    notes: text().notNull(),
  },
  createSyncedIndexes,
);

export const memos = pgTable(
  'memos',
  {
    ...syncedColumns,
    title: text().notNull(),
    tag: text().notNull(),
    durationSec: integer().notNull(),
    fileUri: text().notNull(),
    remotePath: text(),
    includeInReport: boolean().notNull(),
    remindAt: timestamptz(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [...createSyncedIndexes(table), index().on(table.remindAt)],
);

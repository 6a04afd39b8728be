import type { EffectKind } from '@evenkeel/domain/effects';
import type { Memo } from '@evenkeel/domain/memos';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createPendingIndex, syncedColumns } from '../syncedColumns';

export const seizureTypes = sqliteTable(
  'seizureTypes',
  {
    ...syncedColumns,
    label: text().notNull(),
    preset: integer({ mode: 'boolean' }).notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [createPendingIndex('seizureTypes', table)],
);

export const seizures = sqliteTable(
  'seizures',
  {
    ...syncedColumns,
    startedAt: text().notNull(),
    durationSec: integer(),
    typeId: text().notNull(),
    severity: integer().notNull(),
    triggers: text({ mode: 'json' }).$type<string[]>().notNull(),
    memoId: text(),
    seizureCount: integer().notNull(),
    fromSleep: integer({ mode: 'boolean' }).notNull(),
    notes: text().notNull(),
  },
  (table) => [
    createPendingIndex('seizures', table),
    index('seizuresByTime').on(table.startedAt, table.id),
  ],
);

export const effectNames = sqliteTable(
  'effectNames',
  {
    ...syncedColumns,
    label: text().notNull(),
    kind: text().$type<EffectKind>().notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [createPendingIndex('effectNames', table)],
);

export const effectEntries = sqliteTable(
  'effectEntries',
  {
    ...syncedColumns,
    effectNameId: text().notNull(),
    severity: integer().notNull(),
    at: text().notNull(),
    medicationId: text(),
    seizureId: text(),
    notes: text().notNull(),
  },
  (table) => [
    createPendingIndex('effectEntries', table),
    index('effectEntriesByTime').on(table.at, table.id),
    index('effectEntriesBySeizure').on(table.seizureId),
    index('effectEntriesByMedication').on(table.medicationId, table.at, table.id),
  ],
);

export const memos = sqliteTable(
  'memos',
  {
    ...syncedColumns,
    title: text().notNull(),
    tag: text().$type<Memo['tag']>().notNull(),
    durationSec: integer().notNull(),
    fileUri: text().notNull(),
    remotePath: text(),
    includeInReport: integer({ mode: 'boolean' }).notNull(),
    remindAt: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    createPendingIndex('memos', table),
    index('memosByTime').on(table.createdAt, table.id),
  ],
);

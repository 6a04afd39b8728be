import type { DoseStatus } from '@evenkeel/domain/doseEvents';
import type { DoseSlot } from '@evenkeel/domain/medications';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createPendingIndex, syncedColumns } from '../syncedColumns';

export const medications = sqliteTable(
  'medications',
  {
    ...syncedColumns,
    name: text().notNull(),
    termCode: text(),
    unit: text().notNull(),
    form: text().notNull(),
    startDate: text().notNull(),
    endDate: text(),
    smsReminder: integer({ mode: 'boolean' }).notNull(),
    asNeeded: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [createPendingIndex('medications', table)],
);

export const medicationSchedules = sqliteTable(
  'medicationSchedules',
  {
    ...syncedColumns,
    medicationId: text().notNull(),
    effectiveAt: text().notNull(),
    strength: real().notNull(),
    weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
    active: integer({ mode: 'boolean' }).notNull(),
    slots: text({ mode: 'json' }).$type<DoseSlot[]>().notNull(),
  },
  (table) => [createPendingIndex('medicationSchedules', table)],
);

export const doseEvents = sqliteTable(
  'doseEvents',
  {
    ...syncedColumns,
    medicationId: text().notNull(),
    scheduledAt: text().notNull(),
    status: text().$type<DoseStatus>().notNull(),
    actedAt: text(),
    localDate: text(),
    slotId: text(),
    doseAmount: real(),
    seizureId: text(),
  },
  (table) => [
    createPendingIndex('doseEvents', table),
    index('doseEventsByActionTime').on(table.actedAt, table.id),
    index('doseEventsByScheduledTime').on(table.scheduledAt),
    index('doseEventsBySlot').on(
      table.medicationId,
      table.localDate,
      table.slotId,
      table.status,
      table.deleted,
    ),
    index('doseEventsBySeizure').on(table.seizureId),
  ],
);

/** A cache of every scheduled dose up to 7 days ahead. It is never synced. */
export const plannedDoses = sqliteTable(
  'plannedDoses',
  {
    medicationId: text().notNull(),
    localDate: text().notNull(),
    slotId: text().notNull(),
    scheduledAt: text().notNull(),
    doseAmount: real().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.medicationId, table.localDate, table.slotId] }),
    index('plannedDosesByTime').on(table.scheduledAt),
  ],
);

/** What each medication's `plannedDoses` were computed from, to find the part to rebuild. */
export const dosePlans = sqliteTable('dosePlans', {
  medicationId: text().primaryKey(),
  timelineJson: text().notNull(),
  endDate: text().notNull(),
});

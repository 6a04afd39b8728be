import type { DoseStatus } from '@evenkeel/domain/doseEvents';
import type { DoseSlot } from '@evenkeel/domain/medications';
import {
  boolean,
  date,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { createSyncedIndexes, syncedColumns } from '../syncedColumns';
import { ownerColumns } from './accounts';

export const medications = pgTable(
  'medications',
  {
    ...syncedColumns,
    name: text().notNull(),
    termCode: text(),
    unit: text().notNull(),
    form: text().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    smsReminder: boolean().notNull(),
    asNeeded: boolean().notNull(),
  },
  createSyncedIndexes,
);

export const medicationSchedules = pgTable(
  'medication_schedules',
  {
    ...syncedColumns,
    medicationId: uuid().notNull(),
    effectiveAt: timestamptz().notNull(),
    strength: doublePrecision().notNull(),
    weekdays: jsonb().$type<number[]>().notNull(),
    active: boolean().notNull(),
    slots: jsonb().$type<DoseSlot[]>().notNull(),
  },
  createSyncedIndexes,
);

export const doseEvents = pgTable(
  'dose_events',
  {
    ...syncedColumns,
    medicationId: uuid().notNull(),
    scheduledAt: timestamptz().notNull(),
    status: text().$type<DoseStatus>().notNull(),
    actedAt: timestamptz(),
    localDate: date(),
    slotId: text(),
    doseAmount: doublePrecision(),
    seizureId: uuid(),
  },
  createSyncedIndexes,
);

/** A cache of the doses around now, rebuilt from the schedules. It is never synced. */
export const plannedDoses = pgTable(
  'planned_doses',
  {
    ...ownerColumns,
    id: uuid().notNull(),
    medicationId: uuid().notNull(),
    localDate: date().notNull(),
    slotId: text().notNull(),
    scheduledAt: timestamptz().notNull(),
    doseAmount: doublePrecision().notNull(),
    isTexted: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.scheduledAt, table.userId),
  ],
);

/** When each user's `plannedDoses` were last rebuilt. */
export const dosePlans = pgTable(
  'dose_plans',
  {
    ...ownerColumns,
    plannedAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] }), index().on(table.plannedAt)],
);

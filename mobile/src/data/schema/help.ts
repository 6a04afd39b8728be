import type { Caregiver } from '@evenkeel/domain/caregivers';
import type { HelpDelivery } from '@evenkeel/domain/helpRequests';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns } from '../syncedColumns';

export const caregivers = sqliteTable('caregivers', {
  ...syncedColumns,
  name: text().notNull(),
  phone: text().notNull(),
  relationship: text().notNull(),
  receivesHelp: integer({ mode: 'boolean' }).notNull(),
  receivesMissedDose: integer({ mode: 'boolean' }).notNull(),
  status: text().$type<Caregiver['status']>().notNull(),
});

export const helpRequests = sqliteTable(
  'helpRequests',
  {
    ...syncedColumns,
    sentAt: text().notNull(),
    lat: real(),
    lng: real(),
    deliveries: text({ mode: 'json' }).$type<HelpDelivery[]>().notNull(),
    cancelled: integer({ mode: 'boolean' }).notNull(),
    locationShared: integer({ mode: 'boolean' }).notNull(),
    historyOnly: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('helpRequestsByTime').on(table.sentAt, table.id)],
);

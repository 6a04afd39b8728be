import type { Caregiver } from '@evenkeel/domain/caregivers';
import type { HelpDelivery } from '@evenkeel/domain/helpRequests';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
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

export const caregivers = pgTable(
  'caregivers',
  {
    ...syncedColumns,
    name: text().notNull(),
    phone: text().notNull(),
    relationship: text().notNull(),
    receivesHelp: boolean().notNull(),
    receivesMissedDose: boolean().notNull(),
    status: text().$type<Caregiver['status']>().notNull(),
    invitedAt: timestamptz(),
    /** Kept through an opt-out, so that START restores the earlier status. */
    confirmedAt: timestamptz(),
  },
  (table) => [...createSyncedIndexes(table), index().on(table.phone)],
);

export const helpRequests = pgTable(
  'help_requests',
  {
    ...syncedColumns,
    sentAt: timestamptz().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    locatedAt: timestamptz(),
    deliveries: jsonb().$type<HelpDelivery[]>().notNull().default([]),
    cancelled: boolean().notNull().default(false),
    locationShared: boolean().notNull().default(false),
    historyOnly: boolean().notNull().default(false),
  },
  (table) => [...createSyncedIndexes(table), index().on(table.sentAt).where(isNotNull(table.lat))],
);

/** One help text to one caregiver, kept while its location link is valid. */
export const helpRecipients = pgTable(
  'help_recipients',
  {
    ...ownerColumns,
    helpRequestId: uuid().notNull(),
    caregiverId: uuid().notNull(),
    phone: text().notNull(),
    /** The `deduplicationKey` of the text in `smsMessages`. */
    messageKey: text().notNull(),
    tokenHash: text().notNull().unique(),
    answeredAt: timestamptz(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.helpRequestId, table.caregiverId] }),
    index().on(table.phone),
  ],
);

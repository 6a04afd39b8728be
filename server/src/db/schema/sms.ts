import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { ownerColumns, users } from './accounts';

export type SmsKind =
  | 'help'
  | 'all_clear'
  | 'phone_code'
  | 'invitation'
  | 'reply'
  | 'consent_reply'
  | 'dose_reminder'
  | 'missed_dose_alert'
  | 'missed_dose_correction'
  | 'memo_reminder';

/** In forward order: a status is only ever replaced by a later one. `pending` is not yet sent. */
export const smsStatus = pgEnum('sms_status', [
  'pending',
  'capped',
  'cancelled',
  'queued',
  'sent',
  'failed',
  'delivered',
]);
export type SmsStatus = (typeof smsStatus.enumValues)[number];

/** The transactional outbox. */
export const smsMessages = pgTable(
  'sms_messages',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** Null for a reply that belongs to a phone number and not to one account. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<SmsKind>().notNull(),
    recipient: text().notNull(),
    /** What the text is about, such as a help request's id or a dose time. */
    subject: text().notNull(),
    deduplicationKey: text().notNull().unique(),
    body: text().notNull(),
    /** The doses that a reminder or alert covers. */
    doseIds: uuid().array(),
    urgent: boolean().notNull(),
    status: smsStatus().notNull().default('pending'),
    attemptCount: integer().notNull().default(0),
    createdAt: timestamptz().notNull(),
    /** The earliest time of the next claim. A claim moves it forward, which is the lease. */
    availableAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    index()
      .on(table.urgent, table.availableAt)
      .where(sql`${table.status} = 'pending'`),
    index().on(table.createdAt),
    index('sms_messages_with_body_index')
      .on(table.createdAt)
      .where(sql`${table.body} <> ''`),
    index().on(table.userId),
    index().on(table.recipient),
  ],
);

export const smsDailyCounts = pgTable(
  'sms_daily_counts',
  {
    ...ownerColumns,
    localDate: date().notNull(),
    messageCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.localDate] })],
);

/** Keyed by number alone, so an opt-out outlives any contact or account. */
export const smsOptOuts = pgTable('sms_opt_outs', {
  phone: text().primaryKey(),
  optedOutAt: timestamptz().notNull(),
});

import type { Profile } from '@evenkeel/domain/profile';
import type { TimeZoneChange } from '@evenkeel/domain/timeZoneHistory';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Null once the account is deleted, so that the address can sign up again. */
  email: text().unique(),
  /** The latest sync revision assigned to any of the user's rows. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
  premium: boolean().notNull().default(false),
  createdAt: timestamptz().notNull(),
  deletedAt: timestamptz(),
});

/** Spread into every table that holds a user's data, so that erasing the user erases the rows. */
export const ownerColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const profiles = pgTable('profiles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  displayName: text().notNull(),
  phone: text().notNull(),
  stateCode: text().notNull(),
  timeZone: text().notNull(),
  timeZoneHistory: jsonb().$type<TimeZoneChange[]>().notNull(),
  disclaimerAcceptedAt: timestamptz().notNull(),
  helpMode: text().$type<Profile['helpMode']>().notNull(),
  reminderChannel: text().$type<Profile['reminderChannel']>().notNull(),
  notificationsDenied: boolean().notNull(),
  showMedicationNames: boolean().notNull(),
  smsConsentAt: timestamptz(),
  phoneVerified: boolean().notNull().default(false),
  smsCappedDate: date(),
});

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), ...ownerColumns, createdAt: timestamptz().notNull() },
  (table) => [index().on(table.userId)],
);

export const verificationCodes = pgTable('verification_codes', {
  subjectHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamptz().notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: timestamptz().notNull(),
});

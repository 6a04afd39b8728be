import type { Profile } from '@evenkeel/domain/profile';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { profiles, users } from '../../db/schema/accounts';
import { smsOptOuts } from '../../db/schema/sms';
import { createNotFoundError, HttpError } from '../../http/errors';

export type ProfileRow = typeof profiles.$inferSelect;

export async function findProfile(
  { db, config }: ServerContext,
  userId: string,
): Promise<Profile | null> {
  const [row] = await db
    .select({ profile: profiles, user: users, optedOutAt: smsOptOuts.optedOutAt })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .leftJoin(smsOptOuts, eq(smsOptOuts.phone, profiles.phone))
    .where(eq(profiles.userId, userId));
  if (!row?.user.email) return null;
  return {
    ...row.profile,
    id: userId,
    email: row.user.email,
    createdAt: row.user.createdAt,
    premium: row.user.premium,
    supportContact: row.user.premium ? (config.SUPPORT_CONTACT ?? config.MAIL_FROM) : null,
    smsOptedOut: row.optedOutAt !== null,
  };
}

export async function getProfile(context: ServerContext, userId: string): Promise<Profile> {
  const profile = await findProfile(context, userId);
  if (!profile) throw createNotFoundError('Profile');
  return profile;
}

export async function findProfileRow(
  db: Database,
  userId: string,
): Promise<ProfileRow | undefined> {
  const [profile] = await db.select().from(profiles).where(eq(profiles.userId, userId));
  return profile;
}

/** For an operation that needs the owner's name, number or time zone. */
export async function getProfileRow(db: Database, userId: string): Promise<ProfileRow> {
  const profile = await findProfileRow(db, userId);
  if (!profile) {
    throw new HttpError(
      409,
      'profile_required',
      'The account has no profile: call PUT /profile first',
    );
  }
  return profile;
}

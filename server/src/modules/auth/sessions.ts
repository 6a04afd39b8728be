import type { Credentials } from '@evenkeel/domain/auth';
import type { Timestamp } from '@evenkeel/domain/time';
import { and, eq, isNull } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database';
import { sessions, users } from '../../db/schema/accounts';
import { generateToken, hashSecret } from './secrets';

export interface SessionUser {
  id: string;
  premium: boolean;
}

/** Creates the user on the first sign-in. */
export async function createSession(
  db: Database,
  email: string,
  now: Timestamp,
): Promise<Credentials> {
  const { userId } = getFirstRow(
    await db
      .insert(users)
      .values({ email, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ userId: users.id }),
  );
  const token = generateToken();
  await db.insert(sessions).values({ tokenHash: hashSecret(token), userId, createdAt: now });
  return { token, userId };
}

export async function findSessionUser(
  db: Database,
  token: string,
): Promise<SessionUser | undefined> {
  const [user] = await db
    .select({ id: users.id, premium: users.premium })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, hashSecret(token)), isNull(users.deletedAt)));
  return user;
}

export async function revokeSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashSecret(token)));
}

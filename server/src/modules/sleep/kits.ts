import { randomInt } from 'node:crypto';
import {
  ACTIVATION_CODE_ALPHABET,
  ACTIVATION_CODE_LENGTH,
  normalizeActivationCode,
} from '@evenkeel/domain/kits';
import type { Timestamp } from '@evenkeel/domain/time';
import { and, eq, isNull, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { kits } from '../../db/schema/sleep';
import { HttpError } from '../../http/errors';
import { enforceRateLimit } from '../auth/rateLimits';
import { generateToken, hashSecret } from '../auth/secrets';
import { runUserTransaction } from '../sync/revisions';

export interface KitSecrets {
  activationCode: string;
  hubToken: string;
}

export function generateKitSecrets(): KitSecrets {
  const characters = Array.from(
    { length: ACTIVATION_CODE_LENGTH },
    () => ACTIVATION_CODE_ALPHABET[randomInt(ACTIVATION_CODE_ALPHABET.length)],
  );
  return {
    activationCode: characters.join('').replace(/.{4}(?!$)/g, '$&-'),
    hubToken: generateToken(),
  };
}

export async function storeKit(
  db: Database,
  { activationCode, hubToken }: KitSecrets,
  now: Timestamp,
): Promise<void> {
  await db
    .insert(kits)
    .values({
      activationCodeHash: hashSecret(normalizeActivationCode(activationCode)),
      hubTokenHash: hashSecret(hubToken),
      issuedAt: now,
    })
    .onConflictDoNothing();
}

/** The account that activated a kit can repeat the call, in case the response was lost. */
export async function activateKit(
  context: ServerContext,
  userId: string,
  code: string,
): Promise<void> {
  await enforceRateLimit(context.db, 'activationsPerUser', userId, context.clock.getNow());
  await runUserTransaction(context, userId, async ({ tx, now }) => {
    const { rowCount } = await tx
      .update(kits)
      .set({ userId, activatedAt: now })
      .where(
        and(
          eq(kits.activationCodeHash, hashSecret(normalizeActivationCode(code))),
          or(isNull(kits.userId), eq(kits.userId, userId)),
        ),
      );
    if (rowCount === 0) {
      throw new HttpError(
        400,
        'invalid_activation_code',
        'Unknown or already used activation code',
      );
    }
    await tx.update(users).set({ premium: true }).where(eq(users.id, userId));
  });
}

export async function findHubOwnerId(db: Database, hubToken: string): Promise<string | undefined> {
  const [owner] = await db
    .select({ id: users.id })
    .from(kits)
    .innerJoin(users, eq(users.id, kits.userId))
    .where(
      and(
        eq(kits.hubTokenHash, hashSecret(hubToken)),
        eq(users.premium, true),
        isNull(users.deletedAt),
      ),
    );
  return owner?.id;
}

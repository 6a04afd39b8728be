import type { ServerContext } from '@evenkeel/server/context';
import { users } from '@evenkeel/server/db/schema/accounts';
import { eraseDeletedAccounts } from '@evenkeel/server/modules/account/deletion';
import { storeKit } from '@evenkeel/server/modules/sleep/kits';
import { eq } from 'drizzle-orm';
import { createDemoSettings } from './diarySettings';
import { seedAccount } from './seedAccount';

export const DEMO_EMAIL = 'demo@example.com';
export const DEMO_KIT = { activationCode: 'DEMO-USED-0001', hubToken: 'demo-hub-token' };
/** Not activated, for trying the sleep tier on a new account. */
export const SPARE_KIT = { activationCode: 'DEMO-DEMO-DEMO', hubToken: 'spare-hub-token' };

export async function ensureDemoAccount(context: ServerContext): Promise<void> {
  const now = context.clock.getNow();
  // A demo account that was just deleted still holds its kit.
  await eraseDeletedAccounts(context);
  await storeKit(context.db, SPARE_KIT, now);
  if ((await context.db.$count(users, eq(users.email, DEMO_EMAIL))) > 0) return;
  await seedAccount(
    context,
    DEMO_EMAIL,
    DEMO_KIT,
    createDemoSettings(now, Intl.DateTimeFormat().resolvedOptions().timeZone),
  );
}

import { Readable } from 'node:stream';
import { buildToneAudio } from '@evenkeel/dev-app/fakes/toneAudio';
import type { Credentials } from '@evenkeel/domain/auth';
import { memoSchema } from '@evenkeel/domain/memos';
import { profileInputSchema } from '@evenkeel/domain/profile';
import { getSyncBatchSize, PUSH_TABLE_NAMES } from '@evenkeel/domain/sync';
import type { ServerContext } from '@evenkeel/server/context';
import { profiles } from '@evenkeel/server/db/schema/accounts';
import { caregivers } from '@evenkeel/server/db/schema/help';
import { createSession } from '@evenkeel/server/modules/auth/sessions';
import { storeMemoAudio } from '@evenkeel/server/modules/memos/files';
import { saveProfile } from '@evenkeel/server/modules/profile/saveProfile';
import { activateKit, storeKit, type KitSecrets } from '@evenkeel/server/modules/sleep/kits';
import { pushRows } from '@evenkeel/server/modules/sync/push';
import {
  createRowVersion,
  runUserTransaction,
  type UserTransaction,
} from '@evenkeel/server/modules/sync/revisions';
import { eq } from 'drizzle-orm';
import { createRowBase, type DiarySettings } from './diarySettings';
import { generateDiary } from './generateDiary';

const CAREGIVERS = [
  { name: 'Alex', relationship: 'Partner', phone: '+12025550102', receivesMissedDose: true },
  { name: 'Jordan', relationship: 'Sister', phone: '+12025550103', receivesMissedDose: false },
];

async function seedContacts(transaction: UserTransaction, settings: DiarySettings): Promise<void> {
  const { tx, userId, now } = transaction;
  await saveProfile(
    transaction,
    profileInputSchema.parse({
      displayName: 'Sam Rivera',
      phone: '+12025550101',
      stateCode: 'NY',
      timeZone: settings.timeZone,
      disclaimerAcceptedAt: now,
    }),
  );
  await tx
    .update(profiles)
    .set({ phoneVerified: true, smsConsentAt: now })
    .where(eq(profiles.userId, userId));
  for (const caregiver of CAREGIVERS) {
    const version = await createRowVersion(transaction);
    await tx.insert(caregivers).values({
      ...createRowBase(settings),
      ...version,
      ...caregiver,
      userId,
      receivesHelp: true,
      status: 'confirmed',
      confirmedAt: now,
    });
  }
}

/** Creates a premium account with two confirmed caregivers and a generated diary. */
export async function seedAccount(
  context: ServerContext,
  email: string,
  kit: KitSecrets,
  settings: DiarySettings,
): Promise<Credentials> {
  const credentials = await createSession(context.db, email, settings.now);
  const { userId } = credentials;
  await runUserTransaction(context, userId, (transaction) => seedContacts(transaction, settings));
  await storeKit(context.db, kit, settings.now);
  await activateKit(context, userId, kit.activationCode);

  const diary = generateDiary(settings);
  for (const tableName of PUSH_TABLE_NAMES) {
    const batchSize = getSyncBatchSize(tableName);
    for (let offset = 0; offset < diary[tableName].length; offset += batchSize) {
      const { rejectedRows } = await pushRows(
        context,
        userId,
        tableName,
        diary[tableName].slice(offset, offset + batchSize),
      );
      if (rejectedRows[0]) {
        throw new Error(
          `Generated row rejected: tableName=${tableName}, reason=${rejectedRows[0].reason}`,
        );
      }
    }
  }
  for (const { id, durationSec } of memoSchema.array().parse(diary.memos)) {
    await storeMemoAudio(context, userId, id, Readable.from([buildToneAudio(durationSec)]));
  }
  return credentials;
}

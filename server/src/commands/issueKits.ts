import { parseTypedNumber } from '@evenkeel/domain/fields';
import { systemClock } from '../adapters/systemClock';
import { databaseConfigSchema, parseConfig } from '../config';
import { connectDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { createLogger } from '../logger';
import { generateKitSecrets, storeKit } from '../modules/sleep/kits';
import { runCommand } from './runCommand';

const MAX_KIT_COUNT = 10_000;

runCommand(async () => {
  const countText = process.argv[2] ?? '1';
  const kitCount = parseTypedNumber(countText);
  if (!kitCount || !Number.isInteger(kitCount) || kitCount > MAX_KIT_COUNT) {
    throw new Error(
      `Invalid COUNT: expected a whole number from 1 to ${MAX_KIT_COUNT}, received "${countText}"`,
    );
  }
  const config = parseConfig(databaseConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL, process.stderr);
  const db = connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase({ db, logger });

  const kits = Array.from({ length: kitCount }, generateKitSecrets);
  for (const kit of kits) await storeKit(db, kit, systemClock.getNow());
  await db.$client.end();
  console.log(JSON.stringify(kits, null, 2));
});

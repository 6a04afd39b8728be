import { randomUUID } from 'node:crypto';
import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  replaceDatabaseName,
} from '@evenkeel/dev-server/databaseAdmin';

export function generateTestDatabaseUrl() {
  return replaceDatabaseName(DEV_DATABASE_URL, `evenkeel_test_${randomUUID().slice(0, 8)}`);
}

export async function createTestDatabase() {
  const databaseUrl = generateTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase } from '@evenkeel/dev-server/databaseAdmin';
import { FakeClock } from '@evenkeel/dev-server/fakes/FakeClock';
import { FakeMailer } from '@evenkeel/dev-server/fakes/FakeMailer';
import { FakeSmsSender } from '@evenkeel/dev-server/fakes/FakeSmsSender';
import { createDiskFileStorage } from '@evenkeel/server/adapters/fileStorage';
import { buildApp } from '@evenkeel/server/app';
import { appConfigSchema, parseConfig } from '@evenkeel/server/config';
import { closeServerContext, createServerContext } from '@evenkeel/server/context';
import { migrateDatabase } from '@evenkeel/server/db/migrate';
import { JOBS } from '@evenkeel/server/jobs';
import { createLogger } from '@evenkeel/server/logger';
import { generateKitSecrets, storeKit } from '@evenkeel/server/modules/sleep/kits';
import { startSmsDispatcher } from '@evenkeel/server/modules/sms/dispatcher';
import { TEST_NOW, WEBHOOK_SECRET } from './builders';
import { createTestDatabase } from './testDatabase';
import { waitUntil } from './waitUntil';

/** The real server on a database of its own, with fake adapters and no workers running. */
export async function createTestServer(adapterOverrides = {}) {
  const databaseUrl = await createTestDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'evenkeel-test-'));
  const logLines = [];
  const config = parseConfig(appConfigSchema, {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://evenkeel.example',
    SMS_WEBHOOK_SECRET: WEBHOOK_SECRET,
    MAIL_FROM: 'hello@evenkeel.example',
    SUPPORT_CONTACT: 'support@evenkeel.example',
  });
  const adapters = {
    clock: new FakeClock(TEST_NOW),
    mailer: new FakeMailer(),
    smsSender: new FakeSmsSender(),
    fileStorage: createDiskFileStorage(storageDirectory),
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    ...adapterOverrides,
  };
  const context = createServerContext(config, adapters);
  await migrateDatabase(context);
  const app = await buildApp(context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const queryRows = async (statement, params = undefined) =>
    (await context.db.$client.query(statement, params)).rows;

  return {
    ...adapters,
    context,
    url,
    fetch,
    databaseUrl,
    storageDirectory,
    logLines,
    queryRows,
    /** Runs the dispatcher until no text is due. */
    async sendDueTexts() {
      const dueTextQuery = `select id from sms_messages where status = 'pending' and available_at <= $1`;
      const isIdle = async () =>
        (await queryRows(dueTextQuery, [adapters.clock.getNow()])).length === 0;
      if (await isIdle()) return;
      const stopDispatcher = startSmsDispatcher(context);
      await waitUntil(isIdle).finally(stopDispatcher);
    },
    /** Moves the clock to `time`, runs every periodic job once, and sends the texts. */
    async runJobsAt(time) {
      adapters.clock.setNow(time);
      for (const job of Object.values(JOBS)) await job(context, time);
      await this.sendDueTexts();
    },
    async listStoredFiles() {
      const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
    async issueKit() {
      const kit = generateKitSecrets();
      await storeKit(context.db, kit, adapters.clock.getNow());
      return kit;
    },
    async reset() {
      await queryRows(`delete from users; delete from kits; delete from sms_messages;
        delete from sms_opt_outs; delete from rate_limits; delete from verification_codes`);
      await rm(storageDirectory, { recursive: true, force: true });
      await mkdir(storageDirectory);
      adapters.clock.setNow(TEST_NOW);
      Object.assign(adapters.mailer, new FakeMailer());
      Object.assign(adapters.smsSender, new FakeSmsSender());
      logLines.length = 0;
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await closeServerContext(context);
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}

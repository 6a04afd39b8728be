import { spawnSync } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';
import { dropDatabase } from '@evenkeel/dev-server/databaseAdmin';
import { extendDosePlans } from '@evenkeel/server/modules/doses/planning';
import { ALEX_PHONE, buildSeizure } from '../support/builders';
import { fetchText, stopProcess } from '../support/childProcesses';
import { seedReminderSpike } from '../support/reminderSpike';
import { MAIN_ARGUMENTS, setUpServerProcesses } from '../support/serverProcesses';
import { setUpServer } from '../support/setUpServer';
import { setUpServices } from '../support/setUpServices';
import { createTestDatabase } from '../support/testDatabase';
import { createTestPhone, saveLocalRow } from '../support/testPhone';
import { createTestServer } from '../support/testServer';
import { createTestUser } from '../support/testUser';
import { addConfirmedCaregiver, postHelpRequest } from '../support/texts';
import { waitUntil } from '../support/waitUntil';

jest.setTimeout(180_000);
const RECOVERY_TIMEOUT_MS = 90_000;

// The test server shares the processes' database and runs no worker. It only arranges data.
const server = setUpServer(createTestServer);
const signInPhone = setUpServices(server);
const { gateway, startServerProcess } = setUpServerProcesses(server);

beforeEach(() => server.clock.setNow(new Date().toISOString()));

async function planSpike(userCount, cappedUserCount = 0) {
  const now = server.clock.getNow();
  await seedReminderSpike(server, userCount, `${now.slice(0, 16)}:00.000Z`, 'America/Phoenix');
  await server.queryRows(
    'insert into sms_daily_counts select id, day, 20 from (select id from users limit $1) capped, generate_series(current_date - 1, current_date + 1, $2) day',
    [cappedUserCount, '1 day'],
  );
  await extendDosePlans(server.context, now);
}

function startReminderJob() {
  return server.queryRows(`select graphile_worker.add_job('queueDoseReminders')`);
}

function dropProcessConnections() {
  return server.queryRows(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'server-process'`);
}

function countRecipients() {
  return new Set(gateway.sentTexts.map(({ to }) => to)).size;
}

test('names each missing setting and exits', () => {
  const { status, stderr } = spawnSync(process.execPath, MAIN_ARGUMENTS, {
    env: {},
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toMatch(
    /^Invalid environment: DATABASE_URL is missing;.*SMTP_URL is missing.*\n$/,
  );
});

test('two processes that start together on an empty database both come up', async () => {
  const databaseUrl = await createTestDatabase();

  const processes = await Promise.all([
    startServerProcess(databaseUrl),
    startServerProcess(databaseUrl),
  ]);

  const healthTexts = await Promise.all(processes.map(({ url }) => fetchText(`${url}/health`)));
  await dropDatabase(databaseUrl);
  expect(healthTexts).toEqual(Array(2).fill(expect.stringContaining('"database":"up"')));
});

test('SIGTERM ends the process cleanly', async () => {
  const { childProcess } = await startServerProcess();

  expect(await stopProcess(childProcess, 'SIGTERM')).toBe(0);
});

test('a help text still goes when the process that claimed it is killed', async () => {
  const user = await createTestUser(server);
  await addConfirmedCaregiver(server, user);
  await postHelpRequest(user);
  gateway.isHanging = true;
  const { childProcess } = await startServerProcess();
  await waitUntil(() => gateway.requestCount > 0);

  await stopProcess(childProcess);
  gateway.isHanging = false;
  await startServerProcess();

  await waitUntil(() => gateway.sentTexts.length > 0, RECOVERY_TIMEOUT_MS);
  expect(gateway.sentTexts).toMatchObject([
    { to: ALEX_PHONE, text: expect.stringContaining('needs help') },
  ]);
});

test('killing one of two processes in a reminder spike loses no text and exceeds no cap', async () => {
  gateway.isHanging = true;
  const [{ childProcess }] = await Promise.all([startServerProcess(), startServerProcess()]);
  await planSpike(3100, 100);

  await Promise.all([startReminderJob(), startReminderJob()]);
  // One process sends at most 100 texts at once, so by now both hold claims.
  await waitUntil(() => gateway.requestCount >= 200, RECOVERY_TIMEOUT_MS);
  await stopProcess(childProcess);
  gateway.isHanging = false;

  await startReminderJob();
  const settledTextQuery = `select id from sms_messages where status <> 'pending'`;
  await waitUntil(
    async () => (await server.queryRows(settledTextQuery)).length === 3100,
    RECOVERY_TIMEOUT_MS,
  );

  expect(countRecipients()).toBe(3000);
});

test('dropping the database connections during sync loses no row', async () => {
  const { url } = await startServerProcess();
  const user = await createTestUser(server);
  const phone = createTestPhone(server);
  const device = await signInPhone(user, phone);
  phone.interceptRequest = (route, _forwardRequest, options) =>
    fetch(url + route.split(' ')[1], options);

  for (let index = 0; index < 40; index++) {
    await saveLocalRow(device, 'seizures', buildSeizure());
    await Promise.all([device.sync.requestSync(), delay(index).then(dropProcessConnections)]);
  }
  await waitUntil(() => device.sync.requestSync());

  expect(await user.pullRows('seizures')).toHaveLength(40);
});

test('jobs and texts resume by themselves after the connections drop', async () => {
  await startServerProcess();
  await delay(1000);
  await dropProcessConnections();

  await planSpike(1);
  await startReminderJob();

  expect(await waitUntil(countRecipients, RECOVERY_TIMEOUT_MS)).toBe(1);
});

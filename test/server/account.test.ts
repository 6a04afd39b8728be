import { createDemoSettings } from '@evenkeel/dev-server/demo/diarySettings';
import { seedAccount } from '@evenkeel/dev-server/demo/seedAccount';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@evenkeel/domain/time';
import { EXPORT_TABLES } from '@evenkeel/server/modules/account/exportTables';
import { getTableName } from 'drizzle-orm';
import { unzipSync } from 'fflate';
import { buildSeizure, NEW_YORK, parseLocalTime, TEST_NOW } from '../support/builders';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { createTestUser, sendRequest } from '../support/testUser';
import { endUndoWindow, getLocationPath, postHelpRequest } from '../support/texts';

const server = setUpServer(createTestServer);

const REASONS_BY_UNEXPORTED_TABLE = {
  sessions: 'secret',
  verification_codes: 'secret',
  help_recipients: 'secret; its outcome is in helpRequests',
  rate_limits: 'counter',
  sms_daily_counts: 'counter',
  sms_opt_outs: 'belongs to a phone number, not to an account',
  planned_doses: 'cache of the schedules',
  dose_plans: 'cache of the schedules',
  sleep_audio_files: 'kept for one minute',
};

let user;

/** An account with rows in every table that an account can have rows in. */
beforeEach(async () => {
  const email = 'sam@example.com';
  const kit = await server.issueKit();
  await seedAccount(server.context, email, kit, {
    ...createDemoSettings(TEST_NOW, NEW_YORK),
    nightCount: 2,
  });
  user = await createTestUser(server, { email, profile: null });
  await sendRequest(server, 'PUT', '/hub/audio/live0.ts', {
    token: kit.hubToken,
    body: Buffer.from('segment'),
  });
  await user.sendRequest('POST', '/phone/request');
  await postHelpRequest(user, { lat: 40.7128, lng: -74.006 });
  await endUndoWindow(server);
});

async function listTableNames() {
  return (
    await server.queryRows(`select tablename from pg_tables where schemaname = 'public' order by 1`)
  ).map((row) => row.tablename);
}

async function listEmptyTables() {
  const emptyTables = [];
  for (const tableName of await listTableNames()) {
    if ((await server.queryRows(`select from ${tableName} limit 1`)).length === 0) {
      emptyTables.push(tableName);
    }
  }
  return emptyTables;
}

async function exportFiles(session = user) {
  const files = unzipSync((await session.sendRequest('GET', '/export')).bytes);
  return Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes).toString()]),
  );
}

test('the fixture fills every table that an account can have rows in', async () => {
  expect(await listEmptyTables()).toEqual(['sms_opt_outs']);
});

describe('the export', () => {
  test('has rows of every table in the schema that has no reason to be left out', async () => {
    const files = await exportFiles();

    const exportedTables = EXPORT_TABLES.filter(
      ({ name }) => JSON.parse(files[`json/${name}.json`]).length > 0,
    ).map(({ table }) => getTableName(table));
    expect(new Set([...exportedTables, ...Object.keys(REASONS_BY_UNEXPORTED_TABLE)])).toEqual(
      new Set(await listTableNames()),
    );
  });

  test('has every row of a table that spans several batches, without tombstones', async () => {
    await user.pushRows(
      'seizures',
      Array.from({ length: 1000 }, (_, index) => buildSeizure({ deleted: index === 0 })),
    );

    const seizures = JSON.parse((await exportFiles())['json/seizures.json']);

    expect(new Set(seizures.map(({ id }) => id)).size).toBe(120 + 999);
  });

  test('has the memo audio under readable names', async () => {
    const audioNames = Object.keys(await exportFiles()).filter((name) => name.startsWith('memos/'));

    expect(audioNames).toEqual(
      Array(3).fill(expect.stringMatching(/^memos\/\d{4}-\d\d-\d\d [\w ]+\.m4a$/)),
    );
  });

  test('keeps a formula as text in CSV, and a negative number as a number', async () => {
    await user.pushRows('seizures', [buildSeizure({ notes: '=SUM(1,"2")' })]);

    const files = await exportFiles();

    expect(files['csv/seizures.csv']).toContain(`"'=SUM(1,""2"")"`);
    expect(files['csv/helpRequests.csv']).toMatch(/,"?-74\.006"?,/);
  });

  test('names audio that is missing from storage, and has everything else', async () => {
    await server.fileStorage.removePath('users');

    const names = Object.keys(await exportFiles());

    expect(names.filter((name) => name.endsWith('.missing.txt'))).toHaveLength(3);
  });

  test('is the same from a second phone', async () => {
    const secondSession = await createTestUser(server, { email: user.email, profile: null });

    expect(await exportFiles(secondSession)).toEqual(await exportFiles());
  });

  test("has nothing of another user's", async () => {
    const files = await exportFiles(await createTestUser(server, { profile: null }));

    const nonEmptyNames = EXPORT_TABLES.map(({ name }) => name).filter(
      (name) => JSON.parse(files[`json/${name}.json`]).length > 0,
    );
    expect(nonEmptyNames).toEqual(['account']);
  });
});

describe('deleting the account', () => {
  test('revokes its tokens at once', async () => {
    await user.sendRequest('DELETE', '/account');

    expect((await user.sendRequest('GET', '/sync/status')).status).toBe(401);
  });

  test('ends its location links at once', async () => {
    await user.sendRequest('DELETE', '/account');

    expect((await sendRequest(server, 'GET', getLocationPath(server))).status).toBe(404);
  });

  test('stops queued and future texts', async () => {
    await postHelpRequest(user);
    server.smsSender.messages.length = 0;

    await user.sendRequest('DELETE', '/account');
    await endUndoWindow(server);
    await server.runJobsAt(parseLocalTime('2027-02-01 08:00'));

    expect(server.smsSender.messages).toEqual([]);
  });

  test('leaves no row in any table, and no file, once the jobs have run', async () => {
    await user.sendRequest('DELETE', '/account');

    await server.runJobsAt(addMilliseconds(TEST_NOW, DAY_MS));

    expect(await listEmptyTables()).toEqual(await listTableNames());
    expect(await server.listStoredFiles()).toEqual([]);
  });

  test('lets the address start again with an empty account', async () => {
    await user.sendRequest('DELETE', '/account');

    const newUser = await createTestUser(server, { email: user.email });

    expect(await newUser.pullRows('seizures')).toEqual([]);
  });
});

test.each([
  ['sleep audio', MINUTE_MS, 'sleep_audio_files'],
  ['an expired code', 10 * MINUTE_MS, 'verification_codes'],
  ['a position', 2 * HOUR_MS, 'help_requests where lat is not null'],
  ["a text's body", DAY_MS, `sms_messages where kind = 'help' and body <> ''`],
  ["a text's record", 30 * DAY_MS, `sms_messages where kind = 'help'`],
])('%s is erased after %i ms, and not before', async (_description, retentionMs, rowSource) => {
  await server.runJobsAt(addMilliseconds(TEST_NOW, retentionMs - 1));
  expect(await server.queryRows(`select from ${rowSource}`)).not.toEqual([]);

  await server.runJobsAt(addMilliseconds(TEST_NOW, retentionMs));
  expect(await server.queryRows(`select from ${rowSource}`)).toEqual([]);
});

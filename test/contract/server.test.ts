import { addMilliseconds } from '@evenkeel/domain/time';
import { buildProfileInput, buildSeizure, TEST_NOW } from '../support/builders';
import { createInMemoryServer } from '../support/inMemoryServer';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { createTestUser, sendRequest } from '../support/testUser';

describe.each([
  ['the real server', createTestServer],
  ['the in-memory server', createInMemoryServer],
])('%s', (_serverName, createServer) => {
  const server = setUpServer(createServer);
  let user;

  beforeEach(async () => {
    user = await createTestUser(server);
  });

  test('signs one address in to the same account', async () => {
    const secondSession = await createTestUser(server, { email: user.email });

    expect(secondSession.userId).toBe(user.userId);
  });

  test('refuses a used code', async () => {
    const body = { email: user.email, code: server.mailer.findLatestCode(user.email) };

    expect(await sendRequest(server, 'POST', '/auth/verify', { body })).toMatchObject({
      status: 401,
      body: { code: 'invalid_code' },
    });
  });

  test('refuses a token after sign-out', async () => {
    await user.sendRequest('POST', '/auth/sign-out');

    expect(await user.sendRequest('GET', '/sync/status')).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });

  test('has no profile before onboarding', async () => {
    const newUser = await createTestUser(server, { profile: null });

    expect((await newUser.sendRequest('GET', '/profile')).status).toBe(404);
  });

  test('cleans the profile as it was typed', async () => {
    await user.sendRequest(
      'PUT',
      '/profile',
      buildProfileInput({ displayName: ' Sam  Lee ', phone: '(202) 555-0199', stateCode: 'dc' }),
    );

    expect(await user.getProfile()).toMatchObject({
      displayName: 'Sam Lee',
      phone: '+12025550199',
      stateCode: 'DC',
    });
  });

  test.each([{ phone: '+14165550101' }, { stateCode: 'ON' }, { timeZone: 'Nowhere/Town' }])(
    'refuses a profile with %j',
    async (fields) => {
      expect((await user.sendRequest('PUT', '/profile', buildProfileInput(fields))).status).toBe(
        400,
      );
    },
  );

  test('ignores profile fields that only the server sets', async () => {
    await user.sendRequest(
      'PUT',
      '/profile',
      buildProfileInput({ premium: true, phoneVerified: true }),
    );

    expect(await user.getProfile()).toMatchObject({ premium: false, phoneVerified: false });
  });

  test('records when the time zone changed', async () => {
    await user.sendRequest('PUT', '/profile', buildProfileInput({ timeZone: 'America/Denver' }));

    expect((await user.getProfile()).timeZoneHistory[1]).toEqual({
      timeZone: 'America/Denver',
      effectiveAt: TEST_NOW,
    });
  });

  test('returns a pushed row unchanged', async () => {
    const seizure = buildSeizure({
      triggers: ['Stress'],
      notes: "Zoë's '); -- 🙂",
      startedAt: '1999-01-01T00:00:00.123Z',
    });

    await user.pushRows('seizures', [seizure]);

    expect(await user.pullRows('seizures')).toEqual([seizure]);
  });

  test('keeps the later of two versions', async () => {
    const seizure = buildSeizure();
    const laterVersion = {
      ...seizure,
      severity: 5,
      updatedAt: addMilliseconds(seizure.updatedAt, 1),
    };
    await user.pushRows('seizures', [seizure]);

    await user.pushRows('seizures', [laterVersion]);

    expect(await user.pullRows('seizures')).toEqual([laterVersion]);
  });

  test.each([
    ['loses', -1],
    ['ties', 0],
  ])('returns the stored row to a push that %s', async (_outcome, offsetMs) => {
    const seizure = buildSeizure();
    await user.pushRows('seizures', [seizure]);

    const response = await user.pushRows('seizures', [
      { ...seizure, severity: 5, updatedAt: addMilliseconds(seizure.updatedAt, offsetMs) },
    ]);

    expect(response).toEqual({ rejectedRows: [], supersededRows: [seizure] });
  });

  test('rejects an invalid row alone', async () => {
    const [validRow, invalidRow] = [buildSeizure(), buildSeizure({ severity: 6 })];

    const { rejectedRows } = await user.pushRows('seizures', [invalidRow, validRow]);

    expect(rejectedRows).toEqual([
      { id: invalidRow.id, reason: 'severity: Choose a severity from 1 to 5.' },
    ]);
    expect(await user.pullRows('seizures')).toEqual([validRow]);
  });

  test('stores the latest version of an id that one push repeats', async () => {
    const seizure = buildSeizure();
    const laterVersion = {
      ...seizure,
      severity: 5,
      updatedAt: addMilliseconds(seizure.updatedAt, 1),
    };

    await user.pushRows('seizures', [laterVersion, { ...seizure, id: seizure.id.toUpperCase() }]);

    expect(await user.pullRows('seizures')).toEqual([laterVersion]);
  });

  test('stores text without the characters that PostgreSQL refuses', async () => {
    await user.pushRows('seizures', [buildSeizure({ notes: 'a\0b', triggers: ['c\ud800d'] })]);

    expect(await user.pullRows('seizures')).toMatchObject([{ notes: 'ab', triggers: ['cd'] }]);
  });

  test("does not show one user's rows to another", async () => {
    await user.pushRows('seizures', [buildSeizure()]);
    const otherUser = await createTestUser(server);

    expect(await otherUser.pullRows('seizures')).toEqual([]);
  });

  test("does not let another user change a row through its id or the owner's", async () => {
    const seizure = buildSeizure();
    await user.pushRows('seizures', [seizure]);
    const otherUser = await createTestUser(server);

    await otherUser.pushRows('seizures', [
      { ...seizure, userId: user.userId, deleted: true, updatedAt: '2030-01-01T00:00:00Z' },
    ]);

    expect(await user.pullRows('seizures')).toEqual([seizure]);
  });

  test('pages a pull up to the cursor that the status reports', async () => {
    await user.pushRows(
      'seizures',
      Array.from({ length: 1000 }, () => buildSeizure()),
    );
    const lastSeizure = buildSeizure();
    await user.pushRows('seizures', [lastSeizure]);
    const { cursors } = (await user.sendRequest('GET', '/sync/status')).body;

    const firstPage = (
      await user.sendRequest('POST', '/sync/pull', { table: 'seizures', since: null })
    ).body;
    const secondPage = (
      await user.sendRequest('POST', '/sync/pull', { table: 'seizures', since: firstPage.cursor })
    ).body;

    expect(firstPage.hasMore).toBe(true);
    expect(secondPage).toEqual({ rows: [lastSeizure], cursor: cursors.seizures, hasMore: false });
  });
});

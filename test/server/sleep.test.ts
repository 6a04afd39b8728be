import { MINUTE_MS } from '@evenkeel/domain/time';
import { setUpServer } from '../support/setUpServer';
import { createPremiumUser } from '../support/sleep';
import { createTestServer } from '../support/testServer';
import { createTestUser, sendRequest } from '../support/testUser';

const server = setUpServer(createTestServer);

function activateKit(user, code) {
  return user.sendRequest('POST', '/premium/activate', { code });
}

function uploadAudio(hubToken, fileName = 'live0.ts', content = 'segment') {
  return sendRequest(server, 'PUT', `/hub/audio/${fileName}`, {
    token: hubToken,
    body: Buffer.from(content),
  });
}

describe('an activation code', () => {
  test('works in any letter case and without its dashes', async () => {
    const { activationCode } = await server.issueKit();

    const response = await activateKit(
      await createTestUser(server),
      ` ${activationCode.toLowerCase().replaceAll('-', '')} `,
    );

    expect(response.body).toMatchObject({
      premium: true,
      supportContact: 'support@evenkeel.example',
    });
  });

  test('works for one account', async () => {
    const { kit } = await createPremiumUser(server);

    const response = await activateKit(await createTestUser(server), kit.activationCode);

    expect(response.body.code).toBe('invalid_activation_code');
  });

  test('cannot be tried more than 10 times an hour', async () => {
    const user = await createTestUser(server);
    for (let index = 0; index < 10; index++) await activateKit(user, 'AAAA-BBBB-CCCC');

    expect((await activateKit(user, (await server.issueKit()).activationCode)).status).toBe(429);
  });

  test('is stored hashed, like the hub token', async () => {
    const { activationCode, hubToken } = await server.issueKit();

    const storedText = JSON.stringify(await server.queryRows('select * from kits'));

    expect(storedText).not.toMatch(
      new RegExp(`${activationCode.replaceAll('-', '-?')}|${hubToken}`),
    );
  });
});

test.each([
  ['POST', '/sync/push', { table: 'rings', rows: [] }],
  ['POST', '/sync/push', { table: 'sleepSessions', rows: [] }],
  ['POST', '/sync/pull', { table: 'sleepSessions', since: null }],
  ['GET', '/sleep-audio/live.m3u8', undefined],
])('%s %s %j requires premium', async (method, path, body) => {
  const user = await createTestUser(server);

  expect((await user.sendRequest(method, path, body)).status).toBe(403);
});

describe('sleep audio', () => {
  let user;

  beforeEach(async () => {
    user = await createPremiumUser(server);
    await uploadAudio(user.kit.hubToken);
  });

  test('reaches the owner', async () => {
    expect((await user.sendRequest('GET', '/sleep-audio/live0.ts')).body).toBe('segment');
  });

  test('does not reach another premium user', async () => {
    const otherUser = await createPremiumUser(server);

    expect((await otherUser.sendRequest('GET', '/sleep-audio/live0.ts')).status).toBe(404);
  });

  test('keeps only the last minute', async () => {
    server.clock.advanceBy(MINUTE_MS);

    await uploadAudio(user.kit.hubToken, 'live1.ts');

    expect(await server.queryRows('select file_name from sleep_audio_files')).toEqual([
      { file_name: 'live1.ts' },
    ]);
  });

  test('is not accepted from a kit that nobody has activated', async () => {
    expect((await uploadAudio((await server.issueKit()).hubToken)).status).toBe(401);
  });

  test('cannot be played with the hub token', async () => {
    expect(
      (await sendRequest(server, 'GET', '/sleep-audio/live0.ts', { token: user.kit.hubToken }))
        .status,
    ).toBe(401);
  });

  test.each([
    ['an oversized segment', 'live1.ts', 'x'.repeat(512 * 1024 + 1), 413],
    ['a name with a path', '..%2Flive1.ts', 'segment', 400],
    [
      'a playlist that points to another host',
      'live.m3u8',
      '#EXTM3U\n#EXTINF:4,\nhttps://other.example/0.ts\n',
      400,
    ],
  ])('refuses %s', async (_description, fileName, content, expectedStatus) => {
    expect((await uploadAudio(user.kit.hubToken, fileName, content)).status).toBe(expectedStatus);
  });
});

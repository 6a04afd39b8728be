import { MINUTE_MS } from '@evenkeel/domain/time';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { createTestUser, sendRequest } from '../support/testUser';

const server = setUpServer(createTestServer);
const EMAIL = 'sam@example.com';

function requestCode(email = EMAIL, headers = {}) {
  return sendRequest(server, 'POST', '/auth/request', { body: { email }, headers });
}

function verifyCode(code, email = EMAIL) {
  return sendRequest(server, 'POST', '/auth/verify', { body: { email, code } });
}

async function receiveCode() {
  await requestCode();
  const code = server.mailer.findLatestCode(EMAIL);
  return { code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

test('accepts the address and the code as people type them', async () => {
  const { code } = await receiveCode();

  const response = await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`, ' Sam@Example.COM ');

  expect(response.status).toBe(200);
});

test.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 401],
])('a code that is %i ms old gets status %i', async (ageMs, expectedStatus) => {
  const { code } = await receiveCode();

  server.clock.advanceBy(ageMs);

  expect((await verifyCode(code)).status).toBe(expectedStatus);
});

test('a code signs in once, even when it is sent twice at the same time', async () => {
  const { code } = await receiveCode();

  const responses = await runConcurrently(2, () => verifyCode(code));

  expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
});

test.each([
  [4, 200],
  [5, 401],
])(
  'after %i concurrent wrong attempts the right code gets status %i',
  async (attemptCount, expectedStatus) => {
    const { code, wrongCode } = await receiveCode();

    await runConcurrently(attemptCount, () => verifyCode(wrongCode));

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  },
);

test('compares only 5 of 30 concurrent attempts', async () => {
  const { wrongCode } = await receiveCode();

  await runConcurrently(30, () => verifyCode(wrongCode));

  expect(await server.queryRows('select attempt_count from verification_codes')).toEqual([
    { attempt_count: 5 },
  ]);
});

test('limits code requests per address', async () => {
  await runConcurrently(5, () => requestCode());

  expect((await requestCode()).status).toBe(429);
});

test('the limit per address ends after 10 minutes', async () => {
  await runConcurrently(6, () => requestCode());

  server.clock.advanceBy(10 * MINUTE_MS);

  expect((await requestCode()).status).toBe(204);
});

test('limits code requests per client IP behind a proxy', async () => {
  const firstClient = { 'x-forwarded-for': '192.0.2.1' };
  await runConcurrently(100, (index) => requestCode(`user${index}@example.com`, firstClient));

  expect((await requestCode(EMAIL, firstClient)).status).toBe(429);
  expect((await requestCode(EMAIL, { 'x-forwarded-for': '192.0.2.2' })).status).toBe(204);
});

test('answers alike for an address with and without an account', async () => {
  await createTestUser(server, { email: EMAIL });

  const responses = [await requestCode(EMAIL), await requestCode('new@example.com')];

  expect(responses).toMatchObject([
    { status: 204, body: '' },
    { status: 204, body: '' },
  ]);
});

test('reports a mail server failure', async () => {
  server.mailer.isFailing = true;

  expect(await requestCode()).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
});

test('stores the token hashed', async () => {
  const user = await createTestUser(server);

  const sessionRows = await server.queryRows('select * from sessions');

  expect(sessionRows).toHaveLength(1);
  expect(JSON.stringify(sessionRows)).not.toContain(user.token);
});

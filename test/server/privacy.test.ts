import { buildSeizure } from '../support/builders';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { createTestUser, sendRequest } from '../support/testUser';

const server = setUpServer(createTestServer);

describe('when a statement fails', () => {
  const NOTES = 'Bit my tongue\n    at the office';

  beforeAll(() =>
    server.queryRows(`alter table seizures add constraint failure check (notes = '')`),
  );
  afterAll(() => server.queryRows('alter table seizures drop constraint failure'));

  test('the response holds no health data', async () => {
    const user = await createTestUser(server);

    const body = await user.pushRows('seizures', [buildSeizure({ notes: NOTES })]);

    expect(body).toEqual({ code: 'internal_error', message: 'Internal server error' });
  });

  test('the log holds the SQLSTATE and no health data', async () => {
    const user = await createTestUser(server);

    await user.pushRows('seizures', [buildSeizure({ notes: NOTES })]);

    expect(server.logLines.join()).toContain('"code":"23514"');
    expect(server.logLines.join()).not.toMatch(/tongue|office/);
  });
});

test('signing in logs no address, code or token', async () => {
  const user = await createTestUser(server);

  const code = server.mailer.findLatestCode(user.email);
  expect(server.logLines.join()).toContain('/auth/verify');
  expect(server.logLines.join()).not.toMatch(
    new RegExp(`${user.email}|\\b${code}\\b|${user.token}`),
  );
});

test.each([
  '/location/private-value',
  '/sms/inbound?text=private-value',
  '/private-value',
  '/location/%private-value',
])('neither logs nor returns the URL %s', async (path) => {
  const response = await sendRequest(server, 'GET', path);

  expect(`${response.bytes} ${server.logLines.join()}`).not.toContain('private-value');
});

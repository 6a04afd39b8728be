import { randomUUID } from 'node:crypto';
import { buildProfileInput } from './builders';

/** `server` is the real test server or the in-memory one. */
export async function sendRequest(
  server,
  method,
  path,
  { body = undefined, token = undefined, headers = {} } = {},
) {
  const isJson = body !== undefined && !ArrayBuffer.isView(body);
  const response = await server.fetch(server.url + path, {
    method,
    headers: {
      ...(isJson && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const hasJsonBody = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    body: hasJsonBody ? JSON.parse(bytes.toString()) : bytes.toString(),
  };
}

/** Signs in through the API. Pass `profile: null` for a user who has not been onboarded. */
export async function createTestUser(
  server,
  { email = `${randomUUID()}@example.com`, profile = {} } = {},
) {
  await sendRequest(server, 'POST', '/auth/request', { body: { email } });
  const code = server.mailer.findLatestCode(email);
  const { token, userId } = (
    await sendRequest(server, 'POST', '/auth/verify', { body: { email, code } })
  ).body;

  const user = {
    email,
    token,
    userId,
    sendRequest: (method, path, body = undefined, headers = {}) =>
      sendRequest(server, method, path, { body, token, headers }),
    pushRows: async (table, rows) =>
      (await user.sendRequest('POST', '/sync/push', { table, rows })).body,
    pullRows: async (table) =>
      (await user.sendRequest('POST', '/sync/pull', { table, since: null })).body.rows,
    getProfile: async () => (await user.sendRequest('GET', '/profile')).body,
  };
  if (profile) await user.sendRequest('PUT', '/profile', buildProfileInput(profile));
  return user;
}

import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { addMilliseconds } from '@evenkeel/domain/time';
import { buildMemo, buildProfileInput, OWNER_PHONE, parseLocalTime } from '../support/builders';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { createTestUser } from '../support/testUser';
import { verifyOwnerPhone } from '../support/texts';
import { waitUntil } from '../support/waitUntil';

const server = setUpServer(createTestServer);
const AUDIO = Buffer.from('audio bytes');
const MAX_BYTES = 10 * 1024 * 1024;
let user;
let memo;
let filePath;

beforeEach(async () => {
  user = await createTestUser(server);
  memo = buildMemo();
  filePath = `/memos/${memo.id}/file`;
  await user.pushRows('memos', [memo]);
});

function pushEdit(changes) {
  return user.pushRows('memos', [
    { ...memo, ...changes, updatedAt: addMilliseconds(memo.updatedAt, 1) },
  ]);
}

function startChunkedUpload() {
  return sendHttpRequest(server.url + filePath, {
    method: 'PUT',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'audio/mp4' },
  });
}

test('serves uploaded audio to its owner', async () => {
  await user.sendRequest('PUT', filePath, AUDIO);

  expect((await user.sendRequest('GET', filePath)).bytes).toEqual(AUDIO);
});

test('does not serve it to a user who pushes the same id and path', async () => {
  const { remotePath } = (await user.sendRequest('PUT', filePath, AUDIO)).body;
  const otherUser = await createTestUser(server);

  await otherUser.pushRows('memos', [{ ...memo, remotePath }]);

  expect((await otherUser.sendRequest('GET', filePath)).status).toBe(404);
});

test('a rename that was made before the upload keeps both the title and remotePath', async () => {
  const { remotePath } = (await user.sendRequest('PUT', filePath, AUDIO)).body;

  await pushEdit({ title: 'Renamed' });

  expect(await user.pullRows('memos')).toMatchObject([{ title: 'Renamed', remotePath }]);
});

test.each([
  [MAX_BYTES, 200],
  [MAX_BYTES + 1, 413],
])('%i bytes get status %i', async (byteCount, expectedStatus) => {
  expect((await user.sendRequest('PUT', filePath, Buffer.alloc(byteCount))).status).toBe(
    expectedStatus,
  );
});

test('refuses an oversized upload that declares no length, and keeps no part of it', async () => {
  const upload = startChunkedUpload();
  upload.write(Buffer.alloc(MAX_BYTES));
  upload.end(Buffer.alloc(MAX_BYTES));

  const [response] = await once(upload, 'response');

  expect(response.statusCode).toBe(413);
  expect(await server.listStoredFiles()).toEqual([]);
});

test('keeps no part of an interrupted upload', async () => {
  const upload = startChunkedUpload().on('error', () => undefined);
  upload.write(AUDIO);
  await waitUntil(async () => (await server.listStoredFiles()).length > 0);

  upload.destroy();

  await waitUntil(async () => (await server.listStoredFiles()).length === 0);
  expect(await user.pullRows('memos')).toMatchObject([{ remotePath: null }]);
});

test('erases the audio of a deleted memo', async () => {
  await user.sendRequest('PUT', filePath, AUDIO);

  await pushEdit({ deleted: true });

  expect(await server.listStoredFiles()).toEqual([]);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with notificationsDenied=%s a follow-up makes %i texts',
  async (notificationsDenied, expectedCount) => {
    const remindAt = parseLocalTime('2027-02-01 09:00');
    await verifyOwnerPhone(server, user);
    await user.sendRequest('PUT', '/profile', buildProfileInput({ notificationsDenied }));
    await pushEdit({ remindAt });

    await server.runJobsAt(remindAt);
    await server.runJobsAt(remindAt);

    expect(server.smsSender.listBodies(OWNER_PHONE)).toHaveLength(expectedCount);
  },
);

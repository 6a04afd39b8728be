import { buildMedication, buildSeizure } from '../support/builders';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { createTestUser } from '../support/testUser';

const server = setUpServer(createTestServer);

test('a reader that follows the cursor misses no row of 8 concurrent writers', async () => {
  const user = await createTestUser(server);
  const pulledIds = new Set();
  let cursor = null;
  let activeWriterCount = 8;
  async function pullNextBatch() {
    const { body } = await user.sendRequest('POST', '/sync/pull', {
      table: 'seizures',
      since: cursor,
    });
    body.rows.forEach((row) => pulledIds.add(row.id));
    cursor = body.cursor;
  }

  const writers = Array.from({ length: activeWriterCount }, async () => {
    for (let index = 0; index < 25; index++) await user.pushRows('seizures', [buildSeizure()]);
    activeWriterCount--;
  });
  while (activeWriterCount > 0) await pullNextBatch();
  await Promise.all(writers);
  await pullNextBatch();

  expect(pulledIds.size).toBe(200);
});

test('a tombstone keeps no free text', async () => {
  const user = await createTestUser(server);

  await user.pushRows('seizures', [
    buildSeizure({ notes: 'At work', triggers: ['Stress'], deleted: true }),
  ]);

  expect(await server.queryRows('select notes, triggers, deleted from seizures')).toEqual([
    { notes: '', triggers: [], deleted: true },
  ]);
});

test('refuses an oversized push', async () => {
  const user = await createTestUser(server);
  const rows = Array.from({ length: 1001 }, () => buildSeizure());

  const response = await user.sendRequest('POST', '/sync/push', { table: 'seizures', rows });

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('1000') },
  });
});

test.each(['caregivers', 'helpRequests', 'users'])('refuses a push to %s', async (table) => {
  const user = await createTestUser(server);

  const response = await user.sendRequest('POST', '/sync/push', { table, rows: [] });

  expect(response.status).toBe(400);
});

test('refuses more medications than planning can take', async () => {
  const user = await createTestUser(server);

  const response = await user.pushRows(
    'medications',
    Array.from({ length: 201 }, () => buildMedication()),
  );

  expect(response.code).toBe('too_many_rows');
});

import { randomUUID } from 'node:crypto';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { sendRequest } from '../support/testUser';

const server = setUpServer(createTestServer);

async function getDocument() {
  return (await sendRequest(server, 'GET', '/openapi.json')).body;
}

test('the document describes a body from its domain schema', async () => {
  const { schema } = (await getDocument()).paths['/caregivers'].post.requestBody.content[
    'application/json'
  ];

  expect(schema.required).toEqual(['name', 'phone']);
});

test('only the public routes answer without credentials', async () => {
  const openRoutes = [];
  for (const [path, operations] of Object.entries((await getDocument()).paths)) {
    for (const method of Object.keys(operations).map((name) => name.toUpperCase())) {
      const url = path.replace('{fileName}', 'live0.ts').replace(/\{\w+\}/, randomUUID());
      const { status } = await sendRequest(server, method, url, {
        body: method === 'GET' ? undefined : {},
      });
      if (status !== 401) openRoutes.push(`${method} ${path}`);
    }
  }

  expect(openRoutes).toEqual([
    'POST /auth/request',
    'POST /auth/verify',
    'GET /location/{token}',
    'GET /health',
  ]);
});

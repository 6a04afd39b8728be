import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildNightFile } from '@evenkeel/dev-app/fakes/ringFiles';
import { NEW_YORK, parseLocalTime } from '../support/builders';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { createTestUser } from '../support/testUser';

const server = setUpServer(createTestServer);

function runOperatorCommand(commandName, ...commandArguments) {
  const scriptPath = path.join(__dirname, `../../server/src/commands/${commandName}.ts`);
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...commandArguments], {
    env: { DATABASE_URL: server.databaseUrl, TZ: NEW_YORK },
    encoding: 'utf8',
  });
}

async function writeRingFile(bytes) {
  const filePath = path.join(server.storageDirectory, 'recording');
  await writeFile(filePath, bytes);
  return filePath;
}

test('kit:issue prints codes that activate', async () => {
  const user = await createTestUser(server);

  const kits = JSON.parse(runOperatorCommand('issueKits', '2').stdout);

  expect(
    (await user.sendRequest('POST', '/premium/activate', { code: kits[1].activationCode })).body
      .premium,
  ).toBe(true);
});

test('ring:inspect prints the sessions in a file', async () => {
  const filePath = await writeRingFile(buildNightFile('2027-01-31T22:30:00', 7, 14).bytes);

  const sessions = JSON.parse(runOperatorCommand('inspectRing', filePath).stdout);

  expect(sessions).toMatchObject([
    { start: parseLocalTime('2027-01-31 22:30'), dipCount: 14, score: 90 },
  ]);
});

test('ring:inspect names a file that it cannot read', async () => {
  const filePath = await writeRingFile('not a recording');

  expect(runOperatorCommand('inspectRing', filePath)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${filePath}: Invalid ring file`),
  });
});

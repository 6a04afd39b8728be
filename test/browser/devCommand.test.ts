import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase } from '@evenkeel/dev-server/databaseAdmin';
import { DEMO_EMAIL } from '@evenkeel/dev-server/demo/demoAccount';
import { fetchText, findFreePort } from '../support/childProcesses';
import { launchChromium } from '../support/chromium';
import { generateTestDatabaseUrl } from '../support/testDatabase';
import { waitUntil } from '../support/waitUntil';

const BUNDLE_TIMEOUT_MS = 400_000;

test('says in one line that PostgreSQL does not answer', async () => {
  const env = {
    ...process.env,
    DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/evenkeel`,
  };

  const { stderr } = spawnSync('npm', ['run', '--silent', 'dev'], { env, encoding: 'utf8' });

  expect(stderr).toMatch(/^PostgreSQL at 127\.0\.0\.1:\d+ did not accept a connection.*\n$/);
});

describe('npm run dev', () => {
  let env;
  let devProcess;
  let browser;

  beforeAll(async () => {
    env = {
      ...process.env,
      NODE_ENV: 'development',
      CI: 'true',
      DATABASE_URL: generateTestDatabaseUrl(),
      PORT: await findFreePort(),
      METRO_PORT: await findFreePort(),
      FILE_STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'evenkeel-dev-')),
    };
    devProcess = spawn('npm', ['run', '--silent', 'dev'], {
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
      detached: true,
    });
    browser = await launchChromium();
    await waitUntil(
      () => fetchText(`http://localhost:${env.METRO_PORT}/status`),
      BUNDLE_TIMEOUT_MS,
    );
  }, BUNDLE_TIMEOUT_MS);

  afterAll(async () => {
    await browser.close();
    process.kill(-devProcess.pid, 'SIGKILL');
    await once(devProcess, 'exit');
    await dropDatabase(env.DATABASE_URL);
    await rm(env.FILE_STORAGE_DIRECTORY, { recursive: true });
  });

  test(
    'lets a newcomer sign in, log a seizure and find it in the Diary',
    async () => {
      const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
      page.setDefaultTimeout(BUNDLE_TIMEOUT_MS);
      await page.goto(`http://localhost:${env.METRO_PORT}`);
      await page.getByRole('textbox', { name: 'Email' }).fill(DEMO_EMAIL);
      await page.getByText('Email me a code').click();
      await page.getByText('We sent a code').waitFor();
      const [, code] = (await fetchText(`http://127.0.0.1:${env.PORT}/inbox`)).match(
        /code is (\d{6})/,
      );
      await page.getByLabel('6-digit code').fill(code);
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();

      await page.getByLabel('Add seizure').click();
      await page.getByLabel('Seconds').fill('47');
      await page.getByLabel('4 · Severe').click();
      await page.getByText('Save seizure').click();
      await page.getByRole('tab', { name: 'Diary' }).click();

      expect(await page.getByText('47 sec').textContent()).toBe('47 sec · Severe');
    },
    BUNDLE_TIMEOUT_MS,
  );
});

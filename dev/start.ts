import { spawn } from 'node:child_process';
import path from 'node:path';
import { runCommand } from '@evenkeel/server/commands/runCommand';
import { appConfigSchema, parseConfig } from '@evenkeel/server/config';
import { migrateDatabase } from '@evenkeel/server/db/migrate';
import { runServer } from '@evenkeel/server/runServer';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './server/databaseAdmin';
import { DEMO_EMAIL, DEMO_KIT, ensureDemoAccount, SPARE_KIT } from './server/demo/demoAccount';
import { buildDevApp } from './server/devApp';
import { startStandInHub } from './server/standInHub';

const { PORT = '3000', METRO_PORT = '8081' } = process.env;

function startMetro(): void {
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', METRO_PORT],
    {
      cwd: path.join(__dirname, 'app'),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_API_PORT: PORT,
      },
    },
  );
  process.on('exit', () => metro.kill());
  metro.on('exit', (exitCode) => {
    if (exitCode) process.exit(exitCode);
  });
}

runCommand(async () => {
  const config = parseConfig(appConfigSchema, {
    DATABASE_URL: DEV_DATABASE_URL,
    PUBLIC_URL: `http://localhost:${PORT}`,
    SMS_WEBHOOK_SECRET: 'dev-secret',
    MAIL_FROM: 'support@evenkeel.example',
    LOG_LEVEL: 'warn',
    ...process.env,
  });
  await createDatabaseIfMissing(config.DATABASE_URL);
  const { app, context } = await buildDevApp(config, METRO_PORT);
  await migrateDatabase(context);
  await ensureDemoAccount(context);

  app.addHook('onListen', async () => {
    for (const { hubToken } of [DEMO_KIT, SPARE_KIT]) {
      startStandInHub(app.listeningOrigin, hubToken);
    }
    startMetro();
    console.log(`
  App preview   http://localhost:${METRO_PORT}
  Inbox         http://localhost:${PORT}/inbox
  Demo login    ${DEMO_EMAIL} (its code arrives in the inbox)
  Kit code      ${SPARE_KIT.activationCode} (for a new account)
`);
  });
  await runServer(app, context);
  process.exit();
});

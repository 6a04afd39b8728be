import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { WEBHOOK_SECRET } from './builders';
import { fetchText, findFreePort, stopProcess } from './childProcesses';
import { waitUntil } from './waitUntil';

export const MAIN_ARGUMENTS = ['--import', 'tsx', path.join(__dirname, '../../server/src/main.ts')];

/** Runs the production entry point, with the real clock, against a stand-in for Kannel's HTTP API. */
export function setUpServerProcesses(server) {
  const childProcesses = [];
  /** While `isHanging`, a request gets no answer and its text is not sent. */
  const gateway = { isHanging: false, requestCount: 0, sentTexts: [] };
  const gatewayServer = createServer((request, response) => {
    gateway.requestCount++;
    if (gateway.isHanging) return;
    gateway.sentTexts.push(
      Object.fromEntries(new URL(request.url, 'http://127.0.0.1').searchParams),
    );
    response.writeHead(202).end();
  });

  beforeAll(() => once(gatewayServer.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(gatewayServer.close(), 'close'));
  afterEach(async () => {
    await Promise.all(childProcesses.splice(0).map((childProcess) => stopProcess(childProcess)));
    gatewayServer.closeAllConnections();
    Object.assign(gateway, { isHanging: false, requestCount: 0, sentTexts: [] });
  });

  async function startServerProcess(databaseUrl = server.databaseUrl) {
    const port = await findFreePort();
    const url = `http://127.0.0.1:${port}`;
    const env = {
      DATABASE_URL: databaseUrl,
      PGAPPNAME: 'server-process',
      PORT: port,
      PUBLIC_URL: url,
      LOG_LEVEL: 'silent',
      SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
      MAIL_FROM: 'hello@evenkeel.example',
      KANNEL_URL: `http://127.0.0.1:${gatewayServer.address().port}`,
      KANNEL_USERNAME: 'evenkeel',
      KANNEL_PASSWORD: 'secret',
      SMS_FROM: '+12025550100',
      SMS_WEBHOOK_SECRET: WEBHOOK_SECRET,
      FILE_STORAGE_DIRECTORY: server.storageDirectory,
    };
    const childProcess = spawn(process.execPath, MAIN_ARGUMENTS, { env, stdio: 'inherit' });
    childProcesses.push(childProcess);
    await waitUntil(
      async () => childProcess.exitCode !== null || (await fetchText(`${url}/health`)),
      60_000,
    );
    return { childProcess, url };
  }

  return { gateway, startServerProcess };
}

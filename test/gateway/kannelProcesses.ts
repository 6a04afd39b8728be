import { spawn } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fetchText, findFreePort, stopProcess } from '../support/childProcesses';
import { waitUntil } from '../support/waitUntil';

const SAMPLE_CONFIG_PATH = path.join(__dirname, '../../server/kannel.conf.example');

/** Runs Kannel on loopback, with the sample configuration that operators use. */
export async function startKannel(settings) {
  const directory = await mkdtemp(path.join(tmpdir(), 'evenkeel-kannel-'));
  await Promise.all(['messages', 'receipts'].map((name) => mkdir(path.join(directory, name))));
  const values = {
    KANNEL_ADMIN_PORT: await findFreePort(),
    KANNEL_ADMIN_PASSWORD: 'admin',
    KANNEL_BOX_PORT: await findFreePort(),
    KANNEL_SENDSMS_PORT: await findFreePort(),
    KANNEL_SPOOL_DIRECTORY: directory,
    SMPP_HOST: '127.0.0.1',
    SMPP_USERNAME: 'evenkeel',
    SMPP_PASSWORD: 'carrier',
    ...settings,
  };
  const configPath = path.join(directory, 'kannel.conf');
  const template = await readFile(SAMPLE_CONFIG_PATH, 'utf8');
  await writeFile(
    configPath,
    template.replace(/\$\{(\w+)\}/g, (_placeholder, name) => values[name]),
  );

  const spawnBox = (command) =>
    spawn(command, ['-v', '4', configPath], {
      stdio: 'inherit',
      env: { PATH: `${process.env.PATH}:/usr/sbin` },
    });
  const getStatus = () => fetchText(`http://127.0.0.1:${values.KANNEL_ADMIN_PORT}/status.txt`);
  const bearerbox = spawnBox('bearerbox');
  await waitUntil(async () => (await getStatus())?.includes('online'));
  const smsbox = spawnBox('smsbox');
  await waitUntil(async () => (await getStatus())?.includes('smsbox:'));

  return {
    url: `http://127.0.0.1:${values.KANNEL_SENDSMS_PORT}`,
    async close() {
      await Promise.all([stopProcess(smsbox), stopProcess(bearerbox)]);
      await rm(directory, { recursive: true });
    },
  };
}

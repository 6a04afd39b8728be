import { once } from 'node:events';
import { createServer } from 'node:net';

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Resolves to the exit code. */
export async function stopProcess(childProcess, signal = 'SIGKILL') {
  if (childProcess.exitCode === null && childProcess.signalCode === null) {
    childProcess.kill(signal);
    await once(childProcess, 'exit');
  }
  return childProcess.exitCode;
}

/** Resolves to null while nothing listens at `url`. */
export function fetchText(url) {
  return fetch(url).then(
    (response) => response.text(),
    () => null,
  );
}

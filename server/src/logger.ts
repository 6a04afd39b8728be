import type { FastifyRequest } from 'fastify';
import { Logger as WorkerLogger } from 'graphile-worker';
import { pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: string;
  frames?: string[];
  cause?: SerializedError;
}

/** Omits the message: those of Drizzle, PostgreSQL and nodemailer quote the user's values. */
function serializeError(error: unknown): SerializedError {
  const { name, code, message = '', stack = '', cause } = Object(error) as NodeJS.ErrnoException;
  const frameText = stack.slice(stack.indexOf(message) + message.length);
  return {
    type: name,
    code,
    frames: frameText.match(/(?<=^ {4}at ).+$/gm) ?? undefined,
    cause: cause ? serializeError(cause) : undefined,
  };
}

/** Logs the route pattern, because a URL can hold a token, the webhook secret or a reply. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}

import { once } from 'node:events';
import type { FastifyInstance } from 'fastify';
import { closeServerContext, type ServerContext } from './context';
import { startJobs } from './jobs';
import { startSmsDispatcher } from './modules/sms/dispatcher';

const SHUTDOWN_GRACE_MS = 15_000;

/** Serves requests and runs the workers until SIGINT or SIGTERM, then finishes what is in progress. */
export async function runServer(app: FastifyInstance, context: ServerContext): Promise<void> {
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  // graphile-worker does not await the query that completes a job, which fails in a database outage.
  process.on('unhandledRejection', (error) =>
    context.logger.error({ err: error }, 'Unhandled rejection'),
  );
  await app.listen({ host: context.config.HOST, port: context.config.PORT });
  const stopDispatcher = startSmsDispatcher(context);
  const stopJobs = await startJobs(context);

  await stopSignal;
  context.logger.info('Shutting down');
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  await Promise.all([app.close(), stopJobs()]);
  await stopDispatcher();
  await closeServerContext(context);
}

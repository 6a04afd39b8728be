import type { Clock } from '@evenkeel/domain/time';
import type { Logger } from 'pino';
import type { FileStorage } from './adapters/fileStorage';
import type { Mailer } from './adapters/mailer';
import type { SmsSender } from './adapters/smsSender';
import type { AppConfig } from './config';
import { connectDatabase, type PooledDatabase } from './db/database';

/** What an entry point passes in. */
export interface ServerAdapters {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  smsSender: SmsSender;
  fileStorage: FileStorage;
}

export interface ServerContext extends ServerAdapters {
  config: AppConfig;
  db: PooledDatabase;
  /** A pool for help requests alone, so that they never wait for a connection. */
  helpDb: PooledDatabase;
}

// The query timeout ends a wait on a connection that died silently. The lock timeout keeps one
// user's locked row from occupying every help connection.
const POOL_LIMITS = { max: 16, query_timeout: 60_000 };
const HELP_POOL_LIMITS = { max: 8, query_timeout: 5000, lock_timeout: 1000 };

export function createServerContext(config: AppConfig, adapters: ServerAdapters): ServerContext {
  return {
    ...adapters,
    config,
    db: connectDatabase(config.DATABASE_URL, adapters.logger, POOL_LIMITS),
    helpDb: connectDatabase(config.DATABASE_URL, adapters.logger, HELP_POOL_LIMITS),
  };
}

/** The same context, with every query on the help pool. */
export function toHelpContext(context: ServerContext): ServerContext {
  return { ...context, db: context.helpDb };
}

export async function closeServerContext({ db, helpDb }: ServerContext): Promise<void> {
  await Promise.all([db.$client.end(), helpDb.$client.end()]);
}

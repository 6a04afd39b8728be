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

const CONNECTION_COUNT = 16;
const HELP_CONNECTION_COUNT = 4;

export function createServerContext(config: AppConfig, adapters: ServerAdapters): ServerContext {
  return {
    ...adapters,
    config,
    db: connectDatabase(config.DATABASE_URL, CONNECTION_COUNT, adapters.logger),
    helpDb: connectDatabase(config.DATABASE_URL, HELP_CONNECTION_COUNT, adapters.logger),
  };
}

/** The same context, with every query on the help pool. */
export function toHelpContext(context: ServerContext): ServerContext {
  return { ...context, db: context.helpDb };
}

export async function closeServerContext({ db, helpDb }: ServerContext): Promise<void> {
  await Promise.all([db.$client.end(), helpDb.$client.end()]);
}

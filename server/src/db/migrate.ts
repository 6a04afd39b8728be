import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { Client } from 'pg';
import type { ServerContext } from '../context';
import { createWorkerLogger } from '../logger';

const MIGRATION_LOCK_ID = 20270108;

/** An advisory lock makes processes that start together migrate one after the other. */
export async function migrateDatabase({
  db,
  logger,
}: Pick<ServerContext, 'db' | 'logger'>): Promise<void> {
  // A connection of its own, without the pool's query timeout.
  const client = new Client(db.$client.options.connectionString);
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
    await runMigrations({ pgPool: db.$client, logger: createWorkerLogger(logger) });
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}

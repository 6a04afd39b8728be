import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolConfig } from 'pg';
import type { Logger } from 'pino';

/** A connection pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type PooledDatabase = Database & { $client: Pool };

const CONNECTION_TIMEOUT_MS = 5000;
// Releases the row locks of a process that stopped responding without closing its connection.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  limits: Pick<PoolConfig, 'max' | 'query_timeout' | 'lock_timeout'> = {},
): PooledDatabase {
  const pool = new Pool({
    connectionString: databaseUrl,
    ...limits,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An error event without a listener ends the process. The pool covers only its idle clients.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

/**
 * Use this in place of `db.transaction`, which never returns its client to the pool when BEGIN
 * fails, so that dropped connections would exhaust the pool.
 */
export async function runTransaction<Result>(
  db: PooledDatabase,
  callback: (tx: Database) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    const result = await drizzle(client, { casing: 'snake_case' }).transaction(callback);
    client.release();
    return result;
  } catch (error) {
    // A query that timed out is still pending on its connection, so that one is not reused.
    client.release(error instanceof DrizzleQueryError);
    throw error;
  }
}

/** For a statement that always returns a row. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Invalid query result: expected a row, received none');
  return row;
}

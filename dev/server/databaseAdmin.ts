import { Client, escapeIdentifier, type QueryResult } from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/evenkeel_dev';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `statement` in the maintenance database of the server at `databaseUrl`. */
async function runAdminQuery(
  databaseUrl: string,
  statement: string,
  params: string[] = [],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} did not accept a connection (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return await client.query(statement, params);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await runAdminQuery(databaseUrl, `create database ${escapeIdentifier(databaseName)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}

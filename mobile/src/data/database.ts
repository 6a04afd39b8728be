import type { Timestamp } from '@evenkeel/domain/time';
import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { PlatformAdapters } from '../platform/adapters';
import { migrateDatabase } from './migrate';

export type QueryExecutor = SqliteRemoteDatabase;

export interface WriteTransaction {
  db: QueryExecutor;
  now: Timestamp;
  generateId(): string;
}

/** Calls are serialized; otherwise a rollback would undo an unrelated write on the connection. */
export interface LocalDatabase {
  read<Result>(query: (db: QueryExecutor) => Promise<Result>): Promise<Result>;
  write<Result>(mutation: (transaction: WriteTransaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Replaces the database file and its key with empty ones. */
  erase(): Promise<void>;
}

export async function openLocalDatabase({
  sqlite,
  clock,
  generateId,
}: Pick<PlatformAdapters, 'sqlite' | 'clock' | 'generateId'>): Promise<LocalDatabase> {
  const db = drizzle(async (sql, params) => ({ rows: await sqlite.executeQuery(sql, params) }));
  const mutex = new Mutex();
  const listeners = new Set<() => void>();

  async function runTransaction<Result>(
    mutation: (transaction: WriteTransaction) => Promise<Result>,
  ): Promise<Result> {
    const result = await db.transaction(() => mutation({ db, now: clock.getNow(), generateId }));
    listeners.forEach((listener) => listener());
    return result;
  }

  await runTransaction(migrateDatabase);
  return {
    read: (query) => mutex.runExclusive(() => query(db)),
    write: (mutation) => mutex.runExclusive(() => runTransaction(mutation)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    erase: () =>
      mutex.runExclusive(async () => {
        await sqlite.eraseDatabase();
        await runTransaction(migrateDatabase);
      }),
  };
}

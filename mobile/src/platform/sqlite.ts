import { getRandomValues } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SecureStore } from './secureStore';

export type SqlValue = string | number | null;

export interface SqliteConnection {
  executeQuery(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Deletes the file and its key. The next query opens an empty database. */
  eraseDatabase(): Promise<void>;
}

export const DATABASE_NAME = 'evenkeel.db';

/** Opens the database on the first query. Callers must not run two queries at once. */
export function createExpoSqlite(openDatabase: () => Promise<SQLiteDatabase>): SqliteConnection {
  let database: SQLiteDatabase | null = null;
  return {
    async executeQuery(sql, params) {
      database ??= await openDatabase();
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    async eraseDatabase() {
      await database?.closeAsync();
      database = null;
      await deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}

async function createDatabaseKey(secureStore: SecureStore): Promise<string> {
  // A file restored from a backup is unreadable without its key, which is never backed up.
  // Opening it first guarantees that there is a file to delete.
  await (await openDatabaseAsync(DATABASE_NAME)).closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);

  const key = Array.from(getRandomValues(new Uint8Array(32)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  await secureStore.setSecret('databaseKey', key);
  return key;
}

export function createEncryptedSqlite(secureStore: SecureStore): SqliteConnection {
  const connection = createExpoSqlite(async () => {
    const key =
      (await secureStore.getSecret('databaseKey')) ?? (await createDatabaseKey(secureStore));
    const database = await openDatabaseAsync(DATABASE_NAME);
    // SQLCipher requires the key first. The x'' form is a raw key, which skips key derivation.
    await database.execAsync(`PRAGMA key = "x'${key}'"; PRAGMA journal_mode = WAL;`);
    return database;
  });
  return {
    executeQuery: connection.executeQuery,
    async eraseDatabase() {
      await connection.eraseDatabase();
      await secureStore.deleteSecret('databaseKey');
    },
  };
}

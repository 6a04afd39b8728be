import { FakeSecureStore } from '@evenkeel/dev-app/fakes/FakeSecureStore';
import { createEncryptedSqlite } from '@evenkeel/mobile/platform/sqlite';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

let statements;
let secureStore;
let connection;

beforeEach(() => {
  statements = [];
  secureStore = new FakeSecureStore();
  connection = createEncryptedSqlite(secureStore);
  deleteDatabaseAsync.mockClear();
  openDatabaseAsync.mockResolvedValue({
    execAsync: async (sql) => statements.push(sql),
    closeAsync: jest.fn(),
    async prepareAsync(sql) {
      statements.push(sql);
      return {
        executeForRawResultAsync: async () => ({ getAllAsync: async () => [] }),
        finalizeAsync: jest.fn(),
      };
    },
  });
});

test('the stored 256-bit key is applied before any query', async () => {
  await connection.executeQuery('select 1', []);

  expect(statements[0].match(/^PRAGMA key = "x'([0-9a-f]{64})'"/)[1]).toBe(
    secureStore.secrets.get('databaseKey'),
  );
});

test('a restored database without its key is replaced', async () => {
  await connection.executeQuery('select 1', []);

  expect(deleteDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('a keychain that cannot be read leaves the database alone', async () => {
  jest.spyOn(secureStore, 'getSecret').mockRejectedValue(new Error('Keychain is locked'));

  await expect(connection.executeQuery('select 1', [])).rejects.toThrow('Keychain is locked');

  expect(deleteDatabaseAsync).not.toHaveBeenCalled();
});

test('an erased database comes back under a new key', async () => {
  await connection.executeQuery('select 1', []);

  await connection.eraseDatabase();
  await connection.executeQuery('select 1', []);

  expect(new Set(statements.filter((sql) => sql.startsWith('PRAGMA key'))).size).toBe(2);
});

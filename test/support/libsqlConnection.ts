import Database from 'libsql';

/** Real SQLite in memory, behind the app's `SqliteConnection` interface. */
export class LibsqlConnection {
  database = new Database(':memory:');
  queryCount = 0;
  /** Statements that match this pattern throw, as on a full disk. */
  failingPattern = null;

  async executeQuery(sql, params = []) {
    this.queryCount++;
    if (this.failingPattern?.test(sql)) throw new Error('SQLITE_FULL: database or disk is full');
    const statement = this.database.prepare(sql);
    if (statement.columns().length > 0) return statement.raw().all(params);
    statement.run(params);
    return [];
  }

  async eraseDatabase() {
    this.database = new Database(':memory:');
  }
}

// Metro cannot import .sql files, so the statements of each migration are collected as JSON.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsDirectory = path.join(__dirname, '../src/data/migrations');
const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map(
  (migration) => migration.sql,
);
writeFileSync(
  path.join(migrationsDirectory, 'statements.json'),
  JSON.stringify(migrations, null, 2),
);

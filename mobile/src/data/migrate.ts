import { PRESET_EFFECT_NAMES } from '@evenkeel/domain/effects';
import { PRESET_SEIZURE_TYPES } from '@evenkeel/domain/seizureTypes';
import { sql } from 'drizzle-orm';
import type { WriteTransaction } from './database';
import migrations from './migrations/statements.json';
import { upsertRows } from './syncedRows';

/** SQLite's `user_version` holds the number of applied migrations. */
export async function migrateDatabase({ db }: WriteTransaction): Promise<void> {
  const rows = await db.values<[number]>(sql`pragma user_version`);
  const appliedCount = rows[0]?.[0] ?? 0;
  if (appliedCount >= migrations.length) return;

  for (const statement of migrations.slice(appliedCount).flat()) await db.run(sql.raw(statement));
  await db.run(sql.raw(`pragma user_version = ${migrations.length}`));

  if (appliedCount === 0) {
    await upsertRows(db, 'seizureTypes', PRESET_SEIZURE_TYPES, 'local');
    await upsertRows(db, 'effectNames', PRESET_EFFECT_NAMES, 'local');
  }
}

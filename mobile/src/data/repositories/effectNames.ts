import type { EffectKind, EffectName } from '@evenkeel/domain/effects';
import { isSameLabel } from '@evenkeel/domain/fields';
import { eq } from 'drizzle-orm';
import type { QueryExecutor, WriteTransaction } from '../database';
import { effectNames } from '../schema/diary';
import { listRows, saveRow } from '../syncedRows';

/** The names that forms offer, in alphabetical order. */
export async function listEffectNames(db: QueryExecutor, kind: EffectKind): Promise<EffectName[]> {
  const names = await listRows(db, 'effectNames', eq(effectNames.kind, kind));
  return names
    .filter((name) => !name.archived)
    .sort((first, second) => first.label.localeCompare(second.label));
}

/** Returns the id of the name with `label`, which is created or restored if needed. */
export async function ensureEffectName(
  transaction: WriteTransaction,
  kind: EffectKind,
  label: string,
): Promise<string> {
  const names = await listRows(transaction.db, 'effectNames', eq(effectNames.kind, kind));
  const storedName = names.find((name) => isSameLabel(name.label, label));
  if (storedName && !storedName.archived) return storedName.id;
  const name = storedName ?? { id: transaction.generateId(), label, kind };
  await saveRow(transaction, 'effectNames', { ...name, archived: false });
  return name.id;
}

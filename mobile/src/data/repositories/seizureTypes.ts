import { isSameLabel } from '@evenkeel/domain/fields';
import { sortSeizureTypes, type SeizureType } from '@evenkeel/domain/seizureTypes';
import type { QueryExecutor, WriteTransaction } from '../database';
import { listRows, saveRow } from '../syncedRows';

export async function listSeizureTypes(db: QueryExecutor): Promise<SeizureType[]> {
  return sortSeizureTypes(await listRows(db, 'seizureTypes'));
}

/** Returns the id of the type with `label`, which is created or restored if needed. */
export async function ensureSeizureType(
  transaction: WriteTransaction,
  label: string,
): Promise<string> {
  const types = await listSeizureTypes(transaction.db);
  const storedType = types.find((type) => isSameLabel(type.label, label));
  if (storedType && !storedType.archived) return storedType.id;
  const type = storedType ?? { id: transaction.generateId(), label, preset: false };
  await saveRow(transaction, 'seizureTypes', { ...type, archived: false });
  return type.id;
}

import type { EffectKind } from '@evenkeel/domain/effects';
import type { QueryExecutor, WriteTransaction } from '../database';
import { updateRow } from '../syncedRows';
import { listEffectNames } from './effectNames';
import { listSeizureTypes } from './seizureTypes';

/** A seizure type or effect name that the user can rename or remove. */
export interface CustomName {
  id: string;
  label: string;
  kind: EffectKind | 'seizure';
}

export async function listCustomNames(db: QueryExecutor): Promise<CustomName[]> {
  const types = (await listSeizureTypes(db)).filter(({ preset, archived }) => !preset && !archived);
  return [
    ...types.map(({ id, label }): CustomName => ({ id, label, kind: 'seizure' })),
    ...(await listEffectNames(db, 'symptom')),
    ...(await listEffectNames(db, 'side_effect')),
  ];
}

export function updateCustomName(
  transaction: WriteTransaction,
  { id, kind }: CustomName,
  changes: { label: string } | { archived: true },
): Promise<void> {
  return updateRow(transaction, kind === 'seizure' ? 'seizureTypes' : 'effectNames', id, changes);
}

import type { Caregiver } from '@evenkeel/domain/caregivers';
import type { QueryExecutor } from '../database';
import { listRows } from '../syncedRows';

export async function listCaregivers(db: QueryExecutor): Promise<Caregiver[]> {
  return (await listRows(db, 'caregivers')).sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}

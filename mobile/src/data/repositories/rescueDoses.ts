import type { DoseEvent } from '@evenkeel/domain/doseEvents';
import { getScheduleAt, type MedicationHistory } from '@evenkeel/domain/schedules';
import type { Seizure } from '@evenkeel/domain/seizures';
import { eq } from 'drizzle-orm';
import type { QueryExecutor, WriteTransaction } from '../database';
import { doseEvents } from '../schema/medications';
import { deleteRow, listRows, type RowFields } from '../syncedRows';
import { saveAsNeededDose } from './doses';

export function listRescueDoses(db: QueryExecutor, seizureId: string): Promise<DoseEvent[]> {
  return listRows(db, 'doseEvents', eq(doseEvents.seizureId, seizureId));
}

/** Makes `medications` those given for `seizure`. A new dose has the usual strength and the seizure's time. */
export async function replaceRescueDoses(
  transaction: WriteTransaction,
  seizure: RowFields<Seizure>,
  medications: MedicationHistory[],
): Promise<void> {
  const doses = await listRescueDoses(transaction.db, seizure.id);
  for (const dose of doses) {
    if (!medications.some(({ id }) => id === dose.medicationId)) {
      await deleteRow(transaction, 'doseEvents', dose.id);
    }
  }
  for (const medication of medications) {
    if (doses.some(({ medicationId }) => medicationId === medication.id)) continue;
    const doseAmount = getScheduleAt(medication, seizure.startedAt).strength;
    await saveAsNeededDose(
      transaction,
      {
        id: transaction.generateId(),
        medicationId: medication.id,
        doseAmount,
        seizureId: seizure.id,
      },
      seizure.startedAt,
    );
  }
}

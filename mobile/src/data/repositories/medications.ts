import type { Medication } from '@evenkeel/domain/medications';
import {
  buildMedicationHistories,
  findPastEndTime,
  getScheduleAt,
  type MedicationHistory,
  type Regimen,
} from '@evenkeel/domain/schedules';
import type { Timestamp } from '@evenkeel/domain/time';
import { and, eq, gte } from 'drizzle-orm';
import type { QueryExecutor, WriteTransaction } from '../database';
import { effectEntries } from '../schema/diary';
import { doseEvents, medicationSchedules } from '../schema/medications';
import {
  deleteRow,
  deleteRows,
  listRows,
  saveRow,
  updateRows,
  type RowFields,
} from '../syncedRows';

export interface ScheduleVersion extends Regimen {
  effectiveAt: Timestamp;
}

/** In alphabetical order. */
export async function listMedications(db: QueryExecutor): Promise<MedicationHistory[]> {
  const histories = buildMedicationHistories(
    await listRows(db, 'medications'),
    await listRows(db, 'medicationSchedules'),
  );
  return histories.sort((first, second) => first.name.localeCompare(second.name));
}

export async function findMedication(
  db: QueryExecutor,
  id: string,
): Promise<MedicationHistory | null> {
  return (await listMedications(db)).find((medication) => medication.id === id) ?? null;
}

function addSchedule(
  transaction: WriteTransaction,
  medicationId: string,
  { effectiveAt, strength, weekdays, active, slots }: ScheduleVersion,
): Promise<void> {
  return saveRow(transaction, 'medicationSchedules', {
    id: transaction.generateId(),
    medicationId,
    effectiveAt,
    strength,
    weekdays,
    active,
    slots,
  });
}

function deleteSchedulesFrom(
  transaction: WriteTransaction,
  medicationId: string,
  time: Timestamp,
): Promise<void> {
  return deleteRows(
    transaction,
    'medicationSchedules',
    and(
      eq(medicationSchedules.medicationId, medicationId),
      gte(medicationSchedules.effectiveAt, time),
    ),
  );
}

/** `versions` replace the schedule from now on. Earlier versions stay, so history never changes. */
export async function saveMedication(
  transaction: WriteTransaction,
  medication: RowFields<Medication>,
  versions: ScheduleVersion[],
  timeZone: string,
): Promise<void> {
  const { db, now } = transaction;
  const storedMedication = await findMedication(db, medication.id);
  const endTime = storedMedication && findPastEndTime(storedMedication, now, timeZone);
  if (endTime && medication.endDate !== storedMedication.endDate) {
    await deleteSchedulesFrom(transaction, medication.id, endTime);
    // Without this stop, a later end date would turn the days since the old one into missed doses.
    await addSchedule(transaction, medication.id, {
      ...getScheduleAt(storedMedication, endTime),
      effectiveAt: endTime,
      active: false,
    });
  }

  await saveRow(transaction, 'medications', medication);
  await deleteSchedulesFrom(transaction, medication.id, now);
  for (const version of versions) await addSchedule(transaction, medication.id, version);
}

/** Stopping drops planned dose changes. Resuming drops an end date that has passed. */
export function setMedicationActive(
  transaction: WriteTransaction,
  medication: MedicationHistory,
  active: boolean,
  timeZone: string,
): Promise<void> {
  const { now } = transaction;
  const endDate = findPastEndTime(medication, now, timeZone) ? null : medication.endDate;
  return saveMedication(
    transaction,
    { ...medication, endDate },
    [{ ...getScheduleAt(medication, now), effectiveAt: now, active }],
    timeZone,
  );
}

/** Removes its schedules and doses. Linked side effects stay, without the link. */
export async function deleteMedication(transaction: WriteTransaction, id: string): Promise<void> {
  await deleteRow(transaction, 'medications', id);
  await deleteRows(transaction, 'medicationSchedules', eq(medicationSchedules.medicationId, id));
  await deleteRows(transaction, 'doseEvents', eq(doseEvents.medicationId, id));
  await updateRows(transaction, 'effectEntries', eq(effectEntries.medicationId, id), {
    medicationId: null,
  });
}

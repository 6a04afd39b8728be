import { getScheduleAt, type MedicationHistory } from '@evenkeel/domain/schedules';
import { MAX_SEIZURE_DURATION_SEC, PRESET_TRIGGERS, type Seizure } from '@evenkeel/domain/seizures';
import { UNKNOWN_SEIZURE_TYPE_ID, type SeizureType } from '@evenkeel/domain/seizureTypes';
import type { Timestamp } from '@evenkeel/domain/time';
import type { QueryExecutor, WriteTransaction } from '../../data/database';
import { listEffectEntries, replaceSeizureSymptoms } from '../../data/repositories/effectEntries';
import { listEffectNames } from '../../data/repositories/effectNames';
import { listMedications } from '../../data/repositories/medications';
import { listRescueDoses, replaceRescueDoses } from '../../data/repositories/rescueDoses';
import { listLatestSeizures, saveSeizure } from '../../data/repositories/seizures';
import { ensureSeizureType, listSeizureTypes } from '../../data/repositories/seizureTypes';
import { findRow } from '../../data/syncedRows';
import type { SeizureTimer } from '../../stores/deviceStore';
import { getTimerElapsedSec } from '../diary/seizureTimer';
import { listDistinctLabels, listSelectedLabels, toNumber } from './formFields';
import {
  NEW_TYPE_ID,
  toDurationSec,
  toTypedDuration,
  type SeizureFormValues,
} from './seizureFormSchema';

// The user's own triggers are offered for as long as one of these seizures has them.
const RECENT_SEIZURE_COUNT = 50;

export interface SeizureFormData {
  /** Null for a new entry. */
  seizure: Seizure | null;
  defaultValues: SeizureFormValues;
  types: SeizureType[];
  triggerOptions: string[];
  symptomOptions: string[];
  rescueMedications: MedicationHistory[];
  /** The timer ran past the longest valid duration, so the user must enter one. */
  hasTimerOverrun: boolean;
}

interface SeizureFormSource {
  seizureId?: string;
  timer: SeizureTimer | null;
  now: Timestamp;
}

/** Null when `seizureId` no longer exists. */
export async function loadSeizureForm(
  db: QueryExecutor,
  { seizureId, timer, now }: SeizureFormSource,
): Promise<SeizureFormData | null> {
  const seizure = seizureId ? await findRow(db, 'seizures', seizureId) : null;
  if (seizureId && !seizure) return null;

  const types = (await listSeizureTypes(db)).filter(
    (type) => !type.archived || type.id === seizure?.typeId,
  );
  const recentSeizures = await listLatestSeizures(db, RECENT_SEIZURE_COUNT);
  const lastType = types.find((type) => type.id === recentSeizures[0]?.typeId);
  const symptoms = seizureId ? await listEffectEntries(db, { kind: 'symptom', seizureId }) : [];
  const rescueDoses = seizureId ? await listRescueDoses(db, seizureId) : [];
  const rescueMedicationIds = rescueDoses.map(({ medicationId }) => medicationId);
  const rescueMedications = (await listMedications(db)).filter(
    (medication) =>
      rescueMedicationIds.includes(medication.id) ||
      (medication.asNeeded && getScheduleAt(medication, now).active),
  );
  const timerSec = timer && getTimerElapsedSec(timer, now);
  const hasTimerOverrun = timerSec !== null && timerSec > MAX_SEIZURE_DURATION_SEC;

  return {
    seizure,
    types,
    rescueMedications,
    hasTimerOverrun,
    triggerOptions: listDistinctLabels([
      ...PRESET_TRIGGERS,
      ...recentSeizures.flatMap(({ triggers }) => triggers),
    ]),
    symptomOptions: (await listEffectNames(db, 'symptom')).map(({ label }) => label),
    defaultValues: {
      startedAt: seizure?.startedAt ?? timer?.startedAt ?? now,
      duration: toTypedDuration(seizure?.durationSec ?? (hasTimerOverrun ? null : timerSec)),
      typeId: seizure?.typeId ?? lastType?.id ?? UNKNOWN_SEIZURE_TYPE_ID,
      newTypeLabel: '',
      severity: seizure?.severity ?? 0,
      triggers: { labels: seizure?.triggers ?? [], draft: '' },
      seizureCount: String(seizure?.seizureCount ?? 1),
      fromSleep: seizure?.fromSleep ?? false,
      symptoms: { labels: symptoms.map(({ label }) => label), draft: '' },
      rescueMedicationIds,
      memoId: seizure?.memoId ?? '',
      notes: seizure?.notes ?? '',
    },
  };
}

export async function saveSeizureForm(
  transaction: WriteTransaction,
  data: SeizureFormData,
  values: SeizureFormValues,
): Promise<void> {
  const seizure = {
    id: data.seizure?.id ?? transaction.generateId(),
    startedAt: values.startedAt,
    durationSec: toDurationSec(values.duration),
    typeId:
      values.typeId === NEW_TYPE_ID
        ? await ensureSeizureType(transaction, values.newTypeLabel)
        : values.typeId,
    severity: values.severity,
    triggers: listSelectedLabels(values.triggers, data.triggerOptions),
    seizureCount: toNumber(values.seizureCount),
    fromSleep: values.fromSleep,
    memoId: values.memoId || null,
    notes: values.notes,
  };
  await saveSeizure(transaction, seizure);
  await replaceRescueDoses(
    transaction,
    seizure,
    data.rescueMedications.filter(({ id }) => values.rescueMedicationIds.includes(id)),
  );
  await replaceSeizureSymptoms(
    transaction,
    seizure,
    listSelectedLabels(values.symptoms, data.symptomOptions),
  );
}

import type { LabeledEffectEntry } from '@evenkeel/domain/effects';
import {
  getMedicationState,
  type MedicationHistory,
  type MedicationState,
} from '@evenkeel/domain/schedules';
import { useServices } from '../contexts/ServicesContext';
import { ALL_TIME, createPageQuery } from '../data/paging';
import { listEffectEntries } from '../data/repositories/effectEntries';
import {
  deleteMedication,
  findMedication,
  listMedications,
  setMedicationActive,
} from '../data/repositories/medications';
import { saveMedicationForm } from '../services/forms/medicationForm';
import type { MedicationFormValues } from '../services/forms/medicationFormSchema';
import { useToday } from './useClock';
import { useDatabaseQuery, type QueryState } from './useDatabaseQuery';
import { useProfile } from './useProfile';

const RECENT_SIDE_EFFECT_COUNT = 10;

export interface MedicationWithState extends MedicationHistory {
  state: MedicationState;
}

export function useMedications(): QueryState<MedicationWithState[]> {
  const { clock } = useServices().platform;
  const { timeZone } = useProfile();
  // A state changes by itself only at midnight.
  return useDatabaseQuery(['medications', useToday()], async (db) =>
    (await listMedications(db)).map((medication) => ({
      ...medication,
      state: getMedicationState(medication, clock.getNow(), timeZone),
    })),
  );
}

export function useMedication(id: string): QueryState<MedicationHistory | null> {
  return useDatabaseQuery(['medication', id], (db) => findMedication(db, id));
}

export function useRecentSideEffects(medicationId: string): QueryState<LabeledEffectEntry[]> {
  return useDatabaseQuery(['sideEffects', medicationId], (db) =>
    listEffectEntries(db, { medicationId }, createPageQuery(ALL_TIME, RECENT_SIDE_EFFECT_COUNT)),
  );
}

interface MedicationMutations {
  saveMedication(
    medication: MedicationHistory | undefined,
    values: MedicationFormValues,
  ): Promise<void>;
  setActive(medication: MedicationHistory, active: boolean): Promise<void>;
  deleteMedication(id: string): Promise<void>;
}

export function useMedicationMutations(): MedicationMutations {
  const { sync } = useServices();
  const { timeZone } = useProfile();
  return {
    saveMedication: (medication, values) =>
      sync.saveChanges((transaction) =>
        saveMedicationForm(transaction, medication, values, timeZone),
      ),
    setActive: (medication, active) =>
      sync.saveChanges((transaction) =>
        setMedicationActive(transaction, medication, active, timeZone),
      ),
    deleteMedication: (id) => sync.saveChanges((transaction) => deleteMedication(transaction, id)),
  };
}

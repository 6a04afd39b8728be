import type { DoseCounts } from '@evenkeel/domain/adherence';
import type { Dose, DoseStatus } from '@evenkeel/domain/doseEvents';
import type { DateRange, LocalDate, Timestamp } from '@evenkeel/domain/time';
import { useServices } from '../contexts/ServicesContext';
import { countDoses } from '../data/repositories/doseCounts';
import { markDose, saveAsNeededDose } from '../data/repositories/doses';
import { deleteRow } from '../data/syncedRows';
import {
  loadAdherence,
  loadChecklist,
  loadDayDoses,
  type AdherenceWindow,
} from '../services/doses/doseViews';
import { useCurrentMinute } from './useClock';
import { useDatabaseQuery, type QueryState } from './useDatabaseQuery';
import { useProfile } from './useProfile';

// Each query depends on the current minute, because a due dose becomes missed by the clock alone.

export function useDoseChecklist(): QueryState<Dose[]> {
  const { timeZone } = useProfile();
  const now = useCurrentMinute();
  return useDatabaseQuery(['checklist', now, timeZone], (db) => loadChecklist(db, now, timeZone));
}

export function useDayDoses(date: LocalDate): QueryState<Dose[]> {
  const { timeZone } = useProfile();
  const now = useCurrentMinute();
  return useDatabaseQuery(['dayDoses', date, now, timeZone], (db) =>
    loadDayDoses(db, date, now, timeZone),
  );
}

export function useAdherence(medicationId: string | null): QueryState<AdherenceWindow[]> {
  const { timeZone } = useProfile();
  const now = useCurrentMinute();
  return useDatabaseQuery(['adherence', medicationId, now, timeZone], (db) =>
    loadAdherence(db, medicationId, now, timeZone),
  );
}

export function useDoseCountsByDate(
  range: DateRange,
  medicationId: string | null,
): QueryState<Map<LocalDate, DoseCounts>> {
  const now = useCurrentMinute();
  return useDatabaseQuery(['doseCounts', range, medicationId, now], (db) =>
    countDoses(db, { range, now, medicationId, groupColumn: 'localDate' }),
  );
}

interface DoseMutations {
  markDose(dose: Dose, status: Exclude<DoseStatus, 'missed'>, actedAt?: Timestamp): Promise<void>;
  saveAsNeededDose(
    dose: Pick<Dose, 'id' | 'medicationId' | 'doseAmount' | 'seizureId'>,
    takenAt: Timestamp,
  ): Promise<void>;
  deleteAsNeededDose(id: string): Promise<void>;
}

export function useDoseMutations(): DoseMutations {
  const { sync } = useServices();
  return {
    markDose: (dose, status, actedAt) =>
      sync.saveChanges((transaction) => markDose(transaction, dose, status, actedAt)),
    saveAsNeededDose: (dose, takenAt) =>
      sync.saveChanges((transaction) => saveAsNeededDose(transaction, dose, takenAt)),
    deleteAsNeededDose: (id) =>
      sync.saveChanges((transaction) => deleteRow(transaction, 'doseEvents', id)),
  };
}

import type { LabeledSeizure } from '@evenkeel/domain/seizures';
import { addMilliseconds, DAY_MS, type Timestamp } from '@evenkeel/domain/time';
import { useServices } from '../contexts/ServicesContext';
import {
  deleteSeizure,
  listLatestSeizures,
  listLinkableSeizures,
} from '../data/repositories/seizures';
import {
  loadSeizureForm,
  saveSeizureForm,
  type SeizureFormData,
} from '../services/forms/seizureForm';
import type { SeizureFormValues } from '../services/forms/seizureFormSchema';
import { useDatabaseQuery, useDatabaseSnapshot, type QueryState } from './useDatabaseQuery';

export function useLastSeizure(): QueryState<LabeledSeizure | null> {
  return useDatabaseQuery(
    ['lastSeizure'],
    async (db) => (await listLatestSeizures(db, 1))[0] ?? null,
  );
}

export function useLinkableSeizures(
  entryTime: Timestamp,
  linkedId: string,
): QueryState<LabeledSeizure[]> {
  // An aura comes before its seizure.
  const end = addMilliseconds(entryTime, DAY_MS);
  return useDatabaseQuery(['linkableSeizures', end, linkedId], (db) =>
    listLinkableSeizures(db, end, linkedId),
  );
}

export function useSeizureFormData(
  seizureId: string | undefined,
  timerStartedAt: Timestamp | undefined,
): QueryState<SeizureFormData | null> {
  const { deviceStore, platform } = useServices();
  return useDatabaseSnapshot((db) => {
    const timer =
      deviceStore.getState().seizureTimers.find(({ startedAt }) => startedAt === timerStartedAt) ??
      null;
    return loadSeizureForm(db, { seizureId, timer, now: platform.clock.getNow() });
  });
}

interface SeizureMutations {
  saveSeizure(data: SeizureFormData, values: SeizureFormValues): Promise<void>;
  deleteSeizure(id: string): Promise<void>;
}

export function useSeizureMutations(): SeizureMutations {
  const { sync } = useServices();
  return {
    saveSeizure: (data, values) =>
      sync.saveChanges((transaction) => saveSeizureForm(transaction, data, values)),
    deleteSeizure: (id) => sync.saveChanges((transaction) => deleteSeizure(transaction, id)),
  };
}

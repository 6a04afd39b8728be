import type { Caregiver, CaregiverInput } from '@evenkeel/domain/caregivers';
import { useServices } from '../contexts/ServicesContext';
import { listCaregivers } from '../data/repositories/caregivers';
import { applyServerRows } from '../data/syncQueries';
import { useDatabaseQuery, type QueryState } from './useDatabaseQuery';

/** How often the caregiver screens look for a reply. */
export const CAREGIVER_POLL_INTERVAL_MS = 3000;

export function useCaregivers(): QueryState<Caregiver[]> {
  return useDatabaseQuery(['caregivers'], listCaregivers);
}

interface CaregiverMutations {
  addCaregiver(input: CaregiverInput): Promise<void>;
  editCaregiver(id: string, input: CaregiverInput): Promise<void>;
  inviteAgain(id: string): Promise<void>;
  removeCaregiver(caregiver: Caregiver): Promise<void>;
}

/** These need a connection, because each can send a text. */
export function useCaregiverMutations(): CaregiverMutations {
  const { api, database, help } = useServices();
  const storeCaregiver = (caregiver: Caregiver): Promise<void> =>
    database.write(({ db }) => applyServerRows(db, 'caregivers', [caregiver]));
  return {
    async addCaregiver(input) {
      await storeCaregiver(await api.sendRequest('POST', '/caregivers', input));
      // Asked now, so that the prompt never appears during a help request.
      if (help.location.store.getState().permission === 'undetermined') {
        void help.location.requestPermission();
      }
    },
    editCaregiver: async (id, input) =>
      storeCaregiver(await api.sendRequest('PUT', `/caregivers/${id}`, input)),
    inviteAgain: async (id) =>
      storeCaregiver(await api.sendRequest('POST', `/caregivers/${id}/invitation`, {})),
    async removeCaregiver(caregiver) {
      await api.sendRequest('DELETE', `/caregivers/${caregiver.id}`);
      await storeCaregiver({ ...caregiver, deleted: true });
    },
  };
}

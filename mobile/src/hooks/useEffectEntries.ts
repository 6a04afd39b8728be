import { useServices } from '../contexts/ServicesContext';
import { deleteRow } from '../data/syncedRows';
import {
  loadEffectForm,
  saveEffectForm,
  type EffectFormData,
  type EffectFormSource,
  type EffectFormValues,
} from '../services/forms/effectForm';
import { useDatabaseSnapshot, type QueryState } from './useDatabaseQuery';

export function useEffectFormData(source: EffectFormSource): QueryState<EffectFormData | null> {
  const { clock } = useServices().platform;
  return useDatabaseSnapshot((db) => loadEffectForm(db, source, clock.getNow()));
}

interface EffectMutations {
  saveEntry(data: EffectFormData, values: EffectFormValues): Promise<void>;
  deleteEntry(id: string): Promise<void>;
}

export function useEffectMutations(): EffectMutations {
  const { sync } = useServices();
  return {
    saveEntry: (data, values) =>
      sync.saveChanges((transaction) => saveEffectForm(transaction, data, values)),
    deleteEntry: (id) =>
      sync.saveChanges((transaction) => deleteRow(transaction, 'effectEntries', id)),
  };
}

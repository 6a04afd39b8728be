import { useServices } from '../contexts/ServicesContext';
import {
  listCustomNames,
  updateCustomName,
  type CustomName,
} from '../data/repositories/customNames';
import { useDatabaseQuery, type QueryState } from './useDatabaseQuery';

export function useCustomNames(): QueryState<CustomName[]> {
  return useDatabaseQuery(['customNames'], listCustomNames);
}

interface CustomNameMutations {
  renameName(name: CustomName, label: string): Promise<void>;
  archiveName(name: CustomName): Promise<void>;
}

export function useCustomNameMutations(): CustomNameMutations {
  const { sync } = useServices();
  return {
    renameName: (name, label) =>
      sync.saveChanges((transaction) => updateCustomName(transaction, name, { label })),
    archiveName: (name) =>
      sync.saveChanges((transaction) => updateCustomName(transaction, name, { archived: true })),
  };
}

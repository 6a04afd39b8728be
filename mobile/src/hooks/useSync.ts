import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import {
  clearRejections,
  listRejectedRows,
  type RejectedRow,
  type UnsyncedCounts,
} from '../data/syncQueries';
import { NetworkError } from '../services/errors';
import type { SyncState } from '../services/sync/syncService';
import { countUnsyncedEntries } from '../services/sync/unsyncedEntries';
import { useAction, type Action } from './useAction';
import { useDatabaseQuery, type QueryState } from './useDatabaseQuery';

interface SyncOverview extends SyncState {
  isOnline: boolean;
  unsynced: UnsyncedCounts;
}

export function useSyncOverview(): SyncOverview {
  const { sync, networkStore, platform } = useServices();
  const { data: unsynced = { totalCount: 0, rejectedCount: 0 } } = useDatabaseQuery(
    ['unsyncedCounts'],
    (db) => countUnsyncedEntries(db, platform.fileStore),
  );
  return { ...useStore(sync.store), ...useStore(networkStore), unsynced };
}

export function useRejectedRows(): QueryState<RejectedRow[]> {
  return useDatabaseQuery(['rejectedRows'], listRejectedRows);
}

/** Also sends rejected rows again. */
export function useManualSync(): Action<void> {
  const { database, sync } = useServices();
  return useAction(async () => {
    await database.write(({ db }) => clearRejections(db));
    if (!(await sync.requestSync())) throw new NetworkError('Manual sync failed');
  });
}

/** For a screen that shows state which changes on the server. */
export function useSyncPolling(intervalMs: number): void {
  const { sync } = useServices();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(sync.requestSync, intervalMs);
      return () => clearInterval(timer);
    }, [sync, intervalMs]),
  );
}

import type { SyncStatus } from '@evenkeel/domain/sync';
import type { Timestamp } from '@evenkeel/domain/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { WriteTransaction } from '../../data/database';
import { createBackgroundTask } from '../backgroundTask';
import type { ServiceContext } from '../serviceContext';
import { applyServerProfile, pushProfileChanges } from './profileSync';
import { pullChangedRows, pushPendingRows } from './tableSync';

export interface SyncState {
  hasFailed: boolean;
  lastSyncedAt: Timestamp | null;
  /** Rows received in the latest run. */
  pulledRowCount: number;
}

export interface SyncService {
  store: StoreApi<SyncState>;
  /** Resolves to whether the sync succeeded. A failure is retried with backoff. */
  requestSync(): Promise<boolean>;
  /** Calls `listener` after each successful sync. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Commits the user's edit on the phone, and starts a sync without waiting for it. */
  saveChanges<Result>(
    mutation: (transaction: WriteTransaction) => Promise<Result>,
  ): Promise<Result>;
}

export function createSyncService(context: ServiceContext): SyncService {
  const { api, database, deviceStore, platform, signal } = context;
  const store = createStore<SyncState>(() => ({
    hasFailed: false,
    lastSyncedAt: null,
    pulledRowCount: 0,
  }));

  const listeners = new Set<() => void>();

  async function exchangeChanges(): Promise<void> {
    await pushProfileChanges(context);
    await pushPendingRows(context);
    const { cursors, profile } = await api.sendRequest<SyncStatus>('GET', '/sync/status');
    if (profile) await applyServerProfile(context, profile);

    let pulledRowCount = 0;
    await pullChangedRows(context, cursors, (rowCount) => {
      pulledRowCount += rowCount;
      store.setState({ pulledRowCount });
    });
    if (deviceStore.getState().isRestoring) await deviceStore.saveState({ isRestoring: false });
  }

  const { requestRun: requestSync } = createBackgroundTask(async () => {
    if (!api.session.getState().token) return;
    try {
      await exchangeChanges();
      store.setState({ hasFailed: false, lastSyncedAt: platform.clock.getNow() });
      listeners.forEach((listener) => listener());
    } catch (error) {
      store.setState({ hasFailed: true });
      throw error;
    }
  }, signal);

  return {
    store,
    requestSync,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async saveChanges(mutation) {
      const result = await database.write(mutation);
      void requestSync();
      return result;
    },
  };
}

import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { findPairedRing, replacePairedRing } from '../../data/repositories/rings';
import type { BluetoothAccess } from '../../platform/bluetooth';
import type { ServiceContext } from '../serviceContext';
import type { SyncService } from '../sync/syncService';
import type { RingInfo } from './ringCommands';
import { toRingProblem, visitNearbyRings, type RingProblem } from './ringDiscovery';
import { downloadNewRecordings } from './ringDownload';

interface RingSyncState {
  isSyncing: boolean;
  /** From 0 to 1. Null until a download starts. */
  progress: number | null;
  problem: RingProblem | null;
}

export interface RingService {
  store: StoreApi<RingSyncState>;
  findNearbyRings(): Promise<RingInfo[]>;
  pairRing(info: RingInfo): Promise<void>;
  /** Never rejects: the outcome is in `store`. Without a paired ring it does nothing. */
  syncRing(options: { canPrompt: boolean }): Promise<void>;
}

export function createRingService(context: ServiceContext, sync: SyncService): RingService {
  const { database, deviceStore } = context;
  const { bluetooth } = context.platform;
  const store = createStore<RingSyncState>(() => ({
    isSyncing: false,
    progress: null,
    problem: null,
  }));
  const radioMutex = new Mutex();
  const requestAccess = (): Promise<BluetoothAccess> =>
    context.appLock.runPrompt(() => bluetooth.requestAccess());

  async function syncPairedRing(canPrompt: boolean): Promise<RingProblem | null> {
    const { profile } = deviceStore.getState();
    const ring = profile?.premium ? await database.read(findPairedRing) : null;
    if (!profile || !ring) return null;

    store.setState({ isSyncing: true, progress: null, problem: null });
    const access = await (canPrompt ? requestAccess() : bluetooth.getAccess());
    const [isComplete] = await visitNearbyRings(bluetooth, access, async (info, transport) => {
      if (info.serialNumber !== ring.id) return null;
      return downloadNewRecordings(context, sync, {
        info,
        transport,
        timeZone: profile.timeZone,
        onProgress: (progress) => store.setState({ progress }),
      });
    });
    return isComplete ? null : 'unreadableFile';
  }

  async function syncRing({ canPrompt }: { canPrompt: boolean }): Promise<void> {
    if (radioMutex.isLocked()) return radioMutex.waitForUnlock();
    await radioMutex.runExclusive(async () => {
      const problem = await syncPairedRing(canPrompt).catch(toRingProblem);
      store.setState({ isSyncing: false, progress: null, problem });
    });
  }

  return {
    store,
    syncRing,
    findNearbyRings: () =>
      radioMutex.runExclusive(async () =>
        visitNearbyRings(bluetooth, await requestAccess(), async (info) => info),
      ),
    pairRing: ({ serialNumber, battery }) =>
      sync.saveChanges((transaction) => replacePairedRing(transaction, serialNumber, battery)),
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import { openLocalDatabase, type LocalDatabase } from '../data/database';
import type { PlatformAdapters } from '../platform/adapters';
import type { Dialogs } from '../platform/dialogs';
import { loadDeviceStore, type DeviceStore } from '../stores/deviceStore';
import { createToastStore, type ToastStore } from '../stores/toastStore';
import { createAppLock, guardDialogs, type AppLock } from './account/appLock';
import { createApiClient, type ApiClient } from './apiClient';

/** What every service is built from. */
export interface ServiceContext {
  platform: PlatformAdapters;
  database: LocalDatabase;
  api: ApiClient;
  appLock: AppLock;
  /** Unlike `platform.dialogs`, these cannot be confirmed once the app has locked. */
  dialogs: Dialogs;
  deviceStore: DeviceStore;
  toastStore: ToastStore;
  networkStore: StoreApi<{ isOnline: boolean }>;
  /** Aborts when the app unmounts, which ends all timers and subscriptions. */
  signal: AbortSignal;
}

export async function createServiceContext(
  platform: PlatformAdapters,
  signal: AbortSignal,
): Promise<ServiceContext> {
  const database = await openLocalDatabase(platform);
  const deviceStore = await loadDeviceStore(database);
  const api = createApiClient(platform);
  // The iOS keychain survives a reinstall, so a token without an account on the phone is stale.
  if (deviceStore.getState().account) {
    api.session.setState({ token: await platform.secureStore.getSecret('sessionToken') });
  } else {
    await platform.secureStore.deleteSecret('sessionToken');
  }

  const networkStore = createStore(() => ({ isOnline: true }));
  const appLock = createAppLock(platform, deviceStore);
  return {
    platform,
    dialogs: guardDialogs(platform.dialogs, appLock),
    database,
    api,
    deviceStore,
    appLock,
    toastStore: createToastStore(),
    networkStore,
    signal,
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import { openLocalDatabase, type LocalDatabase } from '../data/database';
import type { PlatformAdapters } from '../platform/adapters';
import { loadDeviceStore, type DeviceStore } from '../stores/deviceStore';
import { createToastStore, type ToastStore } from '../stores/toastStore';
import { createAppLock, type AppLock } from './account/appLock';
import { createApiClient, type ApiClient } from './apiClient';

/** What every service is built from. */
export interface ServiceContext {
  platform: PlatformAdapters;
  database: LocalDatabase;
  api: ApiClient;
  appLock: AppLock;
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
  if (deviceStore.getState().account)
    api.session.setState({ token: await platform.secureStore.getSecret('sessionToken') });
  else await platform.secureStore.deleteSecret('sessionToken');

  const networkStore = createStore(() => ({ isOnline: true }));
  return {
    platform,
    database,
    api,
    deviceStore,
    appLock: createAppLock(platform, deviceStore),
    toastStore: createToastStore(),
    networkStore,
    signal,
  };
}

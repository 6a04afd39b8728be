import { MINUTE_MS } from '@evenkeel/domain/time';
import type { Services } from './createServices';

// Picks up replies by text and edits from another phone while the app stays open.
const IDLE_SYNC_INTERVAL_MS = MINUTE_MS;

/** Connects the services to the events that drive them, until `services.signal` aborts. */
export function startServices(services: Services): void {
  const { platform, networkStore, sync, signal } = services;

  function handleForeground(): void {
    void sync.requestSync();
  }

  function handleNetworkChange(isOnline: boolean): void {
    const hasReconnected = isOnline && !networkStore.getState().isOnline;
    networkStore.setState({ isOnline });
    if (!hasReconnected) return;
    void sync.requestSync();
  }

  const syncTimer = setInterval(sync.requestSync, IDLE_SYNC_INTERVAL_MS);
  const subscriptions = [
    platform.network.subscribe(handleNetworkChange),
    platform.lifecycle.subscribe((state) => {
      if (state === 'active') handleForeground();
    }),
  ];
  signal.addEventListener('abort', () => {
    clearInterval(syncTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  });
  handleForeground();
}

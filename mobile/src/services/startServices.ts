import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@evenkeel/domain/time';
import type { Services } from './createServices';

// Picks up replies by text and edits from another phone while the app stays open.
const IDLE_SYNC_INTERVAL_MS = MINUTE_MS;
const HELP_RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** Connects the services to the events that drive them, until `services.signal` aborts. */
export function startServices(services: Services): void {
  const { platform, database, networkStore, sync, help, reminders, ring, signal } = services;

  function contactServer(): void {
    help.retryPendingActions();
    void sync.requestSync();
  }

  function handleForeground(): void {
    void help.location.refreshPermission().finally(contactServer);
    void reminders.rescheduleReminders();
    void ring.syncRing({ canPrompt: false });
  }

  function handleNetworkChange(isOnline: boolean): void {
    const hasReconnected = isOnline && !networkStore.getState().isOnline;
    networkStore.setState({ isOnline });
    if (hasReconnected) contactServer();
  }

  const timers = [
    setInterval(sync.requestSync, IDLE_SYNC_INTERVAL_MS),
    setInterval(reminders.reconcileReminders, HOUR_MS),
    setInterval(help.retryPendingActions, HELP_RETRY_INTERVAL_MS),
  ];
  const subscriptions = [
    database.subscribe(reminders.reconcileReminders),
    sync.subscribe(services.memoFiles.requestRun),
    platform.pushGateway.subscribe(reminders.handleResponse),
    platform.network.subscribe(handleNetworkChange),
    platform.lifecycle.subscribe((state) => {
      services.appLock.handleAppState(state);
      if (state === 'active') handleForeground();
    }),
  ];
  signal.addEventListener('abort', () => {
    timers.forEach((timer) => clearInterval(timer));
    subscriptions.forEach((unsubscribe) => unsubscribe());
  });
  handleForeground();
}

import type { Position } from '@evenkeel/domain/helpRequests';
import { getElapsedMs, SECOND_MS } from '@evenkeel/domain/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionStatus } from '../../platform/permissions';
import { createBackgroundTask } from '../backgroundTask';
import { isFinalRefusal } from '../errors';
import type { ServiceContext } from '../serviceContext';
import { resolveWithin } from '../timers';

const LAST_POSITION_TIMEOUT_MS = 300;

export interface HelpLocation {
  /** Cached, so that a help request can be posted without asking the system. Null until read. */
  store: StoreApi<{ permission: PermissionStatus | null }>;
  isPermitted(): boolean;
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
  /** Resolves almost at once. */
  getRecentPosition(): Promise<Position | null>;
  /** Starts a fix without waiting for it, so that a later `getRecentPosition` finds one. */
  startLocating(): void;
  /** Sends the last known position to the server, and the current one when it arrives. */
  startSharing(requestId: string): void;
}

export function createHelpLocation({
  platform,
  api,
  appLock,
  signal,
}: ServiceContext): HelpLocation {
  const { location, clock } = platform;
  const store = createStore<{ permission: PermissionStatus | null }>(() => ({ permission: null }));
  const isPermitted = (): boolean => store.getState().permission === 'granted';

  async function getRecentPosition(): Promise<Position | null> {
    if (!isPermitted()) return null;
    return resolveWithin(location.getLastKnownPosition(), LAST_POSITION_TIMEOUT_MS).catch(
      () => null,
    );
  }

  async function sharePositions(requestId: string): Promise<void> {
    let position = await getRecentPosition();
    let receivedAt = clock.getNow();
    const upload = createBackgroundTask(async () => {
      if (!position) return;
      const ageSec =
        position.ageSec + Math.max(0, getElapsedMs(receivedAt, clock.getNow())) / SECOND_MS;
      try {
        await api.sendRequest('PUT', `/help-requests/${requestId}/location`, {
          ...position,
          ageSec,
        });
      } catch (error) {
        if (!isFinalRefusal(error)) throw error;
      }
    }, signal);
    void upload.requestRun();
    position = await location.getCurrentPosition();
    receivedAt = clock.getNow();
    void upload.requestRun();
  }

  return {
    store,
    isPermitted,
    getRecentPosition,
    refreshPermission: async () => store.setState({ permission: await location.getPermission() }),
    requestPermission: async () =>
      store.setState({ permission: await appLock.runPrompt(() => location.requestPermission()) }),
    startLocating() {
      if (isPermitted()) location.getCurrentPosition().catch(() => undefined);
    },
    startSharing(requestId) {
      // With location services off there is no position, and the page says that it is waiting.
      if (isPermitted()) sharePositions(requestId).catch(() => undefined);
    },
  };
}

import { getElapsedMs, SECOND_MS, type Timestamp } from '@evenkeel/domain/time';
import type { AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlatformAdapters } from '../../platform/adapters';
import type { Dialogs } from '../../platform/dialogs';
import type { DeviceStore } from '../../stores/deviceStore';
import { UserFacingError } from '../errors';

/** After this long in the background, the app locks even if a prompt is open. */
const MAX_PROMPT_DURATION_MS = 30 * SECOND_MS;

export interface AppLock {
  store: StoreApi<{ isLocked: boolean; isCovered: boolean }>;
  handleAppState(state: AppStateStatus): void;
  /** Wraps a system prompt, which Android reports as leaving the app, so that it does not lock. */
  runPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result>;
  unlockApp(): Promise<void>;
  setEnabled(isEnabled: boolean): Promise<void>;
}

export function createAppLock(
  { authenticator, clock }: PlatformAdapters,
  deviceStore: DeviceStore,
): AppLock {
  const store = createStore(() => ({
    isLocked: deviceStore.getState().isAppLockEnabled,
    isCovered: false,
  }));
  let openPromptCount = 0;
  let backgroundedAt: Timestamp | null = null;

  async function runPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
    openPromptCount++;
    return showPrompt().finally(() => openPromptCount--);
  }

  /** A phone without a lock cannot tell its owner from anyone else, so it lets the owner in. */
  async function verifyOwner(): Promise<boolean> {
    const isOwner =
      !(await authenticator.hasDeviceLock()) ||
      (await runPrompt(() => authenticator.authenticateOwner()));
    if (isOwner) backgroundedAt = null;
    return isOwner;
  }

  return {
    store,
    runPrompt,
    handleAppState(state) {
      const isBackgrounded = state === 'background' && openPromptCount === 0;
      const hasPromptTimedOut =
        backgroundedAt !== null &&
        getElapsedMs(backgroundedAt, clock.getNow()) > MAX_PROMPT_DURATION_MS;
      backgroundedAt = state === 'background' ? clock.getNow() : null;
      if (deviceStore.getState().isAppLockEnabled && (isBackgrounded || hasPromptTimedOut)) {
        store.setState({ isLocked: true });
      }
      store.setState({ isCovered: state !== 'active' && openPromptCount === 0 });
    },
    async unlockApp() {
      if (await verifyOwner()) store.setState({ isLocked: false });
    },
    async setEnabled(isAppLockEnabled) {
      if (isAppLockEnabled && !(await authenticator.hasDeviceLock())) {
        throw new UserFacingError("Set a passcode in your phone's settings first.");
      }
      if (await verifyOwner()) await deviceStore.saveState({ isAppLockEnabled });
    },
  };
}

/** A native dialog stays above the lock, so one that was opened before it counts as cancelled. */
export function guardDialogs(dialogs: Dialogs, { store }: AppLock): Dialogs {
  return {
    async chooseAction(options) {
      const wasLocked = store.getState().isLocked;
      const choice = await dialogs.chooseAction(options);
      return !wasLocked && store.getState().isLocked ? null : choice;
    },
  };
}

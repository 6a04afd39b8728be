import type { Profile, ProfileInput } from '@evenkeel/domain/profile';
import type { Timestamp } from '@evenkeel/domain/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from '../data/database';
import { readDeviceState, writeDeviceState } from '../data/repositories/deviceState';
import type { AppearanceSetting } from '../platform/display';
import type { PermissionStatus } from '../platform/permissions';
import type { DiaryFilter } from '../services/diary/diaryEvents';

export interface SeizureTimer {
  startedAt: Timestamp;
  stoppedAt: Timestamp | null;
}

/** What the server still has to be told about a help request. */
export interface HelpAction {
  type: 'send' | 'cancel' | 'record';
  requestId: string;
  requestedAt: Timestamp;
}

/** State of this phone that survives a restart. Each field is stored under its name. */
export interface DeviceState {
  /** Whose data is on the phone. It outlives an expired session. */
  account: { userId: string; email: string } | null;
  /** The server's profile with `profileChanges` applied. */
  profile: Profile | null;
  /** Edits that the server does not have yet. */
  profileChanges: Partial<ProfileInput> | null;
  /** True from a returning user's sign-in until the first sync completes. */
  isRestoring: boolean;
  /** True during the last step of onboarding. */
  isTextConsentPending: boolean;
  pendingHelpActions: HelpAction[];
  /** The last known answer. Android cannot tell "never asked" from "denied", so it is kept here. */
  notificationPermission: PermissionStatus;
  /** The zone of this phone that the user has already been asked about. */
  promptedTimeZone: string | null;
  isAppLockEnabled: boolean;
  appearance: AppearanceSetting;
  diaryFilter: DiaryFilter;
  /** At most one is running. A second seizure can be timed before the first is logged. */
  seizureTimers: SeizureTimer[];
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  account: null,
  profile: null,
  profileChanges: null,
  isRestoring: false,
  isTextConsentPending: false,
  pendingHelpActions: [],
  notificationPermission: 'undetermined',
  promptedTimeZone: null,
  isAppLockEnabled: false,
  appearance: 'dark',
  diaryFilter: { kind: null, period: null },
  seizureTimers: [],
};

export interface DeviceStore extends StoreApi<DeviceState> {
  /** Applies `changes` in memory at once, so nothing waits for the database, and then stores them. */
  saveState(changes: Partial<DeviceState>): Promise<void>;
}

export async function loadDeviceStore(database: LocalDatabase): Promise<DeviceStore> {
  const storedState = await database.read(readDeviceState);
  const store = createStore<DeviceState>(() => ({ ...DEFAULT_DEVICE_STATE, ...storedState }));
  return {
    ...store,
    saveState(changes) {
      // Queued before the listeners run, so that writes keep the order of the changes.
      const completion = database.write(({ db }) => writeDeviceState(db, changes));
      store.setState(changes);
      return completion;
    },
  };
}

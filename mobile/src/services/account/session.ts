import type { Credentials } from '@evenkeel/domain/auth';
import { formatCount } from '@evenkeel/domain/format';
import type { SyncStatus } from '@evenkeel/domain/sync';
import { DEFAULT_DEVICE_STATE } from '../../stores/deviceStore';
import { createApiClient, type ApiClient } from '../apiClient';
import type { Services } from '../createServices';
import { applyServerProfile } from '../sync/profileSync';
import { countUnsyncedEntries } from '../sync/unsyncedEntries';

/** Removes everything that belongs to the account from the phone. */
export async function clearPhone({
  api,
  database,
  deviceStore,
  liveAudio,
  platform,
}: Services): Promise<void> {
  liveAudio.stopListening();
  const { appearance } = deviceStore.getState();
  api.session.setState({ token: null });
  deviceStore.setState({ ...DEFAULT_DEVICE_STATE, appearance });
  await database.erase();
  await platform.secureStore.deleteSecret('sessionToken');
  await platform.pushGateway.clearNotifications();
  platform.fileStore.clearDirectory('memos');
  platform.fileStore.clearDirectory('exports');
  await deviceStore.saveState({ appearance });
}

/** Null when the server has everything. */
async function describeUnsyncedEntries({
  database,
  deviceStore,
  platform,
}: Services): Promise<string | null> {
  const { seizureTimers, pendingHelpActions } = deviceStore.getState();
  const { totalCount } = await database.read((db) => countUnsyncedEntries(db, platform.fileStore));
  const entryCount = totalCount + seizureTimers.length + pendingHelpActions.length;
  if (entryCount === 0) return null;
  return `${formatCount(entryCount, 'entry has', 'entries have')} not synced yet and will be lost.`;
}

/** Offline, the token stays valid on the server, but the phone keeps no copy of it. */
function revokeToken(api: ApiClient): void {
  api.sendRequest('POST', '/auth/sign-out', {}).catch(() => undefined);
}

async function confirmAccountSwitch(services: Services, previousEmail: string): Promise<boolean> {
  const warning = await describeUnsyncedEntries(services);
  if (!warning) return true;
  const choice = await services.dialogs.chooseAction({
    title: 'Switch accounts?',
    message: `This phone has the diary of ${previousEmail}. ${warning}`,
    actions: [{ label: 'Switch accounts', isDestructive: true }],
  });
  return choice !== null;
}

export async function requestSignInCode({ api }: Services, email: string): Promise<void> {
  await api.sendRequest('POST', '/auth/request', { email });
}

export async function signIn(services: Services, email: string, code: string): Promise<void> {
  const { api, deviceStore, platform, sync } = services;
  // A separate client, so that sync cannot push the previous account's rows with the new token.
  const signInApi = createApiClient(platform);
  const { token, userId } = await signInApi.sendRequest<Credentials>('POST', '/auth/verify', {
    email,
    code,
  });
  signInApi.session.setState({ token });
  const { profile } = await signInApi.sendRequest<SyncStatus>('GET', '/sync/status');

  const previousAccount = deviceStore.getState().account;
  if (previousAccount?.userId !== userId) {
    if (previousAccount) {
      if (!(await confirmAccountSwitch(services, previousAccount.email))) {
        return revokeToken(signInApi);
      }
      await clearPhone(services);
    }
    await deviceStore.saveState({ account: { userId, email }, isRestoring: profile !== null });
  }
  await platform.secureStore.setSecret('sessionToken', token);
  // No await between these three, so that no screen renders the token without the profile.
  api.session.setState({ token });
  services.appLock.store.setState({ isLocked: false });
  if (profile) await applyServerProfile(services, profile);
  void sync.requestSync();
}

export async function endSession(services: Services): Promise<void> {
  revokeToken(services.api);
  await clearPhone(services);
}

/** Asks first. */
export async function signOut(services: Services): Promise<void> {
  const warning = await describeUnsyncedEntries(services);
  const choice = await services.dialogs.chooseAction({
    title: 'Sign out?',
    message: `${warning ?? 'Your diary stays in your account.'} This phone will be cleared, and its Help button won't work until you sign in again.`,
    actions: [{ label: 'Sign out', isDestructive: true }],
  });
  if (choice) await endSession(services);
}

import type { Profile } from '@evenkeel/domain/profile';
import type { ServiceContext } from '../serviceContext';

/** Stores the server's profile, with this phone's unsent edits on top. */
export async function applyServerProfile(
  { deviceStore }: ServiceContext,
  serverProfile: Profile,
): Promise<void> {
  const { profile: storedProfile, profileChanges } = deviceStore.getState();
  const profile = { ...serverProfile, ...profileChanges };
  if (JSON.stringify(profile) !== JSON.stringify(storedProfile)) {
    await deviceStore.saveState({ profile });
  }
}

/** Applies `changes` to the server's latest profile, so another phone's edits to other fields stay. */
async function sendProfileChanges(
  { api }: ServiceContext,
  changes: Partial<Profile>,
): Promise<void> {
  const serverProfile = await api.sendRequest<Profile>('GET', '/profile');
  await api.sendRequest('PUT', '/profile', { ...serverProfile, ...changes });
}

export async function pushProfileChanges(context: ServiceContext): Promise<void> {
  const { deviceStore } = context;
  const { profileChanges } = deviceStore.getState();
  if (!profileChanges) return;
  await sendProfileChanges(context, profileChanges);
  // An edit made during the request replaced the object, and stays pending.
  if (deviceStore.getState().profileChanges === profileChanges) {
    await deviceStore.saveState({ profileChanges: null });
  }
}

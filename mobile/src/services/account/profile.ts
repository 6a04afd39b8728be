import type { Profile, ProfileInput } from '@evenkeel/domain/profile';
import { US_TIME_ZONES } from '@evenkeel/domain/regions';
import { haveSameOffsets } from '@evenkeel/domain/time';
import { recordTimeZone } from '@evenkeel/domain/timeZoneHistory';
import type { PlatformAdapters } from '../../platform/adapters';
import type { Services } from '../createServices';
import { applyServerProfile, pushProfileChanges } from '../sync/profileSync';

export type ProfileBasics = Pick<ProfileInput, 'displayName' | 'stateCode' | 'timeZone' | 'phone'>;

/** Completes onboarding. Call it when the user accepts the disclaimer. */
export async function createProfile(services: Services, basics: ProfileBasics): Promise<void> {
  const body = { ...basics, disclaimerAcceptedAt: services.platform.clock.getNow() };
  const profile = await services.api.sendRequest<Profile>('PUT', '/profile', body);
  await services.deviceStore.saveState({
    profile,
    isTextConsentPending: true,
    promptedTimeZone: getSuggestedTimeZone(services.platform),
  });
}

/** Call it when the user agrees to texts. */
export async function requestPhoneCode(services: Services): Promise<void> {
  // The server texts the number that it has, which must be the one on the screen.
  await pushProfileChanges(services);
  await services.api.sendRequest('POST', '/phone/request', {});
}

export async function verifyPhone(services: Services, code: string): Promise<void> {
  await applyServerProfile(
    services,
    await services.api.sendRequest<Profile>('POST', '/phone/verify', { code }),
  );
}

/** Takes effect on the phone at once, also offline. */
export async function updateProfile(
  { deviceStore, platform, sync }: Pick<Services, 'deviceStore' | 'platform' | 'sync'>,
  edits: Partial<ProfileInput>,
): Promise<void> {
  const { profile, profileChanges } = deviceStore.getState();
  if (!profile) throw new Error('updateProfile requires a profile, received null');
  const changes = { ...edits };
  if (edits.timeZone) {
    changes.timeZoneHistory = recordTimeZone(
      profile.timeZoneHistory,
      edits.timeZone,
      platform.clock.getNow(),
    );
  }
  await deviceStore.saveState({
    profile: { ...profile, ...changes },
    profileChanges: { ...profileChanges, ...changes },
  });
  void sync.requestSync();
}

/** The phone's zone, under its US name if it has one. */
export function getSuggestedTimeZone({ getDeviceTimeZone, clock }: PlatformAdapters): string {
  const deviceTimeZone = getDeviceTimeZone();
  const usZone = US_TIME_ZONES.find(({ timeZone }) =>
    haveSameOffsets(timeZone, deviceTimeZone, clock.getNow()),
  );
  return usZone?.timeZone ?? deviceTimeZone;
}

export async function activateKit(services: Services, code: string): Promise<void> {
  await applyServerProfile(
    services,
    await services.api.sendRequest<Profile>('POST', '/premium/activate', { code }),
  );
}

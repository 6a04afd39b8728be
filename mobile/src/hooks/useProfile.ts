import type { Profile, ProfileInput } from '@evenkeel/domain/profile';
import { useServices } from '../contexts/ServicesContext';
import { updateProfile } from '../services/account/profile';
import { useAction } from './useAction';
import { useDeviceState } from './useDeviceState';

/** For screens that are shown only after onboarding. */
export function useProfile(): Profile {
  const [profile] = useDeviceState('profile');
  if (!profile) throw new Error('useProfile requires a profile, received null');
  return profile;
}

export function useUpdateProfile(): (edits: Partial<ProfileInput>) => void {
  const services = useServices();
  return useAction((edits: Partial<ProfileInput>) => updateProfile(services, edits)).run;
}

import { formatTimeZone } from '@evenkeel/domain/regions';
import { haveSameOffsets } from '@evenkeel/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import { getSuggestedTimeZone } from '../services/account/profile';
import { useDeviceState } from './useDeviceState';
import { useProfile, useUpdateProfile } from './useProfile';

/** Asks once when the phone's zone differs from the profile's. It never switches by itself. */
export function useTimeZonePrompt(): void {
  const { appLock, dialogs, platform } = useServices();
  const isLocked = useStore(appLock.store, (state) => state.isLocked);
  const isEnabled = useIsFocused() && !isLocked;
  const { timeZone } = useProfile();
  const updateProfile = useUpdateProfile();
  const [promptedTimeZone, setPromptedTimeZone] = useDeviceState('promptedTimeZone');

  const checkTimeZone = useEffectEvent(async () => {
    const phoneTimeZone = getSuggestedTimeZone(platform);
    if (phoneTimeZone === promptedTimeZone) return;
    setPromptedTimeZone(phoneTimeZone);
    if (haveSameOffsets(phoneTimeZone, timeZone, platform.clock.getNow())) return;
    const choice = await dialogs.chooseAction({
      title: `Switch to ${formatTimeZone(phoneTimeZone)}?`,
      message: `Your phone is on ${formatTimeZone(phoneTimeZone)}, and your dose times follow ${formatTimeZone(timeZone)}. You can change this later in Settings.`,
      actions: [{ label: 'Switch' }],
      cancelLabel: `Keep ${formatTimeZone(timeZone)}`,
    });
    if (choice) updateProfile({ timeZone: phoneTimeZone });
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    void checkTimeZone();
    return platform.lifecycle.subscribe((state) => {
      if (state === 'active') void checkTimeZone();
    });
  }, [platform, isEnabled]);
}

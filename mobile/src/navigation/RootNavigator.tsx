import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import { useDeviceState } from '../hooks/useDeviceState';
import { emergencyScreens } from './emergencyScreens';
import { mainScreens } from './mainScreens';
import { onboardingScreens, signInScreens, verifyPhoneScreen } from './onboardingScreens';
import { StackContainer } from './StackContainer';

export function RootNavigator(): ReactElement {
  const { token } = useStore(useServices().api.session);
  const [profile] = useDeviceState('profile');
  const [isTextConsentPending] = useDeviceState('isTextConsentPending');

  if (!profile && !token) return <StackContainer key="signIn">{signInScreens}</StackContainer>;
  if (!profile) return <StackContainer key="onboarding">{onboardingScreens}</StackContainer>;
  if (isTextConsentPending) {
    return <StackContainer key="consent">{verifyPhoneScreen}</StackContainer>;
  }
  return (
    <StackContainer key={profile.id} timerParent="Tabs">
      {mainScreens}
      {verifyPhoneScreen}
      {emergencyScreens}
    </StackContainer>
  );
}

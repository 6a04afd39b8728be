import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import { useDeviceState } from '../hooks/useDeviceState';
import { emergencyScreens } from './emergencyScreens';
import { mainScreens } from './mainScreens';
import { onboardingScreens, signInScreens, verifyPhoneScreen } from './onboardingScreens';
import { StackContainer } from './StackContainer';

export function RootNavigator(): ReactElement {
  const { api } = useServices();
  const { token } = useStore(api.session);
  const [profile] = useDeviceState('profile');
  const [isTextConsentPending] = useDeviceState('isTextConsentPending');

  if (!token)
    return (
      <StackContainer key="signIn">
        {signInScreens}
        {emergencyScreens}
      </StackContainer>
    );
  if (!profile) return <StackContainer key="onboarding">{onboardingScreens}</StackContainer>;
  if (isTextConsentPending)
    return <StackContainer key="consent">{verifyPhoneScreen}</StackContainer>;
  return (
    <StackContainer key="main" timerParent="Tabs">
      {mainScreens}
      {verifyPhoneScreen}
      {emergencyScreens}
    </StackContainer>
  );
}

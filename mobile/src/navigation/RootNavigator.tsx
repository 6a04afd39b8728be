import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import { useDeviceState } from '../hooks/useDeviceState';
import { emergencyScreens } from './emergencyScreens';
import { mainScreens } from './mainScreens';
import { onboardingScreens, signInScreens } from './onboardingScreens';
import { StackContainer } from './StackContainer';

export function RootNavigator(): ReactElement {
  const { api } = useServices();
  const { token } = useStore(api.session);
  const [profile] = useDeviceState('profile');

  if (!token)
    return (
      <StackContainer key="signIn">
        {signInScreens}
        {emergencyScreens}
      </StackContainer>
    );
  if (!profile) return <StackContainer key="onboarding">{onboardingScreens}</StackContainer>;
  return (
    <StackContainer key="main" timerParent="Tabs">
      {mainScreens}
      {emergencyScreens}
    </StackContainer>
  );
}

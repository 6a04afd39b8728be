import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Logo } from '../components/common/Logo';
import { useServices } from '../contexts/ServicesContext';
import { useColors } from '../contexts/ThemeContext';
import { useDeviceState } from '../hooks/useDeviceState';
import { LockScreen } from '../screens/lock/LockScreen';
import { UnlockCodeScreen } from '../screens/lock/UnlockCodeScreen';
import { emergencyScreens } from './emergencyScreens';
import { signInScreens } from './onboardingScreens';
import { Stack } from './routes';
import { StackContainer } from './StackContainer';

const lockStack = (
  <StackContainer key="lock" timerParent="Lock">
    <Stack.Screen
      name="Lock"
      component={LockScreen}
      options={{ title: 'Evenkeel', headerShown: false }}
    />
    <Stack.Screen
      name="UnlockCode"
      component={UnlockCodeScreen}
      options={{ title: 'Check your email' }}
    />
    {emergencyScreens}
  </StackContainer>
);

const expiredSessionStack = (
  <StackContainer key="expiredSession" timerParent="SignIn">
    {signInScreens}
    {emergencyScreens}
  </StackContainer>
);

function useOverlayStack(): ReactElement | null {
  const { api, appLock } = useServices();
  const { token } = useStore(api.session);
  const { isLocked } = useStore(appLock.store);
  const [profile] = useDeviceState('profile');
  if (!profile) return null;
  if (isLocked) return lockStack;
  return token ? null : expiredSessionStack;
}

interface PrivacyOverlaysProps {
  children: ReactNode;
}

/**
 * The app lock, the sign-in after an expired session, and the app-switcher cover. `children` stay
 * mounted, so an open form keeps its text.
 */
export function PrivacyOverlays({ children }: PrivacyOverlaysProps): ReactElement {
  const backgroundColor = useColors().background;
  const { appLock, platform } = useServices();
  const { isCovered } = useStore(appLock.store);
  const [isAppLockEnabled] = useDeviceState('isAppLockEnabled');
  const overlayStack = useOverlayStack();
  useEffect(
    () => platform.display.setCaptureBlocked(isAppLockEnabled),
    [platform, isAppLockEnabled],
  );
  return (
    <>
      {/* Not collapsable, or hiding it would detach the native stack inside. */}
      <View
        collapsable={false}
        aria-hidden={overlayStack !== null}
        style={[styles.content, overlayStack && styles.hidden]}
      >
        {children}
      </View>
      {overlayStack && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>{overlayStack}</View>
      )}
      {isCovered && (
        <View
          testID="app-switcher-cover"
          style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor }]}
        >
          <Logo />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { justifyContent: 'center' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Logo } from '../components/common/Logo';
import { useServices } from '../contexts/ServicesContext';
import { useColors } from '../contexts/ThemeContext';
import { useDeviceState } from '../hooks/useDeviceState';
import { LockScreen } from '../screens/lock/LockScreen';
import { UnlockCodeScreen } from '../screens/lock/UnlockCodeScreen';
import { emergencyScreens } from './emergencyScreens';
import { Stack } from './routes';
import { StackContainer } from './StackContainer';

interface PrivacyOverlaysProps {
  children: ReactNode;
}

/** The app lock and the app-switcher cover. `children` stay mounted, so an open form keeps its text. */
export function PrivacyOverlays({ children }: PrivacyOverlaysProps): ReactElement {
  const backgroundColor = useColors().background;
  const { isLocked, isCovered } = useStore(useServices().appLock.store);
  const [profile] = useDeviceState('profile');
  const isLockShown = isLocked && profile !== null;
  return (
    <>
      <View aria-hidden={isLockShown} style={[styles.content, isLockShown && styles.hidden]}>
        {children}
      </View>
      {isLockShown && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
          <StackContainer timerParent="Lock">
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
        </View>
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

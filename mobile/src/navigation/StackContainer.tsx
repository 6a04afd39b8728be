import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { DARK_COLORS } from '../constants/colors';
import { TEXT_STYLES } from '../constants/typography';
import { useColors } from '../contexts/ThemeContext';
import { useAccessibilitySetting } from '../hooks/useAccessibility';
import { useDeviceState } from '../hooks/useDeviceState';
import { Stack } from './routes';

interface StackContainerProps {
  children: ReactNode;
  /** The screen above which a running seizure timer reopens when the stack mounts. */
  timerParent?: 'Tabs' | 'Lock' | 'SignIn';
}

/** A themed native stack around the screens in `children`. */
export function StackContainer({ children, timerParent }: StackContainerProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useAccessibilitySetting('reduceMotion');
  const [timers] = useDeviceState('seizureTimers');
  const isTimerRunning = timers.some((timer) => !timer.stoppedAt);
  const initialState =
    timerParent && isTimerRunning
      ? { routes: [{ name: timerParent }, { name: 'Timer' }] }
      : undefined;
  const { background, border } = colors;
  const theme = {
    dark: colors === DARK_COLORS,
    fonts: DarkTheme.fonts,
    colors: {
      background,
      border,
      card: background,
      text: colors.textPrimary,
      primary: colors.brandText,
      notification: colors.negative,
    },
  };
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{
          animation: isMotionReduced ? 'none' : 'default',
          headerBackButtonDisplayMode: 'minimal',
          // The menu can skip screens, which would bypass a form's discard guard.
          headerBackButtonMenuEnabled: false,
          headerShadowVisible: false,
          headerTintColor: colors.textPrimary,
          headerTitleAlign: 'center',
          headerTitleStyle: {
            fontFamily: TEXT_STYLES.heading.fontFamily,
            fontSize: TEXT_STYLES.heading.fontSize,
          },
        }}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

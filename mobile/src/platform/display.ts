import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';

export type AppearanceSetting = 'dark' | 'light' | 'system';

export interface Display {
  loadFonts(): Promise<void>;
  hideSplashScreen(): void;
  /** Makes native dialogs, pickers and the keyboard follow the app's theme. */
  setAppearance(appearance: AppearanceSetting): void;
  /** Hides the app in Android's app switcher, where no cover can be drawn. This also blocks screenshots. */
  setCaptureBlocked(isBlocked: boolean): void;
  /** Stops the screen from sleeping until the returned function is called. */
  keepAwake(tag: string): () => void;
}

export const expoDisplay: Display = {
  loadFonts: () =>
    loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font }),
  hideSplashScreen: () => SplashScreen.hide(),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  setCaptureBlocked(isBlocked) {
    if (Platform.OS === 'android') {
      void (isBlocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    }
  },
  keepAwake(tag) {
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
};

import { useFocusEffect } from '@react-navigation/native';
import { BackHandler, Keyboard, Platform } from 'react-native';

function isolateInput(): (() => void) | undefined {
  Keyboard.dismiss();
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

/** For the first screen of an overlay: keeps the keyboard and Android's back button from the screens under it. */
export function useInputIsolation(): void {
  useFocusEffect(isolateInput);
}

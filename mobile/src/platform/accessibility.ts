import { AccessibilityInfo } from 'react-native';

export type AccessibilitySetting = 'reduceMotion' | 'screenReader';

export interface Accessibility {
  /** Reports the current value, then each change. Returns the function that unsubscribes. */
  subscribe(setting: AccessibilitySetting, listener: (isEnabled: boolean) => void): () => void;
  announceText(text: string): void;
}

export const nativeAccessibility: Accessibility = {
  subscribe(setting, listener) {
    const currentValue =
      setting === 'reduceMotion'
        ? AccessibilityInfo.isReduceMotionEnabled()
        : AccessibilityInfo.isScreenReaderEnabled();
    void currentValue.then(listener);
    const subscription = AccessibilityInfo.addEventListener(`${setting}Changed`, listener);
    return () => subscription.remove();
  },
  announceText: (text) => AccessibilityInfo.announceForAccessibility(text),
};

import { SECOND_MS } from '@evenkeel/domain/time';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RADIUS, SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useColors } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  success: { icon: 'checkmark-circle', color: 'positive', durationMs: 3 * SECOND_MS },
  error: { icon: 'alert-circle', color: 'negative', durationMs: 8 * SECOND_MS },
} as const;

/** Shows the toast store's message at the top. Touches pass through to the controls under it. */
export function Toast(): ReactElement | null {
  const colors = useColors();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const { toastStore } = useServices();
  const { message } = useStore(toastStore);
  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(toastStore.dismissToast, TONES[message.tone].durationMs);
    return () => clearTimeout(timer);
  }, [message, toastStore]);

  if (!message) return null;
  const { icon, color } = TONES[message.tone];
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        { top, backgroundColor: colors.surfaceRaised, borderColor: colors[color] },
      ]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="label">{message.text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});

import type { Caregiver } from '@evenkeel/domain/caregivers';
import { formatList } from '@evenkeel/domain/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useColors } from '../../contexts/ThemeContext';
import { useAccessibilitySetting } from '../../hooks/useAccessibility';
import { useHoldGesture } from '../../hooks/useHoldGesture';
import { useProfile } from '../../hooks/useProfile';
import { HelpButtonLabel } from './HelpButtonLabel';

interface EnabledHelpButtonProps {
  recipients: Caregiver[];
}

/** How far a shaking finger can slide off the button without ending the press. */
const PRESS_RETENTION_OFFSET = 150;

export function EnabledHelpButton({ recipients }: EnabledHelpButtonProps): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const { help, platform, toastStore } = useServices();
  const hasScreenReader = useAccessibilitySetting('screenReader');
  const needsHold = useProfile().helpMode === 'hold' && !hasScreenReader;

  function requestHelp(): void {
    const { requestId, requestedAt } = help.requestHelp(recipients);
    platform.haptics.playEffect('success');
    toastStore.dismissToast();
    navigation.navigate('HelpStatus', { requestId, requestedAt });
  }

  const hold = useHoldGesture({
    onComplete: requestHelp,
    onReleasedEarly: () => toastStore.showToast('Not sent. Hold the button for 1 second.', 'error'),
  });

  function startHold(): void {
    platform.haptics.playEffect('impact');
    hold.onPressIn();
  }

  const title = needsHold ? 'Hold for help' : 'Tap for help';
  const detail = `Texts ${formatList(recipients.map(({ name }) => name))}`;
  const width = hold.progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  return (
    <Pressable
      role="button"
      aria-label={`${title}. ${detail}`}
      // Switch access and voice control cannot hold, and do not count as a screen reader.
      accessibilityActions={[{ name: 'activate', label: 'Send help request' }]}
      onAccessibilityAction={requestHelp}
      onAccessibilityTap={requestHelp}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      {...(needsHold
        ? { onPressIn: startHold, onPressOut: hold.onPressOut }
        : { onPress: requestHelp })}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed && !needsHold ? colors.helpDeep : colors.help },
      ]}
    >
      <Animated.View style={[styles.progress, { width, backgroundColor: colors.helpDeep }]} />
      <HelpButtonLabel title={title} detail={detail} color="onHelp" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.card, overflow: 'hidden' },
  progress: { position: 'absolute', top: 0, bottom: 0 },
});

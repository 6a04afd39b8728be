import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface PickerButtonProps {
  label: string;
  valueText: string;
  /** Without an icon, the button shows a chevron. */
  icon?: IconName;
  isOpen: boolean;
  onPress(): void;
}

/** Shows a value and opens the native picker for it. */
export function PickerButton({
  label,
  valueText,
  icon,
  isOpen,
  onPress,
}: PickerButtonProps): ReactElement {
  const colors = useColors();
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      aria-expanded={isOpen}
      onPress={handlePress}
      style={[
        styles.button,
        {
          backgroundColor: colors.surfaceRaised,
          borderColor: isOpen ? colors.brand : colors.transparent,
        },
      ]}
    >
      {icon && <Icon name={icon} />}
      <AppText style={styles.value}>{valueText}</AppText>
      {!icon && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  value: { flex: 1 },
});

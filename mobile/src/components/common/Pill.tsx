import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useColors } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress(): void;
  role: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Pill({
  label,
  onPress,
  role,
  isSelected,
  accessibilityLabel = label,
}: PillProps): ReactElement {
  const colors = useColors();
  const { haptics } = useServices().platform;
  const colorStyle = isSelected
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { borderColor: colors.brandOutline };
  function handlePress(): void {
    haptics.playEffect('selection');
    onPress();
  }
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={handlePress}
      style={[styles.pill, colorStyle]}
    >
      <AppText
        variant={isSelected ? 'label' : 'caption'}
        color={isSelected ? 'onBrand' : 'brandText'}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});

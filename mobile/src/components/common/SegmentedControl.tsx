import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useColors } from '../../contexts/ThemeContext';
import { useHasLargeText } from '../../hooks/useAccessibility';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const { haptics } = useServices().platform;
  const hasLargeText = useHasLargeText();
  function selectOption(option: Option<Value>): void {
    haptics.playEffect('selection');
    onChange(option.value);
  }
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => selectOption(option)}
            style={[
              styles.segment,
              { flexBasis: hasLargeText ? 'auto' : 0 },
              isSelected && { backgroundColor: colors.brand },
            ]}
          >
            <AppText
              variant="strong"
              color={isSelected ? 'onBrand' : 'textMuted'}
              maxFontSizeMultiplier={1.5}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  segment: { flexGrow: 1, padding: SPACING.xs, borderRadius: RADIUS.control },
});

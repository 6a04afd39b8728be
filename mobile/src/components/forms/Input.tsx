import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import { useColors } from '../../contexts/ThemeContext';
import { Caption } from '../common/Caption';

export interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** A unit, shown after the text. */
  suffix?: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, suffix, hasError, ...inputProps }: InputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.brand : colors.transparent;
  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors.surfaceRaised,
          borderColor: hasError ? colors.negative : restingBorderColor,
        },
      ]}
    >
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.brand}
        maxFontSizeMultiplier={2}
        // iOS does not lift an input that scrolls by itself above the keyboard.
        scrollEnabled={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.textPrimary },
        ]}
        {...inputProps}
      />
      {suffix ? (
        <View style={styles.suffix}>
          <Caption>{suffix}</Caption>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.md,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: {
    minHeight: 2 * MIN_TOUCH_SIZE,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: SPACING.md, marginLeft: -SPACING.sm },
});

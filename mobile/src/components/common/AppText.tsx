import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { TEXT_STYLES, type TextVariant } from '../../constants/typography';
import { useColors } from '../../contexts/ThemeContext';

// Text that is large already grows less, so that its words still fit on a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.25, title: 1.5 };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TEXT_STYLES[variant],
        styles.text,
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 }, centered: { textAlign: 'center' } });

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { label: 'onBrand', border: 'brand', fill: 'transparent' },
  secondary: { label: 'brandText', border: 'brand', fill: 'transparent' },
  danger: { label: 'negative', border: 'negative', fill: 'transparent' },
  emergency: { label: 'onHelp', border: 'help', fill: 'help' },
  plain: { label: 'textMuted', border: 'transparent', fill: 'transparent' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** For a screen reader, when `label` is ambiguous without its row. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { label: labelColor, border, fill } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        !isCompact && styles.regular,
        { borderColor: colors[border], backgroundColor: colors[fill] },
        style,
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient colors={[colors.brand, colors.brandDeep]} style={StyleSheet.absoluteFill} />
      )}
      {isBusy ? (
        <ActivityIndicator color={colors[labelColor]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={labelColor} />
      )}
      <AppText variant={isCompact ? 'label' : 'strong'} color={labelColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  regular: { minHeight: 52, paddingHorizontal: SPACING.lg },
});

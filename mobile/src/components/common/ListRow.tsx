import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useAccessibility';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

export interface RowContent {
  title: string;
  detail?: string;
  icon?: IconName;
  iconColor?: ColorName;
}

interface ListRowProps extends RowContent, AccessibilityProps {
  onPress?(): void;
  /** Shown at the end, inside the pressable area. A pressable row has a chevron by default. */
  accessory?: ReactNode;
  /** Controls of their own. They move below the text when the row is too narrow. */
  actions?: ReactNode;
}

const MIN_CONTENT_WIDTH = 170;

export function ListRow({
  title,
  detail,
  icon,
  iconColor,
  onPress,
  accessory,
  actions,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const contentStyle = [
    styles.content,
    { flexBasis: MIN_CONTENT_WIDTH * useWindowDimensions().fontScale },
  ];
  const hasLargeText = useHasLargeText();
  const hasChevron = onPress && accessory === undefined && !actions;
  const content = (
    <>
      {icon && !hasLargeText && <IconBadge name={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {detail ? <Caption>{detail}</Caption> : null}
      </View>
      {hasChevron ? <Icon name="chevron-forward" color="textMuted" /> : accessory}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle} {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.sm,
    rowGap: SPACING.xs,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1, paddingVertical: 3 },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});

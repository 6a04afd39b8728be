import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

export interface StatusContent {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
}

interface StatusMessageProps extends StatusContent {
  /** The next step, usually a button. */
  children?: ReactNode;
}

/** The centered message of an empty, failed or finished state. */
export function StatusMessage({
  icon,
  iconColor,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge name={icon} color={iconColor} size={64} />
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.sm,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm, maxWidth: '100%' },
});

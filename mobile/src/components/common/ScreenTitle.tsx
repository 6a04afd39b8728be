import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { AppText } from './AppText';
import { Caption } from './Caption';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The large title of a screen without a navigation header. */
export function ScreenTitle({ title, subtitle, action }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});

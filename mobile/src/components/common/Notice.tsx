import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  text: string;
  tone?: 'info' | 'warning';
  icon?: IconName;
  onPress?(): void;
}

export function Notice({ text, tone = 'info', icon, onPress }: NoticeProps): ReactElement {
  const style = [styles.notice, { backgroundColor: useColors().surfaceRaised }];
  const isWarning = tone === 'warning';
  const content = (
    <>
      <Icon
        name={icon ?? (isWarning ? 'alert-circle-outline' : 'information-circle-outline')}
        color={isWarning ? 'negative' : 'textMuted'}
      />
      <AppText
        variant="caption"
        color={isWarning ? 'textPrimary' : 'textMuted'}
        style={styles.text}
      >
        {text}
      </AppText>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role={isWarning ? 'alert' : undefined} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface HelpButtonLabelProps {
  title: string;
  detail: string;
  color: ColorName;
}

// The button is fixed on the screen, so its growth must leave room for the content above it.
const MAX_FONT_SCALE = 1.5;

export function HelpButtonLabel({ title, detail, color }: HelpButtonLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <Icon name="hand-left" color={color} size={30} />
      <View style={styles.text}>
        <AppText variant="heading" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={2}
        >
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BulletListProps {
  items: string[];
  /** Without an icon, the items are numbered. */
  icon?: IconName;
  color?: ColorName;
}

export function BulletList({ items, icon, color = 'brandText' }: BulletListProps): ReactElement {
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <View key={item} accessible style={styles.item}>
          <View style={styles.bullet}>
            {icon ? (
              <Icon name={icon} color={color} />
            ) : (
              <AppText variant="strong" color={color}>
                {index + 1}
              </AppText>
            )}
          </View>
          <AppText>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  item: { flexDirection: 'row', gap: SPACING.md },
  bullet: { minWidth: 20, alignItems: 'center' },
});

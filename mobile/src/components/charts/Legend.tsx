import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { Caption } from '../common/Caption';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';

export interface LegendItem {
  label: string;
  icon: IconName;
  iconColor: ColorName;
}

interface LegendProps {
  items: LegendItem[];
}

export function Legend({ items }: LegendProps): ReactElement {
  return (
    <Row justify="center">
      {items.map(({ label, icon, iconColor }) => (
        <View key={label} style={styles.item}>
          <Icon name={icon} color={iconColor} size={16} />
          <Caption>{label}</Caption>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: SPACING.xs,
  },
});

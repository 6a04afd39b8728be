import { formatNumber } from '@evenkeel/domain/format';
import type { LabeledCount } from '@evenkeel/domain/seizureStatistics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { useColors } from '../../contexts/ThemeContext';
import { useIsNarrowLayout } from '../../hooks/useAccessibility';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';

interface BarListProps {
  items: LabeledCount[];
  color: ColorName;
}

/** Leaves room for the count after the longest bar. */
const MAX_BAR_PERCENT = 72;

export function BarList({ items, color }: BarListProps): ReactElement {
  const backgroundColor = useColors()[color];
  const isNarrow = useIsNarrowLayout();
  const maxCount = Math.max(1, ...items.map(({ count }) => count));
  return (
    <View style={styles.list}>
      {items.map(({ label, count }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${count}`}
          style={!isNarrow && styles.row}
        >
          <View style={!isNarrow && styles.label}>
            <Caption>{label}</Caption>
          </View>
          <View style={[styles.row, !isNarrow && styles.track]}>
            {count > 0 && (
              <View
                style={[
                  styles.bar,
                  { backgroundColor, width: `${(MAX_BAR_PERCENT * count) / maxCount}%` },
                ]}
              />
            )}
            <AppText variant="label">{formatNumber(count)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { width: '36%' },
  track: { flex: 1 },
  bar: { height: 12, minWidth: 3, borderRadius: 3 },
});

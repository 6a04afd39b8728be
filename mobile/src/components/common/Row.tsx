import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/layout';

interface RowProps {
  children: ReactNode;
  justify?: ViewStyle['justifyContent'];
}

/** Lays children out side by side, and wraps those that do not fit. */
export function Row({ children, justify }: RowProps): ReactElement {
  return <View style={[styles.row, { justifyContent: justify }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
});

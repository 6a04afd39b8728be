import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/layout';

interface ColumnsProps {
  children: ReactNode;
  /** At the default text size. Columns that would be narrower wrap onto the next line. */
  minWidth?: number;
}

/** Gives each child an equal share of the width. */
export function Columns({ children, minWidth = 120 }: ColumnsProps): ReactElement {
  const flexBasis = minWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { ListRow, type RowContent } from './ListRow';

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, because the native switch is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.switchThumb}
            ios_backgroundColor={colors.outline}
            trackColor={{ false: colors.outline, true: colors.brand }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });

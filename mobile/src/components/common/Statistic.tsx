import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { AppText } from './AppText';
import { Caption } from './Caption';

interface StatisticProps {
  value: string;
  label: string;
  color?: ColorName;
  isCentered?: boolean;
}

export function Statistic({ value, label, color, isCentered }: StatisticProps): ReactElement {
  return (
    <View accessible aria-label={`${value}, ${label}`} style={styles.statistic}>
      <AppText variant="title" color={color} isCentered={isCentered}>
        {value}
      </AppText>
      <Caption isCentered={isCentered}>{label}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({ statistic: { maxWidth: '100%' } });

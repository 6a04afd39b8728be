import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../contexts/ThemeContext';
import { useIsNarrowLayout } from '../../hooks/useAccessibility';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Tile {
  label: string;
  icon: IconName;
  onPress(): void;
}

export function QuickAdd(): ReactElement {
  const navigation = useNavigation();
  const backgroundColor = useColors().brand;
  const flexBasis = useIsNarrowLayout() ? '40%' : '20%';
  const tiles: Tile[] = [
    { label: 'Seizure', icon: 'flash-outline', onPress: () => navigation.navigate('Seizure', {}) },
    {
      label: 'Symptom',
      icon: 'pulse-outline',
      onPress: () => navigation.navigate('Effect', { kind: 'symptom' }),
    },
    {
      label: 'Side effect',
      icon: 'warning-outline',
      onPress: () => navigation.navigate('Effect', { kind: 'side_effect' }),
    },
    { label: 'Memo', icon: 'mic-outline', onPress: () => navigation.navigate('RecordMemo') },
  ];
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          aria-label={`Add ${label.toLowerCase()}`}
          onPress={onPress}
          style={[styles.tile, { backgroundColor, flexBasis }]}
        >
          <Icon name={icon} color="onBrand" size={24} />
          <AppText variant="label" color="onBrand" isCentered style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  label: { fontSize: 13 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useColors } from '../../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function IconBadge({ name, color, size = 36 }: IconBadgeProps): ReactElement {
  const backgroundColor = useColors().surfaceRaised;
  return (
    <View
      style={[styles.badge, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <Icon name={name} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      <Icon name={icon} color={disabled ? 'outline' : color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });

import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import logoImage from '../../../assets/logo.png';

export function Logo(): ReactElement {
  return <Image source={logoImage} aria-hidden style={styles.logo} />;
}

const styles = StyleSheet.create({ logo: { width: 132, height: 132, alignSelf: 'center' } });

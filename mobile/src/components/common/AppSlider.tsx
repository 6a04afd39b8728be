import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { useColors } from '../../contexts/ThemeContext';

interface AppSliderProps extends Pick<
  SliderProps,
  'value' | 'maximumValue' | 'onValueChange' | 'onSlidingComplete'
> {
  label: string;
}

export function AppSlider({ label, ...sliderProps }: AppSliderProps): ReactElement {
  const colors = useColors();
  return (
    <Slider
      tapToSeek
      accessibilityLabel={label}
      minimumTrackTintColor={colors.brand}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.brand}
      style={styles.slider}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE } });

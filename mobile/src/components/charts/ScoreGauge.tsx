import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';

interface ScoreGaugeProps {
  /** From 0 to 100, or null when there is none. */
  score: number | null;
  isLarge?: boolean;
}

export function ScoreGauge({ score, isLarge }: ScoreGaugeProps): ReactElement {
  const colors = useColors();
  const size = isLarge ? 96 : 48;
  const strokeWidth = size / 11;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? 'No score' : `Sleep score ${score}`}
      style={[styles.gauge, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          {score ? (
            <Circle
              {...circleProps}
              stroke={colors.brand}
              strokeLinecap="round"
              strokeDasharray={[(circumference * score) / 100, circumference]}
            />
          ) : null}
        </Svg>
      </View>
      <AppText variant={isLarge ? 'title' : 'strong'} maxFontSizeMultiplier={1.2}>
        {score ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  // A stroke starts at 3 o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryAxis, VictoryChart } from 'victory-native';
import { SPACING } from '../../constants/layout';
import { FONTS } from '../../constants/typography';
import { useColors } from '../../contexts/ThemeContext';

export interface XAxis {
  domain: [number, number];
  ticks: number[];
  formatTick(value: number): string;
}

interface ChartProps {
  /** Victory series. */
  children: ReactNode;
  /** What a screen reader says in place of the picture. */
  label: string;
  height: number;
  xAxis: XAxis;
  /** The first and last tick are the axis's ends. */
  yTicks: number[];
  ySuffix?: string;
}

export const CHART_FONT = { fontFamily: FONTS.regular, fontSize: 12 };
const PADDING = { top: 20, right: 16, bottom: 26, left: 42 };
/** The margin, border and padding of a card, on both sides. */
const CARD_INSET = 2 * (2 * SPACING.lg + 1);

/** The axes of a chart that fills a card's width. */
export function Chart({
  children,
  label,
  height,
  xAxis,
  yTicks,
  ySuffix = '',
}: ChartProps): ReactElement {
  const colors = useColors();
  const width = useWindowDimensions().width - CARD_INSET;
  const axisStyle = {
    axis: { stroke: 'none' },
    tickLabels: { ...CHART_FONT, fill: colors.textMuted, padding: 8 },
  };
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width={width} height={height}>
        <VictoryChart
          standalone={false}
          width={width}
          height={height}
          padding={PADDING}
          domain={{ x: xAxis.domain, y: [Math.min(...yTicks), Math.max(...yTicks)] }}
        >
          <VictoryAxis
            crossAxis={false}
            tickValues={xAxis.ticks}
            tickFormat={xAxis.formatTick}
            style={axisStyle}
          />
          <VictoryAxis
            dependentAxis
            crossAxis={false}
            offsetX={PADDING.left}
            tickValues={yTicks}
            tickFormat={(tick) => `${tick}${ySuffix}`}
            style={{ ...axisStyle, grid: { stroke: colors.border } }}
          />
          {children}
        </VictoryChart>
      </Svg>
    </View>
  );
}

// Touches pass through, so that a drag on the chart scrolls the screen.
const styles = StyleSheet.create({ chart: { pointerEvents: 'box-only' } });

import type { ReactElement } from 'react';
import { VictoryLine, VictoryScatter } from 'victory-native';
import type { ColorName } from '../../constants/colors';
import { useColors } from '../../contexts/ThemeContext';
import { Chart, type XAxis } from './Chart';

interface PercentChartProps {
  label: string;
  /** From 0 to 100. Null leaves a gap. */
  values: (number | null)[];
  color: ColorName;
  xAxis: XAxis;
  ySuffix?: string;
}

export function PercentChart({ values, color, ...chartProps }: PercentChartProps): ReactElement {
  const lineColor = useColors()[color];
  const points = values.map((y, x) => ({ x, y }));
  return (
    <Chart {...chartProps} height={130} yTicks={[0, 50, 100]}>
      <VictoryLine data={points} style={{ data: { stroke: lineColor, strokeWidth: 2 } }} />
      <VictoryScatter
        data={points.filter(({ y }) => y !== null)}
        size={2}
        style={{ data: { fill: lineColor } }}
      />
    </Chart>
  );
}

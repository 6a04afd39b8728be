import { getCountTicks } from '@evenkeel/domain/chartScales';
import type { ChangeMarker } from '@evenkeel/domain/periodSummary';
import type { DateRange } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { VictoryBar, VictoryLine } from 'victory-native';
import type { ColorName } from '../../constants/colors';
import { useColors } from '../../contexts/ThemeContext';
import { Chart, CHART_FONT } from './Chart';
import { createDateAxis } from './createDateAxis';

interface WeeklyCountChartProps {
  label: string;
  weeks: DateRange[];
  counts: number[];
  color: ColorName;
  height: number;
  averages?: number[];
  markers?: ChangeMarker[];
}

/** The share of the window's width that all bars together cover. */
const BAR_WIDTH_SHARE = 0.45;

export function WeeklyCountChart({
  label,
  weeks,
  counts,
  color,
  height,
  averages = [],
  markers = [],
}: WeeklyCountChartProps): ReactElement {
  const colors = useColors();
  const barWidth = (BAR_WIDTH_SHARE * useWindowDimensions().width) / weeks.length;
  const yTicks = getCountTicks(Math.max(...counts, ...averages));
  return (
    <Chart
      label={label}
      height={height}
      xAxis={createDateAxis(weeks.map(({ startDate }) => startDate))}
      yTicks={yTicks}
    >
      <VictoryBar
        data={markers.map(({ weekIndex, number }) => ({
          x: weekIndex,
          y: Math.max(...yTicks),
          label: String(number),
        }))}
        barWidth={1}
        style={{
          data: { fill: colors.textMuted },
          labels: { ...CHART_FONT, fill: colors.textPrimary, padding: 3 },
        }}
      />
      <VictoryBar
        data={counts.map((y, x) => ({ x, y }))}
        barWidth={barWidth}
        style={{ data: { fill: colors[color] } }}
      />
      {averages.some(Boolean) && (
        <VictoryLine
          data={averages.map((y, x) => ({ x, y }))}
          style={{ data: { stroke: colors.brandText, strokeWidth: 2 } }}
        />
      )}
    </Chart>
  );
}

import { getValueTicks } from '@evenkeel/domain/chartScales';
import { formatTime } from '@evenkeel/domain/format';
import type { SeriesPoint } from '@evenkeel/domain/sleepSeries';
import { addMilliseconds, SECOND_MS, type Timestamp } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { VictoryLine } from 'victory-native';
import type { ColorName } from '../../constants/colors';
import { useColors } from '../../contexts/ThemeContext';
import { useProfile } from '../../hooks/useProfile';
import type { SleepDetail } from '../../services/ring/sleepDetail';
import { Chart, type XAxis } from '../charts/Chart';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Row } from '../common/Row';

const HOUR_SEC = 3600;
const MAX_LABEL_COUNT = 4;

/** Positions are seconds since `start`. Ticks fall on full hours, or quarter hours in a short session. */
function createTimeAxis(start: Timestamp, spanSec: number, timeZone: string): XAxis {
  const unitSec = spanSec < 2 * HOUR_SEC ? HOUR_SEC / 4 : HOUR_SEC;
  const stepSec = unitSec * Math.ceil(spanSec / unitSec / MAX_LABEL_COUNT);
  const ticks: number[] = [];
  for (
    let tick = unitSec - ((Date.parse(start) / SECOND_MS) % unitSec);
    tick <= spanSec;
    tick += stepSec
  ) {
    ticks.push(tick);
  }
  return {
    domain: [0, spanSec],
    ticks: ticks.length > 0 ? ticks : [0],
    formatTick: (offsetSec) =>
      formatTime(addMilliseconds(start, Math.round(offsetSec * SECOND_MS)), timeZone).replace(
        ':00',
        '',
      ),
  };
}

interface SeriesChartProps {
  title: string;
  unit: string;
  points: SeriesPoint[];
  color: ColorName;
  xAxis: XAxis;
}

function SeriesChart({ title, unit, points, color, xAxis }: SeriesChartProps): ReactElement | null {
  const stroke = useColors()[color];
  const values = points.map(({ y }) => y).filter((y) => y !== null);
  if (values.length === 0) return null;
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  return (
    <View>
      <Row justify="space-between">
        <AppText variant="strong">{title}</AppText>
        <Caption>
          {minValue} to {maxValue}
          {unit}
        </Caption>
      </Row>
      <Chart
        label={`Chart of ${title.toLowerCase()} over the session`}
        height={120}
        xAxis={xAxis}
        yTicks={getValueTicks(minValue, maxValue)}
      >
        <VictoryLine data={points} style={{ data: { stroke, strokeWidth: 1.25 } }} />
      </Chart>
    </View>
  );
}

interface NightChartsProps {
  detail: SleepDetail;
}

export function NightCharts({ detail }: NightChartsProps): ReactElement {
  const xAxis = createTimeAxis(detail.session.start, detail.spanSec, useProfile().timeZone);
  return (
    <Card>
      <SeriesChart title="Oxygen" unit="%" points={detail.oxygen} color="sleep" xAxis={xAxis} />
      <SeriesChart
        title="Heart rate"
        unit=" bpm"
        points={detail.heartRate}
        color="negative"
        xAxis={xAxis}
      />
      <SeriesChart title="Motion" unit="" points={detail.motion} color="brandText" xAxis={xAxis} />
    </Card>
  );
}

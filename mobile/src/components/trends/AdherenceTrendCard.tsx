import { getAdherencePercent } from '@evenkeel/domain/adherence';
import { describeAdherenceAndSeizures, type PeriodSummary } from '@evenkeel/domain/periodSummary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { VictoryLine, VictoryScatter } from 'victory-native';
import { useColors } from '../../contexts/ThemeContext';
import { Chart } from '../charts/Chart';
import { createWeekAxis } from '../charts/createWeekAxis';
import { WeeklyCountChart } from '../charts/WeeklyCountChart';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';

interface AdherenceTrendCardProps {
  summary: PeriodSummary;
}

export function AdherenceTrendCard({ summary }: AdherenceTrendCardProps): ReactElement | null {
  const colors = useColors();
  const { weeks, weeklyDoseCounts, seizures } = summary;
  const points = weeklyDoseCounts.map((counts, x) => ({ x, y: getAdherencePercent(counts) }));
  const knownPoints = points.filter(({ y }) => y !== null);
  if (knownPoints.length === 0) return null;
  return (
    <Card title="Doses and seizures">
      <View>
        <Caption>Doses taken each week</Caption>
        <Chart
          label="Chart of the share of doses taken per week"
          height={120}
          xAxis={{ ...createWeekAxis(weeks), formatTick: () => '' }}
          yTicks={[0, 50, 100]}
          ySuffix="%"
        >
          <VictoryLine
            data={points}
            style={{ data: { stroke: colors.positive, strokeWidth: 2 } }}
          />
          <VictoryScatter data={knownPoints} size={2} style={{ data: { fill: colors.positive } }} />
        </Chart>
        <Caption>Seizures each week</Caption>
        <WeeklyCountChart
          label="Chart of seizures in the same weeks"
          weeks={weeks}
          counts={seizures.weeklyCounts}
          color="seizure"
          height={120}
        />
      </View>
      <Caption>{describeAdherenceAndSeizures(summary)}</Caption>
    </Card>
  );
}

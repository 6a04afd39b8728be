import { getAdherencePercent } from '@evenkeel/domain/adherence';
import { describeAdherenceAndSeizures, type PeriodSummary } from '@evenkeel/domain/periodSummary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createDateAxis } from '../charts/createDateAxis';
import { PercentChart } from '../charts/PercentChart';
import { WeeklyCountChart } from '../charts/WeeklyCountChart';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';

interface AdherenceTrendCardProps {
  summary: PeriodSummary;
}

export function AdherenceTrendCard({ summary }: AdherenceTrendCardProps): ReactElement | null {
  const { weeks, weeklyDoseCounts, seizures } = summary;
  const percents = weeklyDoseCounts.map(getAdherencePercent);
  if (percents.every((percent) => percent === null)) return null;
  // The chart below carries the labels for both.
  const xAxis = {
    ...createDateAxis(weeks.map(({ startDate }) => startDate)),
    formatTick: () => '',
  };
  return (
    <Card title="Doses and seizures">
      <View>
        <Caption>Doses taken each week</Caption>
        <PercentChart
          label="Chart of the share of doses taken per week"
          values={percents}
          color="positive"
          xAxis={xAxis}
          ySuffix="%"
        />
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

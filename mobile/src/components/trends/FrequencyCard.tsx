import { formatCount, formatNumber, formatRate } from '@evenkeel/domain/format';
import type { PeriodSummary } from '@evenkeel/domain/periodSummary';
import { formatFrequencyChange } from '@evenkeel/domain/seizureStatistics';
import type { ReactElement } from 'react';
import { Legend, type LegendItem } from '../charts/Legend';
import { WeeklyCountChart } from '../charts/WeeklyCountChart';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Statistic } from '../common/Statistic';
import { StatusMessage } from '../common/StatusMessage';

const LEGEND_ITEMS: LegendItem[] = [
  { label: 'Per week', icon: 'square', iconColor: 'seizure' },
  { label: '4-week average', icon: 'remove', iconColor: 'brandText' },
];

interface FrequencyCardProps {
  summary: PeriodSummary;
  /** Such as "3 months". */
  periodName: string;
}

export function FrequencyCard({
  summary: { weeks, seizures, changeMarkers },
  periodName,
}: FrequencyCardProps): ReactElement {
  const { count, previousCount, weeklyCounts, movingAverages } = seizures;
  const changeText = formatFrequencyChange(count, previousCount);
  if (count === 0 && previousCount === 0) {
    return (
      <Card>
        <StatusMessage
          icon="bar-chart-outline"
          iconColor="seizure"
          title={changeText}
          message={`None were logged in the last ${periodName}, or in the ${periodName} before.`}
        />
      </Card>
    );
  }
  const chartSummary =
    count === 0
      ? 'No seizures were logged in this period.'
      : `At most ${formatCount(Math.max(...weeklyCounts), 'seizure')} in one week. The last 4 weeks averaged ${formatRate(movingAverages.at(-1) ?? 0)} a week.`;
  return (
    <Card>
      <Row justify="space-between">
        <Statistic value={formatNumber(count)} label={count === 1 ? 'seizure' : 'seizures'} />
        <Statistic
          value={changeText}
          label={`${formatNumber(previousCount)} in the ${periodName} before`}
          color={count < previousCount ? 'positive' : 'textPrimary'}
        />
      </Row>
      <WeeklyCountChart
        label="Chart of seizures per week"
        weeks={weeks}
        counts={weeklyCounts}
        averages={movingAverages}
        markers={changeMarkers}
        color="seizure"
        height={180}
      />
      <Legend items={LEGEND_ITEMS} />
      <Caption>{chartSummary}</Caption>
      {changeMarkers.map(({ number, text }) => (
        <Caption key={number}>
          <AppText variant="label">{number}</AppText> {text}
        </Caption>
      ))}
    </Card>
  );
}

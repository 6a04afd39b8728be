import { formatCount, formatNumber, formatRate } from '@evenkeel/domain/format';
import type { PeriodSummary } from '@evenkeel/domain/periodSummary';
import { formatFrequencyChange } from '@evenkeel/domain/seizureStatistics';
import type { ReactElement } from 'react';
import { WeeklyCountChart } from '../charts/WeeklyCountChart';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Statistic } from '../common/Statistic';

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
  const chartSummary =
    count === 0
      ? 'No seizures were logged in this period.'
      : `At most ${formatCount(Math.max(...weeklyCounts), 'seizure')} in one week. The last 4 weeks averaged ${formatRate(movingAverages.at(-1) ?? 0)} a week.`;
  return (
    <Card>
      <Row justify="space-between">
        <Statistic value={formatNumber(count)} label={count === 1 ? 'seizure' : 'seizures'} />
        <Statistic
          value={formatFrequencyChange(count, previousCount)}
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
      <Row>
        <Icon name="square" color="seizure" size={12} />
        <Caption>Per week</Caption>
        <Icon name="remove" size={20} />
        <Caption>4-week average</Caption>
      </Row>
      <Caption>{chartSummary}</Caption>
      {changeMarkers.map(({ number, text }) => (
        <Caption key={number}>
          <AppText variant="label">{number}</AppText> {text}
        </Caption>
      ))}
    </Card>
  );
}

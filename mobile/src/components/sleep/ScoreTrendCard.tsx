import { averageBy } from '@evenkeel/domain/collections';
import { formatCount } from '@evenkeel/domain/format';
import type { SleepSummary } from '@evenkeel/domain/sleepSessions';
import { getSleepDate } from '@evenkeel/domain/sleepText';
import type { ReactElement } from 'react';
import { useProfile } from '../../hooks/useProfile';
import { createDateAxis } from '../charts/createDateAxis';
import { PercentChart } from '../charts/PercentChart';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';

const MAX_NIGHT_COUNT = 14;

interface ScoreTrendCardProps {
  /** Newest first. */
  sessions: SleepSummary[];
}

export function ScoreTrendCard({ sessions }: ScoreTrendCardProps): ReactElement | null {
  const { timeZone } = useProfile();
  const nights = sessions
    .flatMap(({ start, score }) =>
      score === null ? [] : [{ date: getSleepDate(start, timeZone), score }],
    )
    .slice(0, MAX_NIGHT_COUNT)
    .reverse();
  if (nights.length < 2) return null;
  const scores = nights.map(({ score }) => score);
  const averageScore = Math.round(averageBy(nights, ({ score }) => score));
  return (
    <Card title="Sleep score">
      <PercentChart
        label="Chart of recent sleep scores"
        values={scores}
        color="sleep"
        xAxis={createDateAxis(nights.map(({ date }) => date))}
      />
      <Caption>
        Your last {formatCount(nights.length, 'scored night')} averaged {averageScore}, from{' '}
        {Math.min(...scores)} to {Math.max(...scores)}.
      </Caption>
    </Card>
  );
}

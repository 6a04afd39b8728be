import { WELLNESS_DISCLAIMER } from '@evenkeel/domain/disclaimer';
import { formatCount } from '@evenkeel/domain/format';
import { countDaysInMonths } from '@evenkeel/domain/periods';
import type { LabeledCount } from '@evenkeel/domain/seizureStatistics';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { BarList } from '../../components/charts/BarList';
import { Button } from '../../components/common/Button';
import { Caption } from '../../components/common/Caption';
import { Card } from '../../components/common/Card';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenTitle } from '../../components/common/ScreenTitle';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SyncNotice } from '../../components/common/SyncNotice';
import { AdherenceTrendCard } from '../../components/trends/AdherenceTrendCard';
import { FrequencyCard } from '../../components/trends/FrequencyCard';
import { SideEffectsCard } from '../../components/trends/SideEffectsCard';
import { usePeriodSummary } from '../../hooks/usePeriodSummary';

const MONTH_OPTIONS = [1, 3, 6, 12].map((monthCount) => ({
  value: monthCount,
  label: `${monthCount} mo`,
  accessibilityLabel: formatCount(monthCount, 'month'),
}));

function SeizureCountsCard({
  title,
  items,
}: {
  title: string;
  items: LabeledCount[];
}): ReactElement | null {
  if (items.every(({ count }) => count === 0)) return null;
  return (
    <Card title={title}>
      <BarList items={items} color="seizure" />
    </Card>
  );
}

export function TrendsScreen(): ReactElement {
  const navigation = useNavigation();
  const [monthCount, setMonthCount] = useState(3);
  return (
    <Screen>
      <ScreenTitle
        title="Trends"
        action={
          <Button
            variant="secondary"
            isCompact
            icon="share-outline"
            label="Report"
            accessibilityLabel="Share report"
            onPress={() => navigation.navigate('Report')}
          />
        }
      />
      <SegmentedControl
        label="Period"
        options={MONTH_OPTIONS}
        value={monthCount}
        onChange={setMonthCount}
      />
      <SyncNotice />
      <QueryView query={usePeriodSummary(countDaysInMonths(monthCount))}>
        {(summary) => (
          <>
            <FrequencyCard
              summary={summary}
              periodName={monthCount === 1 ? 'month' : `${monthCount} months`}
            />
            <SeizureCountsCard title="Severity" items={summary.seizures.severities} />
            <SideEffectsCard summary={summary} />
            <AdherenceTrendCard summary={summary} />
            <SeizureCountsCard
              title="Seizure types"
              items={summary.seizures.types.filter(({ count }) => count > 0)}
            />
            <SeizureCountsCard title="Time of day" items={summary.seizures.timesOfDay} />
            <SeizureCountsCard title="Triggers you noted" items={summary.seizures.triggers} />
          </>
        )}
      </QueryView>
      <Caption>
        These charts show what you logged. They can't show what caused it. {WELLNESS_DISCLAIMER}
      </Caption>
    </Screen>
  );
}

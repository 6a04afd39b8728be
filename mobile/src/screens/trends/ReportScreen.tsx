import { WELLNESS_DISCLAIMER } from '@evenkeel/domain/disclaimer';
import { formatCount, formatDateRange } from '@evenkeel/domain/format';
import { countDaysInMonths, resolvePeriod, type Period } from '@evenkeel/domain/periods';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Caption } from '../../components/common/Caption';
import { Card } from '../../components/common/Card';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { PeriodPicker } from '../../components/forms/PeriodPicker';
import { describeMemo } from '../../components/memos/describeMemo';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useReportMemos } from '../../hooks/useMemos';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';
import { shareReport } from '../../services/report/shareReport';

const PERIOD_PRESETS = [
  { value: countDaysInMonths(1), label: '30 days' },
  { value: countDaysInMonths(3), label: '3 months' },
  { value: countDaysInMonths(6), label: '6 months' },
  { value: countDaysInMonths(12), label: '1 year' },
];

export function ReportScreen({ navigation }: ScreenProps<'Report'>): ReactElement {
  const services = useServices();
  const profile = useProfile();
  const [period, setPeriod] = useState<Period>(countDaysInMonths(3));
  const [progressText, setProgressText] = useState('');
  const range = resolvePeriod(period, useToday());
  const { data: memos = [] } = useReportMemos();
  const shareAction = useAction(
    (includesAudio: boolean) =>
      shareReport(services, { profile, range, includesAudio, onProgress: setProgressText }),
    "The report couldn't be made. Please try again.",
  );
  const hasMemos = memos.length > 0;
  const shareLabel = hasMemos ? `Share PDF and ${formatCount(memos.length, 'memo')}` : 'Share PDF';

  return (
    <Screen
      footer={
        <>
          {hasMemos && !shareAction.isRunning && (
            <Button
              variant="secondary"
              label="Share PDF only"
              onPress={() => shareAction.run(false)}
            />
          )}
          <Button
            icon="share-outline"
            label={shareAction.isRunning ? progressText : shareLabel}
            isBusy={shareAction.isRunning}
            onPress={() => shareAction.run(hasMemos)}
          />
        </>
      }
    >
      <AppText color="textMuted">
        A one-page summary for your doctor, followed by everything you logged, notes included.
      </AppText>
      <Card title="Period">
        <PeriodPicker<number> presets={PERIOD_PRESETS} period={period} onChange={setPeriod} />
        <Caption>{formatDateRange(range)}</Caption>
      </Card>
      <ListGroup title="Voice memos">
        {memos.map((memo) => (
          <ListRow
            key={memo.id}
            {...describeMemo(memo)}
            onPress={() => navigation.navigate('Memo', { memoId: memo.id })}
          />
        ))}
        {!hasMemos && (
          <ListRow
            icon="mic-outline"
            title="None included"
            detail='Turn on "Include in report" in a memo'
            onPress={() => navigation.navigate('Memos')}
          />
        )}
      </ListGroup>
      <Caption>{WELLNESS_DISCLAIMER}</Caption>
    </Screen>
  );
}

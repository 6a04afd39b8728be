import { formatCount, formatTime } from '@evenkeel/domain/format';
import { formatDipDuration } from '@evenkeel/domain/sleepText';
import { addMilliseconds, SECOND_MS } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { PagedList } from '../../components/common/PagedList';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { TimedRow } from '../../components/common/TimedRow';
import { NightCharts } from '../../components/sleep/NightCharts';
import { NightSummaryCard } from '../../components/sleep/NightSummaryCard';
import { SleepDisclaimer } from '../../components/sleep/SleepDisclaimer';
import { useProfile } from '../../hooks/useProfile';
import { useSleepDetail } from '../../hooks/useSleep';
import type { ScreenProps } from '../../navigation/routes';

export function SleepDetailScreen({ route }: ScreenProps<'SleepDetail'>): ReactElement {
  const { timeZone } = useProfile();
  const detailQuery = useSleepDetail(route.params.sessionId);
  return (
    <QueryScreen query={detailQuery}>
      {(detail) => (
        <Screen isScrollable={false}>
          <PagedList
            query={{
              ...detailQuery,
              data: detail.dips.map((dip) => ({ ...dip, id: String(dip.offsetSec) })),
            }}
            header={
              <>
                <NightSummaryCard detail={detail} />
                <NightCharts detail={detail} />
                <SleepDisclaimer />
              </>
            }
            emptyState={<SectionHeader title="No oxygen dips" />}
            getGroupTitle={() => formatCount(detail.dips.length, 'oxygen dip')}
            renderRow={({ baseline, lowestSample, durationSec, offsetSec }) => (
              <TimedRow
                icon="trending-down"
                iconColor="sleep"
                title={`${baseline}% to ${lowestSample.spo2}%`}
                detail={formatDipDuration(durationSec)}
                timeText={formatTime(
                  addMilliseconds(detail.session.start, offsetSec * SECOND_MS),
                  timeZone,
                )}
              />
            )}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

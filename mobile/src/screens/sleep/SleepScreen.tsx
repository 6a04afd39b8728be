import { formatMonthDay, formatMonthYear, joinDetails } from '@evenkeel/domain/format';
import type { SleepSummary } from '@evenkeel/domain/sleepSessions';
import { formatSleepMetrics, formatSleepName, getSleepDate } from '@evenkeel/domain/sleepText';
import { useEffect, type ReactElement } from 'react';
import { ScoreGauge } from '../../components/charts/ScoreGauge';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { LiveAudioCard } from '../../components/sleep/LiveAudioCard';
import { RingStatusCard } from '../../components/sleep/RingStatusCard';
import { ScoreTrendCard } from '../../components/sleep/ScoreTrendCard';
import { SleepDisclaimer } from '../../components/sleep/SleepDisclaimer';
import { useServices } from '../../contexts/ServicesContext';
import { useProfile } from '../../hooks/useProfile';
import { usePairedRing, useSleepSessions } from '../../hooks/useSleep';
import type { ScreenProps } from '../../navigation/routes';

export function SleepScreen({ navigation }: ScreenProps<'Sleep'>): ReactElement {
  const { ring } = useServices();
  const { timeZone } = useProfile();
  const sessionsQuery = useSleepSessions();
  const pairedRingId = usePairedRing().data?.id;
  useEffect(() => {
    if (pairedRingId) void ring.syncRing({ canPrompt: true });
  }, [ring, pairedRingId]);

  function renderNight(session: SleepSummary): ReactElement {
    const { id: sessionId, start, score, minSpo2, avgHr } = session;
    const title = formatSleepName(start, timeZone);
    const secondLine = joinDetails([
      `Lowest ${minSpo2}%`,
      avgHr > 0 && `${Math.round(avgHr)} bpm`,
      score === null && 'Too short to score',
    ]);
    return (
      <ListRow
        title={`${title}, ${formatMonthDay(getSleepDate(start, timeZone))}`}
        detail={`${formatSleepMetrics(session)}\n${secondLine}`}
        accessory={<ScoreGauge score={score} />}
        onPress={() => navigation.navigate('SleepDetail', { sessionId, title })}
      />
    );
  }

  return (
    <Screen isScrollable={false}>
      <PagedList
        query={sessionsQuery}
        renderRow={renderNight}
        getGroupTitle={({ start }) => formatMonthYear(getSleepDate(start, timeZone))}
        header={
          <>
            <RingStatusCard />
            <LiveAudioCard />
            <ScoreTrendCard sessions={sessionsQuery.data ?? []} />
            <SleepDisclaimer />
          </>
        }
        emptyState={
          <StatusMessage
            icon="moon-outline"
            iconColor="sleep"
            title="No nights yet"
            message="Wear your ring tonight. In the morning, take it off and open Evenkeel."
          />
        }
      />
    </Screen>
  );
}

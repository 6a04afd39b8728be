import { formatDuration, formatRelativeDateTime, formatTime } from '@evenkeel/domain/format';
import { formatSleepDuration } from '@evenkeel/domain/sleepText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useToday } from '../../hooks/useClock';
import { useProfile } from '../../hooks/useProfile';
import type { SleepDetail } from '../../services/ring/sleepDetail';
import { ScoreGauge } from '../charts/ScoreGauge';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Columns } from '../common/Columns';
import { Statistic } from '../common/Statistic';

interface NightSummaryCardProps {
  detail: SleepDetail;
}

export function NightSummaryCard({
  detail: { session, spanSec },
}: NightSummaryCardProps): ReactElement {
  const { start, end, score, validSec, avgSpo2, minSpo2, avgHr } = session;
  const { timeZone } = useProfile();
  const today = useToday();
  const omittedSec = spanSec - validSec;
  return (
    <Card>
      <View style={styles.overview}>
        <ScoreGauge score={score} isLarge />
        <View style={styles.duration}>
          <Statistic
            value={formatSleepDuration(validSec)}
            label={`${formatRelativeDateTime(start, today, timeZone)} to ${formatTime(end, timeZone)}`}
          />
          {score === null && <AppText variant="label">Too short to score</AppText>}
        </View>
      </View>
      <Columns minWidth={76}>
        <Statistic value={`${Math.round(avgSpo2)}%`} label="avg oxygen" />
        <Statistic value={`${minSpo2}%`} label="lowest oxygen" />
        <Statistic value={avgHr > 0 ? String(Math.round(avgHr)) : '–'} label="avg heart rate" />
      </Columns>
      {omittedSec > 0 && (
        <Caption>Left out: {formatDuration(omittedSec)} without a valid reading.</Caption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  duration: { flex: 1 },
});

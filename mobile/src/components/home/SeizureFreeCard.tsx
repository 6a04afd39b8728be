import { formatRelativeDate } from '@evenkeel/domain/format';
import { countSeizureFreeDays } from '@evenkeel/domain/seizures';
import { toLocalDate, type Timestamp } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsNarrowLayout } from '../../hooks/useAccessibility';
import { useClock, useToday } from '../../hooks/useClock';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useProfile } from '../../hooks/useProfile';
import { useLastSeizure } from '../../hooks/useSeizures';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { QueryView } from '../common/QueryView';
import { TimerButton } from '../emergency/TimerButton';

function DayCounter({ lastSeizureAt }: { lastSeizureAt: Timestamp }): ReactElement {
  const { timeZone } = useProfile();
  const today = useToday();
  const dayCount = useClock((now) => countSeizureFreeDays(lastSeizureAt, now, timeZone));
  const unitText = dayCount === 1 ? 'seizure-free day' : 'seizure-free days';
  const dateText = formatRelativeDate(toLocalDate(lastSeizureAt, timeZone), today);
  const detail = `Last logged ${dayCount <= 1 ? dateText.toLowerCase() : dateText}`;
  return (
    <View accessible aria-label={`${dayCount} ${unitText}. ${detail}`} style={styles.counter}>
      <AppText variant="display" color="brandText">
        {dayCount}
      </AppText>
      <View style={styles.labels}>
        <AppText variant="strong">{unitText}</AppText>
        <Caption>{detail}</Caption>
      </View>
    </View>
  );
}

export function SeizureFreeCard(): ReactElement {
  const [isRestoring] = useDeviceState('isRestoring');
  const isNarrow = useIsNarrowLayout();
  const emptyText = isRestoring ? 'Looking for your seizures…' : 'No seizures logged yet';
  return (
    <Card style={!isNarrow && styles.wideCard}>
      <View style={!isNarrow && styles.summary}>
        <QueryView query={useLastSeizure()}>
          {(seizure) =>
            seizure ? (
              <DayCounter lastSeizureAt={seizure.startedAt} />
            ) : (
              <AppText variant="strong">{emptyText}</AppText>
            )
          }
        </QueryView>
      </View>
      <TimerButton isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summary: { flex: 1 },
  counter: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  labels: { flexShrink: 1 },
});

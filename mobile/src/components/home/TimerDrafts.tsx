import { formatRelativeDateTime } from '@evenkeel/domain/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useClock';
import { useProfile } from '../../hooks/useProfile';
import { useSeizureTimer } from '../../hooks/useSeizureTimer';
import type { SeizureTimer } from '../../stores/deviceStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function TimerDrafts(): ReactElement {
  const navigation = useNavigation();
  const { timeZone } = useProfile();
  const today = useToday();
  const { runningTimer, drafts, openTimer } = useSeizureTimer();
  const formatStart = (timer: SeizureTimer): string =>
    formatRelativeDateTime(timer.startedAt, today, timeZone);
  return (
    <ListGroup>
      {runningTimer && (
        <ListRow
          icon="stopwatch"
          iconColor="seizure"
          title="The timer is running"
          detail={formatStart(runningTimer)}
          onPress={openTimer}
        />
      )}
      {drafts.map((draft) => (
        <ListRow
          key={draft.startedAt}
          icon="stopwatch-outline"
          iconColor="seizure"
          title="Log your timed seizure"
          detail={formatStart(draft)}
          onPress={() => navigation.navigate('Seizure', { timerStartedAt: draft.startedAt })}
        />
      ))}
    </ListGroup>
  );
}

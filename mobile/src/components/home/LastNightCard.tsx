import { formatSleepMetrics, formatSleepName } from '@evenkeel/domain/sleepText';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useProfile } from '../../hooks/useProfile';
import { useLastNight } from '../../hooks/useSleep';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';

export function LastNightCard(): ReactElement {
  const { navigate } = useNavigation();
  const { timeZone } = useProfile();
  return (
    <QueryView query={useLastNight()}>
      {(night) => (
        <ListGroup>
          {night ? (
            <ListRow
              icon="bed-outline"
              iconColor="sleep"
              title={
                night.score === null
                  ? 'Last night: too short to score'
                  : `Last night: score ${night.score}`
              }
              detail={formatSleepMetrics(night)}
              onPress={() =>
                navigate('SleepDetail', {
                  sessionId: night.id,
                  title: formatSleepName(night.start, timeZone),
                })
              }
            />
          ) : (
            <ListRow
              icon="bed-outline"
              iconColor="sleep"
              title="Sleep"
              detail="Nothing from last night yet"
              onPress={() => navigate('Sleep')}
            />
          )}
        </ListGroup>
      )}
    </QueryView>
  );
}

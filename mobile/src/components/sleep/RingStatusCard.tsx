import { formatRelativeDateTime, joinDetails } from '@evenkeel/domain/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../hooks/useClock';
import { useProfile } from '../../hooks/useProfile';
import { usePairedRing } from '../../hooks/useSleep';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { QueryView } from '../common/QueryView';
import { RING_PROBLEMS } from './ringProblems';

export function RingStatusCard(): ReactElement {
  const navigation = useNavigation();
  const { ring: ringService } = useServices();
  const { timeZone } = useProfile();
  const today = useToday();
  const { isSyncing, progress, problem } = useStore(ringService.store);
  const activityText = progress === null ? 'Looking for your ring' : 'Reading your nights';
  const rowProps = {
    icon: 'bluetooth',
    iconColor: 'sleep',
    onPress: () => navigation.navigate('PairRing'),
  } as const;
  return (
    <QueryView query={usePairedRing()}>
      {(ring) =>
        ring ? (
          <>
            <ListGroup>
              <ListRow
                {...rowProps}
                title={joinDetails(['Ring', `${ring.battery}% battery`])}
                detail={
                  isSyncing
                    ? activityText
                    : `Last sync: ${ring.lastSyncAt ? formatRelativeDateTime(ring.lastSyncAt, today, timeZone) : 'not yet'}`
                }
                actions={
                  !isSyncing && (
                    <Button
                      variant="secondary"
                      isCompact
                      label="Sync"
                      onPress={() => ringService.syncRing({ canPrompt: true })}
                    />
                  )
                }
              />
            </ListGroup>
            {progress !== null && <ProgressBar label="Ring sync" progress={progress} />}
            {problem && (
              <Notice
                tone={problem === 'notFound' ? 'info' : 'warning'}
                text={`${RING_PROBLEMS[problem].title}. ${RING_PROBLEMS[problem].message}`}
              />
            )}
          </>
        ) : (
          <ListGroup>
            <ListRow
              {...rowProps}
              title="Pair your ring"
              detail="Link it to see your nights here"
            />
          </ListGroup>
        )
      }
    </QueryView>
  );
}

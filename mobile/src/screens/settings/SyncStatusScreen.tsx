import { formatCount, formatRelativeDateTime, joinDetails } from '@evenkeel/domain/format';
import type { PushTableName } from '@evenkeel/domain/sync';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Caption } from '../../components/common/Caption';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { useToday } from '../../hooks/useClock';
import { useProfile } from '../../hooks/useProfile';
import { useManualSync, useRejectedRows, useSyncOverview } from '../../hooks/useSync';

const ENTRY_NAMES: Record<PushTableName, string> = {
  seizureTypes: 'Seizure type',
  seizures: 'Seizure',
  effectNames: 'Symptom or side effect name',
  effectEntries: 'Symptom or side effect',
  doseEvents: 'Dose',
  medications: 'Medication',
  medicationSchedules: 'Medication schedule',
  memos: 'Voice memo',
  rings: 'Ring',
  sleepSessions: 'Night of sleep',
};

export function SyncStatusScreen(): ReactElement {
  const { timeZone } = useProfile();
  const today = useToday();
  const { isOnline, hasFailed, lastSyncedAt, unsynced } = useSyncOverview();
  const { data: rejectedRows = [] } = useRejectedRows();
  const syncAction = useManualSync();
  const onlineText = hasFailed ? "Can't reach Evenkeel" : 'Online';
  return (
    <Screen
      footer={<Button label="Sync now" isBusy={syncAction.isRunning} onPress={syncAction.run} />}
    >
      {unsynced.totalCount === 0 ? (
        <StatusMessage
          icon="cloud-done-outline"
          iconColor="positive"
          title="Nothing waiting"
          message="Every entry on this phone is also in your account."
        />
      ) : (
        <StatusMessage
          icon="cloud-upload-outline"
          title={`${formatCount(unsynced.totalCount, 'entry', 'entries')} waiting`}
          message="What you log is safe on this phone until it can sync."
        />
      )}
      <ListGroup>
        <ListRow
          icon="wifi-outline"
          title="Connection"
          detail={isOnline ? onlineText : 'Offline'}
        />
        <ListRow
          icon="time-outline"
          title="Last sync"
          detail={
            lastSyncedAt
              ? formatRelativeDateTime(lastSyncedAt, today, timeZone)
              : 'Not since the app was opened'
          }
        />
      </ListGroup>
      <ListGroup title="Could not sync">
        {rejectedRows.map(({ id, tableName, updatedAt, reason }) => (
          <ListRow
            key={id}
            icon="alert-circle-outline"
            iconColor="negative"
            title={ENTRY_NAMES[tableName]}
            detail={joinDetails([formatRelativeDateTime(updatedAt, today, timeZone), reason])}
          />
        ))}
      </ListGroup>
      {rejectedRows.length > 0 && (
        <Caption>
          These stay on this phone. Correct them and save, or tap Sync now to try again.
        </Caption>
      )}
    </Screen>
  );
}

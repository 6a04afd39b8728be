import { formatCount } from '@evenkeel/domain/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useSyncOverview } from '../../hooks/useSync';
import { Notice } from './Notice';

/** Renders nothing while sync works. */
export function SyncNotice(): ReactElement | null {
  const navigation = useNavigation();
  const [isRestoring] = useDeviceState('isRestoring');
  const { isOnline, hasFailed, unsynced, pulledRowCount } = useSyncOverview();
  const openSyncStatus = (): void => navigation.navigate('SyncStatus');

  if (unsynced.rejectedCount > 0) {
    return (
      <Notice
        tone="warning"
        text={`${formatCount(unsynced.rejectedCount, 'entry', 'entries')} could not sync.`}
        onPress={openSyncStatus}
      />
    );
  }
  if (!isOnline || hasFailed) {
    const cause = isOnline ? "Can't reach Evenkeel" : 'Offline';
    const detail =
      unsynced.totalCount > 0
        ? `${formatCount(unsynced.totalCount, 'entry', 'entries')} will sync later`
        : 'You can keep logging';
    return (
      <Notice icon="cloud-offline-outline" text={`${cause}. ${detail}.`} onPress={openSyncStatus} />
    );
  }
  if (!isRestoring) return null;
  return (
    <Notice
      icon="cloud-download-outline"
      text={`Restoring your diary: ${formatCount(pulledRowCount, 'entry', 'entries')} so far.`}
    />
  );
}

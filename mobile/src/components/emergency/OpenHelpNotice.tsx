import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useOpenHelpRequestId } from '../../hooks/useHelpRequests';
import { Notice } from '../common/Notice';

export function OpenHelpNotice(): ReactElement | null {
  const navigation = useNavigation();
  const requestId = useOpenHelpRequestId();
  const [pendingActions] = useDeviceState('pendingHelpActions');
  const isUnsent = pendingActions.some(({ type }) => type === 'send');
  if (!requestId) return null;
  return (
    <Notice
      tone="warning"
      icon="hand-left"
      text={
        isUnsent
          ? "Your help request hasn't been sent yet."
          : 'Your help request is open. See who got it.'
      }
      onPress={() => navigation.navigate('HelpStatus', { requestId })}
    />
  );
}

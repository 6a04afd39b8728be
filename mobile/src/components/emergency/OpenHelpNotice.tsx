import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOpenHelpRequestId } from '../../hooks/useHelpRequests';
import { Notice } from '../common/Notice';

export function OpenHelpNotice(): ReactElement | null {
  const navigation = useNavigation();
  const requestId = useOpenHelpRequestId();
  if (!requestId) return null;
  return (
    <Notice
      tone="warning"
      icon="hand-left"
      text="Your help request is open. See who got it."
      onPress={() => navigation.navigate('HelpStatus', { requestId })}
    />
  );
}

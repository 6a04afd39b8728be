import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import {
  CAREGIVER_POLL_INTERVAL_MS,
  useCaregiverMutations,
  useCaregivers,
} from '../../hooks/useCaregivers';
import { useSyncPolling } from '../../hooks/useSync';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { CAREGIVER_STATUSES } from './caregiverStatuses';

interface CaregiverStatusCardProps {
  caregiverId: string;
}

export function CaregiverStatusCard({ caregiverId }: CaregiverStatusCardProps): ReactElement {
  const { toastStore } = useServices();
  const { inviteAgain } = useCaregiverMutations();
  const status = useCaregivers().data?.find(({ id }) => id === caregiverId)?.status;
  const inviteAction = useAction(async () => {
    await inviteAgain(caregiverId);
    toastStore.showToast('Invitation sent again');
  });
  useSyncPolling(CAREGIVER_POLL_INTERVAL_MS);
  return (
    <ListGroup>
      {status && <ListRow {...CAREGIVER_STATUSES[status]} />}
      {status === 'pending' && (
        <ListRow icon="paper-plane-outline" title="Invite again" onPress={inviteAction.run} />
      )}
    </ListGroup>
  );
}

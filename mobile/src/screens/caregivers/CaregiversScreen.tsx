import type { Caregiver } from '@evenkeel/domain/caregivers';
import { joinDetails } from '@evenkeel/domain/format';
import type { ReactElement } from 'react';
import { CAREGIVER_STATUSES } from '../../components/caregivers/caregiverStatuses';
import { LocationPermissionRow } from '../../components/caregivers/LocationPermissionRow';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { CAREGIVER_POLL_INTERVAL_MS, useCaregivers } from '../../hooks/useCaregivers';
import { useSyncPolling } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/routes';

function describeCaregiver({ status, receivesHelp, receivesMissedDose }: Caregiver): string {
  const statusText = CAREGIVER_STATUSES[status].title;
  if (status !== 'confirmed') return statusText;
  return joinDetails([
    statusText,
    receivesHelp ? 'Help requests' : 'No help requests',
    receivesMissedDose && 'Missed doses',
  ]);
}

export function CaregiversScreen({ navigation }: ScreenProps<'Caregivers'>): ReactElement {
  useSyncPolling(CAREGIVER_POLL_INTERVAL_MS);
  return (
    <Screen
      footer={
        <Button
          icon="add"
          label="Add caregiver"
          onPress={() => navigation.navigate('Caregiver', {})}
        />
      }
    >
      <OfflineNotice text="Offline. Changing caregivers needs a connection." />
      <QueryView query={useCaregivers()}>
        {(caregivers) =>
          caregivers.length === 0 ? (
            <StatusMessage
              icon="people-outline"
              title="Who should we text?"
              message="Add someone you trust. They need no app, only a phone that gets texts."
            />
          ) : (
            <>
              <ListGroup>
                {caregivers.map((caregiver) => (
                  <ListRow
                    key={caregiver.id}
                    {...CAREGIVER_STATUSES[caregiver.status]}
                    title={joinDetails([caregiver.name, caregiver.relationship])}
                    detail={describeCaregiver(caregiver)}
                    onPress={() => navigation.navigate('Caregiver', { caregiver })}
                  />
                ))}
              </ListGroup>
              <ListGroup>
                <LocationPermissionRow />
              </ListGroup>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

import { formatRegimen } from '@evenkeel/domain/medicationText';
import { getScheduleAt, type MedicationState } from '@evenkeel/domain/schedules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import type { IconName } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenTitle } from '../../components/common/ScreenTitle';
import { StatusMessage } from '../../components/common/StatusMessage';
import { SyncNotice } from '../../components/common/SyncNotice';
import { LogDoseButton } from '../../components/medications/LogDoseButton';
import { useServices } from '../../contexts/ServicesContext';
import { useMedications, type MedicationWithState } from '../../hooks/useMedications';

const GROUPS: { state: MedicationState; title: string; icon: IconName }[] = [
  { state: 'active', title: 'Active', icon: 'alarm-outline' },
  { state: 'asNeeded', title: 'As needed', icon: 'medkit-outline' },
  { state: 'stopped', title: 'Stopped', icon: 'pause-outline' },
];

export function MedicationsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { clock } = useServices().platform;

  function renderRow(medication: MedicationWithState, icon: IconName): ReactElement {
    return (
      <ListRow
        key={medication.id}
        icon={icon}
        iconColor={medication.state === 'stopped' ? 'textMuted' : 'brandText'}
        title={medication.name}
        detail={formatRegimen(medication, getScheduleAt(medication, clock.getNow()))}
        actions={medication.state === 'asNeeded' && <LogDoseButton medication={medication} />}
        onPress={() => navigate('Medication', { medicationId: medication.id })}
      />
    );
  }

  return (
    <Screen
      footer={
        <Button icon="add" label="Add medication" onPress={() => navigate('MedicationForm', {})} />
      }
    >
      <ScreenTitle title="Medications" />
      <SyncNotice />
      <QueryView query={useMedications()}>
        {(medications) =>
          medications.length === 0 ? (
            <StatusMessage
              icon="medkit-outline"
              title="No medications yet"
              message="Add what you take on a schedule, and any rescue medicine."
            />
          ) : (
            <>
              <ListGroup>
                <ListRow
                  icon="calendar-outline"
                  title="Dose history"
                  detail="Calendar and adherence"
                  onPress={() => navigate('DoseHistory', {})}
                />
              </ListGroup>
              {GROUPS.map(({ state, title, icon }) => (
                <ListGroup key={state} title={title}>
                  {medications
                    .filter((medication) => medication.state === state)
                    .map((medication) => renderRow(medication, icon))}
                </ListGroup>
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

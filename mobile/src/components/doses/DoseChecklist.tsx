import { formatList } from '@evenkeel/domain/format';
import { hasWorkingReminder } from '@evenkeel/domain/reminderChannels';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useDoseChecklist } from '../../hooks/useDoses';
import { useMedications } from '../../hooks/useMedications';
import { useProfile } from '../../hooks/useProfile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { QueryView } from '../common/QueryView';
import { ChecklistRow } from './ChecklistRow';

export function DoseChecklist(): ReactElement {
  const { navigate } = useNavigation();
  const profile = useProfile();
  const [isRestoring] = useDeviceState('isRestoring');
  const { data: medications } = useMedications();
  const checklistQuery = useDoseChecklist();

  if (medications?.length === 0 && !isRestoring) {
    return (
      <ListGroup title="Today's doses">
        <ListRow
          icon="add"
          title="Add a medication"
          detail="Get a reminder for each dose"
          onPress={() => navigate('MedicationForm', {})}
        />
      </ListGroup>
    );
  }
  const namesWithoutReminder = (medications ?? [])
    .filter(
      (medication) => medication.state === 'active' && !hasWorkingReminder(profile, medication),
    )
    .map(({ name }) => name);
  return (
    <>
      {namesWithoutReminder.length > 0 && (
        <Notice
          tone="warning"
          text={`No reminder can reach you for ${formatList(namesWithoutReminder)}.`}
          onPress={() => navigate('Reminders')}
        />
      )}
      <QueryView query={checklistQuery}>
        {(doses) => {
          const scheduledDoses = doses.filter(({ slotId }) => slotId !== null);
          const takenCount = scheduledDoses.filter(({ status }) => status === 'taken').length;
          return (
            <ListGroup
              title="Today's doses"
              detail={
                scheduledDoses.length > 0
                  ? `${takenCount} of ${scheduledDoses.length} taken`
                  : undefined
              }
            >
              {doses.map((dose) => (
                <ChecklistRow key={dose.id} dose={dose} />
              ))}
            </ListGroup>
          );
        }}
      </QueryView>
    </>
  );
}

import type { MedicationHistory } from '@evenkeel/domain/schedules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useMedicationMutations } from '../../hooks/useMedications';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const STOP_INSTEAD = { label: 'Stop instead' };
const DELETE = { label: 'Delete', isDestructive: true };

interface MedicationActionsProps {
  medication: MedicationHistory;
  isStopped: boolean;
}

export function MedicationActions({ medication, isStopped }: MedicationActionsProps): ReactElement {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { setActive, deleteMedication } = useMedicationMutations();

  const resumeAction = useAction(() => setActive(medication, true));
  const stopAction = useAction(async () => {
    const choice = await dialogs.chooseAction({
      title: 'Stop this medication?',
      message:
        'Its reminders and planned dose changes end. Its history stays, and you can resume it.',
      actions: [{ label: 'Stop' }],
    });
    if (choice) await setActive(medication, false);
  });
  const deleteAction = useAction(async () => {
    const choice = await dialogs.chooseAction({
      title: 'Delete this medication?',
      message:
        'This removes its schedule and all its doses from your diary and reports. Linked side effects stay. A stopped medication keeps its history.',
      actions: isStopped ? [DELETE] : [STOP_INSTEAD, DELETE],
    });
    if (choice === STOP_INSTEAD.label) await setActive(medication, false);
    if (choice !== DELETE.label) return;
    await deleteMedication(medication.id);
    navigation.goBack();
  });

  return (
    <ListGroup title="Manage">
      {isStopped ? (
        <ListRow icon="play-outline" title="Resume medication" onPress={resumeAction.run} />
      ) : (
        <ListRow
          icon="pause-outline"
          title="Stop medication"
          detail="Keeps its history"
          onPress={stopAction.run}
        />
      )}
      <ListRow
        icon="trash-outline"
        iconColor="negative"
        title="Delete medication"
        onPress={deleteAction.run}
      />
    </ListGroup>
  );
}

import type { ReactElement } from 'react';
import { BulletList } from '../../components/common/BulletList';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { deleteAccount } from '../../services/account/accountData';

const CONSEQUENCES = [
  'Reminders, alerts and the Help button stop at once.',
  'This phone is cleared at once.',
  'Your diary, medications, memos and sleep data are erased from our server within 30 days.',
];

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const services = useServices();
  const deleteAction = useAction(async () => {
    const choice = await services.dialogs.chooseAction({
      title: 'Delete your account?',
      message: "This can't be undone.",
      actions: [{ label: 'Delete everything', isDestructive: true }],
    });
    if (choice) await deleteAccount(services);
  });
  return (
    <Screen
      footer={
        <Button
          variant="danger"
          label="Delete my account"
          isBusy={deleteAction.isRunning}
          onPress={deleteAction.run}
        />
      }
    >
      <OfflineNotice text="Offline. Deleting your account needs a connection." />
      <Card title="If you delete your account">
        <BulletList items={CONSEQUENCES} icon="close" color="negative" />
      </Card>
      <ListGroup>
        <ListRow
          icon="archive-outline"
          title="Export your data first"
          onPress={() => navigation.navigate('Export')}
        />
      </ListGroup>
    </Screen>
  );
}

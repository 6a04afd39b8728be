import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { EmergencyActions } from '../../components/emergency/EmergencyActions';
import { HelpButton } from '../../components/emergency/HelpButton';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useInputIsolation } from '../../hooks/useInputIsolation';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';
import { requestSignInCode } from '../../services/account/session';

/** Shows no prompt by itself, because that would cover the Help button. */
export function LockScreen({ navigation }: ScreenProps<'Lock'>): ReactElement {
  const services = useServices();
  const { email } = useProfile();
  const unlockAction = useAction(services.appLock.unlockApp);
  const recoveryAction = useAction(async () => {
    await requestSignInCode(services, email);
    navigation.navigate('UnlockCode');
  });
  useInputIsolation();
  return (
    <Screen footer={<HelpButton />}>
      <StatusMessage
        icon="lock-closed-outline"
        title="Evenkeel is locked"
        message="Help, the timer and first aid work without unlocking."
      />
      <Button label="Unlock" onPress={unlockAction.run} />
      <Button
        variant="plain"
        label="Unlock with an emailed code"
        isBusy={recoveryAction.isRunning}
        onPress={recoveryAction.run}
      />
      <EmergencyActions />
    </Screen>
  );
}

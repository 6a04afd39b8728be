import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { EmergencyActions } from '../../components/emergency/EmergencyActions';
import { HelpButton } from '../../components/emergency/HelpButton';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';
import { requestSignInCode } from '../../services/account/session';

/** Keeps the keyboard and Android's back button from reaching the screens under the lock. */
function isolateInput(): (() => void) | undefined {
  Keyboard.dismiss();
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

/** Shows no prompt by itself, because that would cover the Help button. */
export function LockScreen({ navigation }: ScreenProps<'Lock'>): ReactElement {
  const services = useServices();
  const { email } = useProfile();
  const unlockAction = useAction(services.appLock.unlockApp);
  const recoveryAction = useAction(async () => {
    await requestSignInCode(services, email);
    navigation.navigate('UnlockCode');
  });
  useFocusEffect(isolateInput);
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

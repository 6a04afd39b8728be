import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { DisclaimerCard } from '../../components/onboarding/DisclaimerCard';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { createProfile } from '../../services/account/profile';

export function DisclaimerScreen({ route }: ScreenProps<'Disclaimer'>): ReactElement {
  const services = useServices();
  const acceptAction = useAction(() => createProfile(services, route.params.basics));
  return (
    <Screen
      footer={
        <Button
          label="I understand and agree"
          isBusy={acceptAction.isRunning}
          onPress={acceptAction.run}
        />
      }
    >
      <DisclaimerCard />
    </Screen>
  );
}

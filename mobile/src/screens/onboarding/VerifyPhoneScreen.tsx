import { formatPhoneNumber } from '@evenkeel/domain/phoneNumbers';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Caption } from '../../components/common/Caption';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { CodeForm } from '../../components/onboarding/CodeForm';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';
import { requestPhoneCode, verifyPhone } from '../../services/account/profile';

export function VerifyPhoneScreen({ navigation }: ScreenProps<'VerifyPhone'>): ReactElement {
  const services = useServices();
  const phoneText = formatPhoneNumber(useProfile().phone);
  const [isOnboarding, setIsOnboarding] = useDeviceState('isTextConsentPending');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const consentAction = useAction(async () => {
    await requestPhoneCode(services);
    setIsCodeSent(true);
  });

  function leaveScreen(): void {
    if (isOnboarding) setIsOnboarding(false);
    else navigation.goBack();
  }

  async function submitCode(code: string): Promise<void> {
    await verifyPhone(services, code);
    services.toastStore.showToast('Your number is verified');
    leaveScreen();
  }

  const skipButton = <Button variant="plain" label="Not now" onPress={leaveScreen} />;
  if (isCodeSent) {
    return (
      <CodeForm
        destination={phoneText}
        submitLabel="Verify number"
        onSubmit={submitCode}
        onResend={() => requestPhoneCode(services)}
      >
        {skipButton}
      </CodeForm>
    );
  }
  return (
    <Screen
      footer={
        <>
          {skipButton}
          <Button
            label="Agree and text me a code"
            isBusy={consentAction.isRunning}
            onPress={consentAction.run}
          />
        </>
      }
    >
      <StatusMessage
        icon="chatbubble-ellipses-outline"
        title="Get reminders by text?"
        message={`Texts reach you even when the app is closed. We'll first send a code to\n${phoneText}.`}
      />
      <Caption isCentered>
        By agreeing, you consent to automated reminder texts from Evenkeel. You can use the app
        without them. Message frequency varies. Message and data rates may apply. Reply HELP for
        help or STOP to opt out.
      </Caption>
    </Screen>
  );
}

import { codeRequestSchema } from '@evenkeel/domain/auth';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useServices } from '../../contexts/ServicesContext';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';
import { requestSignInCode } from '../../services/account/session';
import { EmergencyActions } from '../../components/emergency/EmergencyActions';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const services = useServices();
  const [profile] = useDeviceState('profile');
  const form = useValidatedForm(codeRequestSchema, { email: profile?.email ?? '' });

  async function sendCode({ email }: { email: string }): Promise<void> {
    await requestSignInCode(services, email);
    navigation.navigate('SignInCode', { email });
  }

  return (
    <Screen footer={<SubmitButton form={form} label="Email me a code" onSubmit={sendCode} />}>
      <Logo />
      <AppText variant="title" role="heading" isCentered>
        {profile ? 'Please sign in again' : 'Welcome to Evenkeel'}
      </AppText>
      <AppText color="textMuted" isCentered>
        {profile
          ? 'Your diary is still safe on this phone.'
          : 'A seizure diary, dose reminders, and a quick way to reach someone.'}
      </AppText>
      <Card>
        <TextField
          control={form.control}
          name="email"
          label="Email"
          placeholder="you@example.com"
          hint="New or returning, there is no password to remember."
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <EmergencyActions />
    </Screen>
  );
}

import { codeRequestSchema } from '@evenkeel/domain/auth';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { ScreenTitle } from '../../components/common/ScreenTitle';
import { EmergencyActions } from '../../components/emergency/EmergencyActions';
import { HelpButton } from '../../components/emergency/HelpButton';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useInputIsolation } from '../../hooks/useInputIsolation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';
import { requestSignInCode, signOut } from '../../services/account/session';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const services = useServices();
  const [profile] = useDeviceState('profile');
  const form = useValidatedForm(codeRequestSchema, { email: profile?.email ?? '' });

  const signOutAction = useAction(() => signOut(services));
  useInputIsolation();

  async function sendCode({ email }: { email: string }): Promise<void> {
    await requestSignInCode(services, email);
    navigation.navigate('SignInCode', { email });
  }

  const submitButton = <SubmitButton form={form} label="Email me a code" onSubmit={sendCode} />;
  const emailField = (
    <TextField
      control={form.control}
      name="email"
      label="Email"
      placeholder="you@example.com"
      hint="There is no password to remember."
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );

  // A profile without a session means that the session expired. Help must still work.
  if (profile) {
    return (
      <Screen footer={<HelpButton />}>
        <ScreenTitle
          title="Please sign in again"
          subtitle="Your diary is still safe on this phone."
        />
        <Card>
          {emailField}
          {submitButton}
        </Card>
        <EmergencyActions />
        <Button variant="plain" label="Clear this phone" onPress={signOutAction.run} />
      </Screen>
    );
  }
  return (
    <Screen footer={submitButton}>
      <Logo />
      <AppText variant="title" role="heading" isCentered>
        Welcome to Evenkeel
      </AppText>
      <AppText color="textMuted" isCentered>
        A seizure diary, dose reminders, and a quick way to reach someone. Enter your email to start
        or to sign in.
      </AppText>
      <Card>{emailField}</Card>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { CodeForm } from '../../components/onboarding/CodeForm';
import { useServices } from '../../contexts/ServicesContext';
import type { ScreenProps } from '../../navigation/routes';
import { requestSignInCode, signIn } from '../../services/account/session';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const services = useServices();
  const { email } = route.params;
  return (
    <CodeForm
      destination={email}
      submitLabel="Sign in"
      onSubmit={(code) => signIn(services, email, code)}
      onResend={() => requestSignInCode(services, email)}
    />
  );
}

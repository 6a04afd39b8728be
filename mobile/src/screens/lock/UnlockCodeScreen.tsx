import type { ReactElement } from 'react';
import { CodeForm } from '../../components/onboarding/CodeForm';
import { useServices } from '../../contexts/ServicesContext';
import { useProfile } from '../../hooks/useProfile';
import { requestSignInCode, signIn } from '../../services/account/session';

export function UnlockCodeScreen(): ReactElement {
  const services = useServices();
  const { email } = useProfile();
  return (
    <CodeForm
      destination="your email"
      submitLabel="Unlock"
      onSubmit={(code) => signIn(services, email, code)}
      onResend={() => requestSignInCode(services, email)}
    />
  );
}

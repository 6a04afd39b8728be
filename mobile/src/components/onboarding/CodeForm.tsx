import { CODE_LIFETIME_MINUTES, codeEntrySchema } from '@evenkeel/domain/auth';
import type { ReactElement, ReactNode } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';

interface CodeFormProps {
  /** The email address or phone number that the code went to. */
  destination: string;
  submitLabel: string;
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<void>;
  children?: ReactNode;
}

export function CodeForm({
  destination,
  submitLabel,
  onSubmit,
  onResend,
  children,
}: CodeFormProps): ReactElement {
  const { toastStore } = useServices();
  const form = useValidatedForm(codeEntrySchema, { code: '' });
  const resendAction = useAction(async () => {
    await onResend();
    toastStore.showToast('We sent a new code');
  });
  return (
    <Screen
      footer={
        <SubmitButton form={form} label={submitLabel} onSubmit={({ code }) => onSubmit(code)} />
      }
    >
      <AppText color="textMuted">
        We sent a code to {destination}. It works for {CODE_LIFETIME_MINUTES} minutes.
      </AppText>
      <Card>
        <TextField
          control={form.control}
          name="code"
          label="6-digit code"
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
        />
      </Card>
      <Button
        variant="plain"
        label="Send a new code"
        isBusy={resendAction.isRunning}
        onPress={resendAction.run}
      />
      {children}
    </Screen>
  );
}

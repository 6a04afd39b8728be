import { useState, type ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { describeError } from '../../services/errors';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { findErrorMessage } from './findErrorMessage';

interface SubmitButtonProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  label: string;
  onSubmit(values: Values): Promise<void> | void;
}

/** Validates and submits `form`. A failure is shown above the button, and the form keeps its values. */
export function SubmitButton<Values extends FieldValues>({
  form,
  label,
  onSubmit,
}: SubmitButtonProps<Values>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const fieldMessage = findErrorMessage(errors);
  useAnnouncement(fieldMessage ?? failureMessage);

  async function submitForm(): Promise<void> {
    setFailureMessage(null);
    try {
      await form.handleSubmit(onSubmit)();
    } catch (error) {
      setFailureMessage(
        describeError(
          error,
          "That couldn't be saved. What you entered is still here, so please try again.",
        ),
      );
    }
  }

  return (
    <>
      {fieldMessage ? <Notice tone="warning" text="Please check the marked fields." /> : null}
      {failureMessage ? <Notice tone="warning" text={failureMessage} /> : null}
      <Button label={label} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}

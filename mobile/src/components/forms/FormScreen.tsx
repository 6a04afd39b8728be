import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { SubmitButton } from './SubmitButton';

interface Deletion {
  /** The button's label, such as "Delete seizure". */
  label: string;
  /** What deleting does, for the confirmation. */
  message: string;
  confirmLabel?: string;
  onDelete(): Promise<void>;
}

interface FormScreenProps<Values extends FieldValues> {
  children: ReactNode;
  form: UseFormReturn<Values>;
  submitLabel: string;
  successMessage: string;
  onSubmit(values: Values): Promise<void>;
  /** Replaces going back after a save. */
  onSaved?(): void;
  deletion?: Deletion | null;
  /** Set when the form starts from an unsaved draft, which leaving can keep or discard. */
  onDiscardDraft?(): void;
}

/** An editor: saves and goes back, and asks before it deletes or discards anything. */
export function FormScreen<Values extends FieldValues>({
  children,
  form,
  submitLabel,
  successMessage,
  onSubmit,
  onSaved,
  deletion,
  onDiscardDraft,
}: FormScreenProps<Values>): ReactElement {
  const { dialogs, platform, toastStore } = useServices();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const allowExit = useDiscardGuard(isDirty, onDiscardDraft);
  // A shaking finger can press again before the button is disabled, or while the screen closes.
  const hasStartedSave = useRef(false);

  async function saveForm(values: Values): Promise<void> {
    if (hasStartedSave.current) return;
    hasStartedSave.current = true;
    try {
      await onSubmit(values);
    } catch (error) {
      hasStartedSave.current = false;
      throw error;
    }
    platform.haptics.playEffect('success');
    toastStore.showToast(successMessage);
    allowExit();
    if (onSaved) onSaved();
    else navigation.goBack();
  }

  const deleteAction = useAction(
    async ({ label, message, confirmLabel = 'Delete', onDelete }: Deletion) => {
      const choice = await dialogs.chooseAction({
        title: `${label}?`,
        message,
        actions: [{ label: confirmLabel, isDestructive: true }],
      });
      if (!choice) return;
      await onDelete();
      allowExit();
      navigation.goBack();
    },
  );

  return (
    <Screen footer={<SubmitButton form={form} label={submitLabel} onSubmit={saveForm} />}>
      {children}
      {deletion && (
        <Button
          variant="danger"
          label={deletion.label}
          isBusy={deleteAction.isRunning}
          onPress={() => deleteAction.run(deletion)}
        />
      )}
    </Screen>
  );
}

import { createLabelSchema, isSameLabel } from '@evenkeel/domain/fields';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useCustomNameMutations, useCustomNames } from '../../hooks/useCustomNames';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';

export function NameScreen({ route }: ScreenProps<'Name'>): ReactElement {
  const { name } = route.params;
  const { data: names = [] } = useCustomNames();
  const { renameName, archiveName } = useCustomNameMutations();
  const isUnused = (label: string): boolean =>
    !names.some(
      (other) =>
        other.id !== name.id && other.kind === name.kind && isSameLabel(other.label, label),
    );
  const form = useValidatedForm(
    z.object({
      label: createLabelSchema('Enter a name.').refine(isUnused, 'You already have that name.'),
    }),
    { label: name.label },
  );
  return (
    <FormScreen
      form={form}
      submitLabel="Save name"
      successMessage="Name saved"
      onSubmit={({ label }) => renameName(name, label)}
      deletion={{
        label: 'Remove name',
        message: 'It is no longer offered. Past entries keep it.',
        confirmLabel: 'Remove',
        onDelete: () => archiveName(name),
      }}
    >
      <Card>
        <TextField
          control={form.control}
          name="label"
          label="Name"
          hint="Past entries show the new name too."
        />
      </Card>
    </FormScreen>
  );
}

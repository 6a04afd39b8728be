import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldBinding } from '../../hooks/useValidatedForm';
import { TextField } from './TextField';

export function NotesField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): ReactElement {
  return (
    <TextField {...binding} label="Notes" placeholder="Anything you want to remember" multiline />
  );
}

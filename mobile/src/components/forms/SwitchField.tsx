import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldBinding } from '../../hooks/useValidatedForm';
import type { RowContent } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';

interface SwitchFieldProps<Values extends FieldValues> extends FieldBinding<Values>, RowContent {}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...content
}: SwitchFieldProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...content} value={field.value} onChange={field.onChange} />;
}

import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldBinding } from '../../hooks/useValidatedForm';
import type { Option } from '../common/SegmentedControl';
import { Field } from './Field';
import { Select } from './Select';

/** The first option of an optional link to another record. */
export const NO_LINK_OPTION = { value: '', label: 'None' };

interface SelectFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  label: string;
  options: Option<string>[];
  hint?: string;
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  hint,
}: SelectFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Select label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

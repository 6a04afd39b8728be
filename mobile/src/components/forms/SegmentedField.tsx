import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldBinding } from '../../hooks/useValidatedForm';
import { SegmentedControl, type Option } from '../common/SegmentedControl';
import { Field } from './Field';

interface SegmentedFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  label: string;
  options: Option<unknown>[];
}

/** Shows the selected option's `accessibilityLabel`, its long form, opposite the label. */
export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: SegmentedFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selectedOption = options.find((option) => option.value === field.value);
  return (
    <Field
      label={label}
      valueText={selectedOption?.accessibilityLabel}
      error={fieldState.error?.message}
    >
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldBinding } from '../../hooks/useValidatedForm';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

interface TextFieldProps<Values extends FieldValues> extends FieldBinding<Values>, InputProps {
  hint?: string;
  /** For an input whose meaning its surroundings show. A screen reader still gets the label. */
  isLabelHidden?: boolean;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  isLabelHidden,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={isLabelHidden ? undefined : inputProps.label} hint={hint} error={error?.message}>
      <Input ref={ref} value={value} onChangeText={onChange} hasError={!!error} {...inputProps} />
    </Field>
  );
}

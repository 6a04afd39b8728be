import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldBinding } from '../../hooks/useValidatedForm';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import type { Option } from '../common/SegmentedControl';
import { Field } from './Field';
import { findErrorMessage } from './findErrorMessage';

interface MultiSelectFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  label: string;
  options: Option<string | number>[];
  hint?: string;
}

export function MultiSelectField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  hint,
}: MultiSelectFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: (string | number)[] = field.value;

  function toggleValue(value: string | number): void {
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((other) => other !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <Field label={label} hint={hint} error={findErrorMessage(fieldState.error)}>
      <Row>
        {options.map(({ value, ...labels }) => (
          <Pill
            key={value}
            {...labels}
            role="checkbox"
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </Row>
    </Field>
  );
}

import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import {
  toDurationSec,
  toTypedDuration,
  type SeizureFormValues,
} from '../../services/forms/seizureFormSchema';
import { Columns } from '../common/Columns';
import { Pill } from '../common/Pill';
import { Field } from '../forms/Field';
import { Input } from '../forms/Input';

interface DurationFieldProps {
  control: Control<SeizureFormValues>;
}

export function DurationField({ control }: DurationFieldProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'duration' });
  const inputProps = {
    keyboardType: 'number-pad',
    selectTextOnFocus: true,
    hasError: !!error,
  } as const;
  return (
    <Field label="How long" error={error?.message}>
      <Columns minWidth={98}>
        <Input
          {...inputProps}
          label="Minutes"
          suffix="min"
          value={value.minutes}
          onChangeText={(minutes) => onChange({ ...value, minutes })}
        />
        <Input
          {...inputProps}
          label="Seconds"
          suffix="sec"
          value={value.seconds}
          onChangeText={(seconds) => onChange({ ...value, seconds })}
        />
        <Pill
          role="radio"
          label="Unknown"
          accessibilityLabel="Duration unknown"
          isSelected={toDurationSec(value) === null}
          onPress={() => onChange(toTypedDuration(null))}
        />
      </Columns>
    </Field>
  );
}

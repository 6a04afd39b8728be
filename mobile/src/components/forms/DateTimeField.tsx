import { resolveLocalTime, toLocalDate, toLocalTime } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useProfile } from '../../hooks/useProfile';
import type { FieldBinding } from '../../hooks/useValidatedForm';
import { DateTimeInputs } from './DateTimeInputs';
import { Field } from './Field';

interface DateTimeFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  label: string;
}

/** Edits a `Timestamp` as a date and a time in the profile's zone. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
}: DateTimeFieldProps<Values>): ReactElement {
  const { timeZone } = useProfile();
  const { field, fieldState } = useController({ control, name });
  const date = toLocalDate(field.value, timeZone);
  const time = toLocalTime(field.value, timeZone);
  return (
    <Field label={label} error={fieldState.error?.message}>
      <DateTimeInputs
        inputs={[
          {
            label: 'Date',
            mode: 'date',
            value: date,
            onChange: (nextDate) => field.onChange(resolveLocalTime(nextDate, time, timeZone)),
          },
          {
            label: 'Time',
            mode: 'time',
            value: time,
            onChange: (nextTime) => field.onChange(resolveLocalTime(date, nextTime, timeZone)),
          },
        ]}
      />
    </Field>
  );
}

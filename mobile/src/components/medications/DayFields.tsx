import { WEEKDAY_NAMES } from '@evenkeel/domain/format';
import { getLater } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useToday } from '../../hooks/useClock';
import type { MedicationFormValues } from '../../services/forms/medicationFormSchema';
import { SwitchRow } from '../common/SwitchRow';
import { DateTimeInputs } from '../forms/DateTimeInputs';
import { Field } from '../forms/Field';
import { MultiSelectField } from '../forms/MultiSelectField';

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, weekday) => ({
  value: weekday,
  label: name.slice(0, 3),
  accessibilityLabel: name,
}));

interface DayFieldsProps {
  control: Control<MedicationFormValues>;
}

export function DayFields({ control }: DayFieldsProps): ReactElement {
  const today = useToday();
  const { field: startField, fieldState: startState } = useController({
    control,
    name: 'startDate',
  });
  const { field: endField, fieldState: endState } = useController({ control, name: 'endDate' });
  return (
    <>
      <MultiSelectField control={control} name="weekdays" label="Days" options={WEEKDAY_OPTIONS} />
      <Field label="Start date" error={startState.error?.message}>
        <DateTimeInputs
          inputs={[
            {
              label: 'Start date',
              mode: 'date',
              value: startField.value,
              onChange: startField.onChange,
            },
          ]}
        />
      </Field>
      <Field error={endState.error?.message}>
        <SwitchRow
          title="Has an end date"
          value={endField.value !== null}
          onChange={(hasEndDate) =>
            endField.onChange(hasEndDate ? getLater(today, startField.value) : null)
          }
        />
        {endField.value !== null && (
          <DateTimeInputs
            inputs={[
              {
                label: 'End date',
                mode: 'date',
                value: endField.value,
                onChange: endField.onChange,
              },
            ]}
          />
        )}
      </Field>
    </>
  );
}

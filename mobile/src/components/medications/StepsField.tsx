import { formatLocalTime } from '@evenkeel/domain/format';
import { addDays, getLater } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { useToday } from '../../hooks/useClock';
import { formatQuantityNoun, formatTypedDailyTotal } from '../../services/forms/medicationForm';
import {
  getStepSlots,
  type MedicationFormValues,
  type StepValues,
} from '../../services/forms/medicationFormSchema';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Columns } from '../common/Columns';
import { DateTimeInputs } from '../forms/DateTimeInputs';
import { Field } from '../forms/Field';
import { Input } from '../forms/Input';

const DAYS_BETWEEN_NEW_STEPS = 7;

interface StepsFieldProps {
  control: Control<MedicationFormValues>;
}

/** The planned dose changes of a titration. */
export function StepsField({ control }: StepsFieldProps): ReactElement {
  const today = useToday();
  const {
    field: { value: steps, onChange },
  } = useController({ control, name: 'steps' });
  const { errors } = useFormState({ control, name: 'steps' });
  const [slots, strength, unit, doseForm, startDate] = useWatch({
    control,
    name: ['slots', 'strength', 'unit', 'form', 'startDate'],
  });

  function addStep(): void {
    const previousStep = steps.at(-1) ?? {
      date: getLater(today, startDate),
      strength,
      quantities: {},
    };
    onChange([
      ...steps,
      { ...previousStep, date: addDays(previousStep.date, DAYS_BETWEEN_NEW_STEPS) },
    ]);
  }

  function renderStep(step: StepValues, index: number): ReactElement {
    const title = `Change ${index + 1}`;
    const stepSlots = getStepSlots(slots, step);
    const changeStep = (changes: Partial<StepValues>): void =>
      onChange(steps.map((other) => (other === step ? { ...step, ...changes } : other)));
    return (
      <Card key={index}>
        <Field
          label={title}
          valueText={formatTypedDailyTotal(step.strength, stepSlots, unit)}
          error={errors.steps?.[index]?.message}
        >
          <DateTimeInputs
            inputs={[
              {
                label: `${title} starts`,
                mode: 'date',
                value: step.date,
                onChange: (date) => changeStep({ date }),
              },
            ]}
          >
            <Input
              label={`${title} strength`}
              suffix={unit}
              keyboardType="decimal-pad"
              selectTextOnFocus
              value={step.strength}
              onChangeText={(text) => changeStep({ strength: text })}
            />
          </DateTimeInputs>
          <Columns minWidth={180}>
            {stepSlots.map(({ id, time, quantity }) => (
              <Input
                key={id}
                label={`${title} quantity at ${formatLocalTime(time)}`}
                suffix={`${formatQuantityNoun(quantity, doseForm)} at ${formatLocalTime(time)}`}
                keyboardType="decimal-pad"
                selectTextOnFocus
                value={quantity}
                onChangeText={(text) =>
                  changeStep({ quantities: { ...step.quantities, [id]: text } })
                }
              />
            ))}
          </Columns>
        </Field>
        <Button
          variant="plain"
          isCompact
          label={`Remove ${title.toLowerCase()}`}
          onPress={() => onChange(steps.filter((other) => other !== step))}
        />
      </Card>
    );
  }

  return (
    <>
      {steps.map(renderStep)}
      <Button variant="secondary" icon="trending-up" label="Plan a dose change" onPress={addStep} />
    </>
  );
}

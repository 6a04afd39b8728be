import type { Dose } from '@evenkeel/domain/doseEvents';
import { strengthSchema } from '@evenkeel/domain/medications';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { useServices } from '../../contexts/ServicesContext';
import { useDoseMutations } from '../../hooks/useDoses';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  createEntryTimeSchema,
  createTypedNumberSchema,
  toNumber,
} from '../../services/forms/formFields';
import { Card } from '../common/Card';
import { ScreenTitle } from '../common/ScreenTitle';
import { DateTimeField } from '../forms/DateTimeField';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';

interface AsNeededDoseFormProps {
  /** A dose that is not saved yet has no `actedAt`. */
  dose: Dose;
}

export function AsNeededDoseForm({ dose }: AsNeededDoseFormProps): ReactElement {
  const { clock } = useServices().platform;
  const { saveAsNeededDose, deleteAsNeededDose } = useDoseMutations();
  const form = useValidatedForm(
    z.object({
      amount: createTypedNumberSchema(strengthSchema),
      takenAt: createEntryTimeSchema(clock, dose.scheduledAt),
    }),
    { amount: String(dose.doseAmount ?? ''), takenAt: dose.scheduledAt },
  );
  return (
    <FormScreen
      form={form}
      submitLabel="Save dose"
      successMessage="Dose saved"
      onSubmit={({ amount, takenAt }) =>
        saveAsNeededDose({ ...dose, doseAmount: toNumber(amount) }, takenAt)
      }
      deletion={
        dose.actedAt
          ? {
              label: 'Delete dose',
              message: 'It will be removed from your diary.',
              onDelete: () => deleteAsNeededDose(dose.id),
            }
          : null
      }
    >
      <ScreenTitle
        title={dose.medicationName}
        subtitle={dose.seizureId ? 'Rescue dose, logged with a seizure' : 'Taken as needed'}
      />
      <Card>
        <TextField
          control={form.control}
          name="amount"
          label="Amount"
          suffix={dose.unit}
          keyboardType="decimal-pad"
        />
        <DateTimeField control={form.control} name="takenAt" label="When" />
      </Card>
    </FormScreen>
  );
}

import { formatDoseTitle, type Dose } from '@evenkeel/domain/doseEvents';
import { formatRelativeDateTime } from '@evenkeel/domain/format';
import { toLocalDate } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../hooks/useClock';
import { useDoseMutations } from '../../hooks/useDoses';
import { useProfile } from '../../hooks/useProfile';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { createEntryTimeSchema } from '../../services/forms/formFields';
import { Card } from '../common/Card';
import { ScreenTitle } from '../common/ScreenTitle';
import { DateTimeField } from '../forms/DateTimeField';
import { FormScreen } from '../forms/FormScreen';
import { SegmentedField } from '../forms/SegmentedField';
import { toOptions } from '../forms/toOptions';

const STATUS_OPTIONS = toOptions({ taken: 'Taken', skipped: 'Skipped', due: 'Neither' });

interface ScheduledDoseFormProps {
  dose: Dose;
}

export function ScheduledDoseForm({ dose }: ScheduledDoseFormProps): ReactElement {
  const { clock } = useServices().platform;
  const { timeZone } = useProfile();
  const today = useToday();
  const { markDose } = useDoseMutations();
  const isPastDay = toLocalDate(dose.scheduledAt, timeZone) < today;
  const actedAt = dose.actedAt ?? (isPastDay ? dose.scheduledAt : clock.getNow());
  const form = useValidatedForm(
    z.object({
      status: z.enum(['taken', 'skipped', 'due']),
      actedAt: createEntryTimeSchema(clock, actedAt),
    }),
    { status: dose.status === 'skipped' ? 'skipped' : 'taken', actedAt } as const,
  );
  const status = useWatch({ control: form.control, name: 'status' });
  return (
    <FormScreen
      form={form}
      submitLabel="Save dose"
      successMessage="Dose saved"
      onSubmit={(values) => markDose(dose, values.status, values.actedAt)}
    >
      <ScreenTitle
        title={formatDoseTitle(dose)}
        subtitle={formatRelativeDateTime(dose.scheduledAt, today, timeZone)}
      />
      <Card>
        <SegmentedField
          control={form.control}
          name="status"
          label="Mark as"
          options={STATUS_OPTIONS}
        />
        {(status !== 'due' || form.formState.errors.actedAt) && (
          <DateTimeField control={form.control} name="actedAt" label="When" />
        )}
      </Card>
    </FormScreen>
  );
}

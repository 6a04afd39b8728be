import { EFFECT_KIND_LABELS } from '@evenkeel/domain/effects';
import { formatRelativeDateTime, joinDetails } from '@evenkeel/domain/format';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../hooks/useClock';
import { useEffectMutations } from '../../hooks/useEffectEntries';
import { useMedications } from '../../hooks/useMedications';
import { useProfile } from '../../hooks/useProfile';
import { useLinkableSeizures } from '../../hooks/useSeizures';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { createEffectFormSchema, type EffectFormData } from '../../services/forms/effectForm';
import { Card } from '../common/Card';
import { DateTimeField } from '../forms/DateTimeField';
import { FormScreen } from '../forms/FormScreen';
import { NotesField } from '../forms/NotesField';
import { SegmentedField } from '../forms/SegmentedField';
import { NO_LINK_OPTION, SelectField } from '../forms/SelectField';
import { SeverityField } from '../forms/SeverityField';
import { toOptions } from '../forms/toOptions';
import { EffectNameField } from './EffectNameField';

interface EffectFormProps {
  data: EffectFormData;
}

export function EffectForm({ data }: EffectFormProps): ReactElement {
  const { entry } = data;
  const { clock } = useServices().platform;
  const { timeZone } = useProfile();
  const today = useToday();
  const { saveEntry, deleteEntry } = useEffectMutations();
  const form = useValidatedForm(createEffectFormSchema(clock, entry?.at), data.defaultValues);
  const { control } = form;
  const [kind, at, seizureId] = useWatch({ control, name: ['kind', 'at', 'seizureId'] });
  const { data: medications = [] } = useMedications();
  const { data: seizures = [] } = useLinkableSeizures(at, seizureId);

  const kindLabel = EFFECT_KIND_LABELS[kind];
  const seizureOptions = seizures.map(({ id, startedAt, typeLabel }) => ({
    value: id,
    label: joinDetails([formatRelativeDateTime(startedAt, today, timeZone), typeLabel]),
  }));

  return (
    <FormScreen
      form={form}
      submitLabel={`Save ${kindLabel.toLowerCase()}`}
      successMessage={`${kindLabel} saved`}
      onSubmit={(values) => saveEntry(data, values)}
      deletion={
        entry && {
          label: `Delete ${kindLabel.toLowerCase()}`,
          message: 'It will be removed from your diary.',
          onDelete: () => deleteEntry(entry.id),
        }
      }
    >
      <Card>
        <SegmentedField
          control={control}
          name="kind"
          label="Kind"
          options={toOptions(EFFECT_KIND_LABELS)}
        />
        <EffectNameField control={control} options={data.labelOptions[kind]} />
      </Card>
      <Card>
        <SeverityField control={control} name="severity" />
        <DateTimeField control={control} name="at" label="When" />
      </Card>
      <Card>
        <SelectField
          control={control}
          name="medicationId"
          label="Linked medication"
          options={[
            NO_LINK_OPTION,
            ...medications.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
        <SelectField
          control={control}
          name="seizureId"
          label="Linked seizure"
          options={[NO_LINK_OPTION, ...seizureOptions]}
        />
        <NotesField control={control} name="notes" />
      </Card>
    </FormScreen>
  );
}

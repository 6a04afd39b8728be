import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useSeizureMutations } from '../../hooks/useSeizures';
import { useSeizureTimer } from '../../hooks/useSeizureTimer';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { SeizureFormData } from '../../services/forms/seizureForm';
import {
  createSeizureFormSchema,
  type SeizureFormValues,
} from '../../services/forms/seizureFormSchema';
import { Card } from '../common/Card';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { DateTimeField } from '../forms/DateTimeField';
import { ExpandableSection } from '../forms/ExpandableSection';
import { FormScreen } from '../forms/FormScreen';
import { LabelSelectionField } from '../forms/LabelSelectionField';
import { MultiSelectField } from '../forms/MultiSelectField';
import { NotesField } from '../forms/NotesField';
import { SeverityField } from '../forms/SeverityField';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';
import { DurationField } from './DurationField';
import { MemoLinkField } from './MemoLinkField';
import { SeizureTypeField } from './SeizureTypeField';

interface SeizureFormProps {
  data: SeizureFormData;
  /** Identifies the timer draft that filled in the form. */
  timerStartedAt?: string;
}

export function SeizureForm({ data, timerStartedAt }: SeizureFormProps): ReactElement {
  const { seizure } = data;
  const { clock } = useServices().platform;
  const { saveSeizure, deleteSeizure } = useSeizureMutations();
  const { removeTimer } = useSeizureTimer();
  const removeDraft = timerStartedAt ? () => removeTimer(timerStartedAt) : undefined;
  const form = useValidatedForm(
    createSeizureFormSchema(clock, seizure?.startedAt),
    data.defaultValues,
  );
  const { control } = form;

  async function submitSeizure(values: SeizureFormValues): Promise<void> {
    await saveSeizure(data, values);
    removeDraft?.();
  }

  return (
    <FormScreen
      form={form}
      submitLabel="Save seizure"
      successMessage="Seizure saved"
      onSubmit={submitSeizure}
      onDiscardDraft={removeDraft}
      deletion={
        seizure && {
          label: 'Delete seizure',
          message: 'Symptoms and rescue doses logged with it stay in your diary.',
          onDelete: () => deleteSeizure(seizure.id),
        }
      }
    >
      {data.hasTimerOverrun && (
        <Notice
          tone="warning"
          text="The timer ran for over an hour. How long did the seizure last? Enter it below, or keep Unknown."
        />
      )}
      <Card>
        <DateTimeField control={control} name="startedAt" label="When" />
        <DurationField control={control} />
      </Card>
      <Card>
        <SeizureTypeField control={control} types={data.types} />
        <SeverityField control={control} name="severity" />
      </Card>
      <Card>
        <LabelSelectionField
          control={control}
          name="triggers"
          label="Possible triggers"
          itemName="trigger"
          options={data.triggerOptions}
        />
      </Card>
      <ExpandableSection
        title="Notes and more"
        detail="Cluster, symptoms, rescue medicine, memo"
        isInitiallyExpanded={seizure !== null}
      >
        <Card>
          <TextField
            control={control}
            name="seizureCount"
            label="How many seizures"
            hint="For a cluster, count them all in this one entry."
            keyboardType="number-pad"
            selectTextOnFocus
          />
        </Card>
        <ListGroup>
          <SwitchField control={control} name="fromSleep" title="Started from sleep" />
        </ListGroup>
        <Card>
          <LabelSelectionField
            control={control}
            name="symptoms"
            label="Symptoms"
            itemName="symptom"
            options={data.symptomOptions}
          />
        </Card>
        <Card>
          <MultiSelectField
            control={control}
            name="rescueMedicationIds"
            label="Rescue medicine given"
            options={data.rescueMedications.map(({ id, name }) => ({ value: id, label: name }))}
            hint={
              data.rescueMedications.length === 0
                ? 'An as-needed medication that you add appears here.'
                : undefined
            }
          />
        </Card>
        <Card>
          <NotesField control={control} name="notes" />
          <MemoLinkField control={control} />
        </Card>
      </ExpandableSection>
    </FormScreen>
  );
}

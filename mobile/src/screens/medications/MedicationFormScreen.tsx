import { toLocalDate } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/common/Card';
import { ListGroup } from '../../components/common/ListGroup';
import { ExpandableSection } from '../../components/forms/ExpandableSection';
import { FormScreen } from '../../components/forms/FormScreen';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { SwitchField } from '../../components/forms/SwitchField';
import { DayFields } from '../../components/medications/DayFields';
import { MedicationNameField } from '../../components/medications/MedicationNameField';
import { SlotsField } from '../../components/medications/SlotsField';
import { StepsField } from '../../components/medications/StepsField';
import { StrengthFields } from '../../components/medications/StrengthFields';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../hooks/useClock';
import { useMedicationMutations } from '../../hooks/useMedications';
import { useProfile } from '../../hooks/useProfile';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';
import {
  createNewMedicationValues,
  toMedicationFormValues,
} from '../../services/forms/medicationForm';
import { createMedicationFormSchema } from '../../services/forms/medicationFormSchema';

const KIND_OPTIONS = [
  { value: false, label: 'On a schedule' },
  { value: true, label: 'As needed' },
];

export function MedicationFormScreen({ route }: ScreenProps<'MedicationForm'>): ReactElement {
  const { medication } = route.params;
  const { clock } = useServices().platform;
  const { timeZone } = useProfile();
  const today = useToday();
  const { saveMedication } = useMedicationMutations();
  const form = useValidatedForm(
    createMedicationFormSchema(
      today,
      medication && toLocalDate(medication.schedules[0].effectiveAt, timeZone),
    ),
    medication
      ? toMedicationFormValues(medication, clock.getNow(), timeZone)
      : createNewMedicationValues(today),
  );
  const { control } = form;
  const asNeeded = useWatch({ control, name: 'asNeeded' });
  return (
    <FormScreen
      form={form}
      submitLabel="Save medication"
      successMessage="Medication saved"
      onSubmit={(values) => saveMedication(medication, values)}
    >
      <Card>
        <MedicationNameField form={form} />
        <StrengthFields form={form} isUnitFixed={!!medication} />
        {!medication && (
          <SegmentedField
            control={control}
            name="asNeeded"
            label="How you take it"
            options={KIND_OPTIONS}
          />
        )}
      </Card>
      {!asNeeded && (
        <>
          <Card>
            <SlotsField control={control} />
          </Card>
          <ListGroup>
            <SwitchField control={control} name="smsReminder" title="Remind me by text" />
          </ListGroup>
          <ExpandableSection
            title="More options"
            detail="Days, start and end, planned dose changes"
            isInitiallyExpanded={!!medication}
          >
            <Card>
              <DayFields control={control} />
            </Card>
            <StepsField control={control} />
          </ExpandableSection>
        </>
      )}
    </FormScreen>
  );
}

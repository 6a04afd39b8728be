import { caregiverInputSchema, type CaregiverInput } from '@evenkeel/domain/caregivers';
import { formatPhoneNumber } from '@evenkeel/domain/phoneNumbers';
import type { ReactElement } from 'react';
import { CaregiverStatusCard } from '../../components/caregivers/CaregiverStatusCard';
import { Card } from '../../components/common/Card';
import { ListGroup } from '../../components/common/ListGroup';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { useCaregiverMutations } from '../../hooks/useCaregivers';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';

const formSchema = caregiverInputSchema.required();
const NEW_CAREGIVER: CaregiverInput = {
  name: '',
  phone: '',
  relationship: '',
  receivesHelp: true,
  receivesMissedDose: false,
};

export function CaregiverScreen({ route }: ScreenProps<'Caregiver'>): ReactElement {
  const { caregiver } = route.params;
  const { addCaregiver, editCaregiver, removeCaregiver } = useCaregiverMutations();
  const form = useValidatedForm<CaregiverInput>(
    formSchema,
    caregiver ? { ...caregiver, phone: formatPhoneNumber(caregiver.phone) } : NEW_CAREGIVER,
  );
  const { control } = form;
  return (
    <FormScreen
      form={form}
      submitLabel={caregiver ? 'Save caregiver' : 'Send invitation'}
      successMessage="Caregiver saved"
      onSubmit={(input) => (caregiver ? editCaregiver(caregiver.id, input) : addCaregiver(input))}
      deletion={
        caregiver && {
          label: 'Remove caregiver',
          message: `${caregiver.name} will get no more texts about you.`,
          confirmLabel: 'Remove',
          onDelete: () => removeCaregiver(caregiver),
        }
      }
    >
      {caregiver && <CaregiverStatusCard caregiverId={caregiver.id} />}
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="off"
        />
        <TextField
          control={control}
          name="phone"
          label="Mobile number"
          keyboardType="phone-pad"
          autoComplete="off"
          hint={
            caregiver
              ? 'A new number has to reply YES again.'
              : "We'll text them once and ask them to reply YES."
          }
        />
        <TextField
          control={control}
          name="relationship"
          label="Relationship"
          placeholder="Partner, sister, friend"
        />
      </Card>
      <ListGroup>
        <SwitchField control={control} name="receivesHelp" title="Receive help requests" />
        <SwitchField
          control={control}
          name="receivesMissedDose"
          title="Receive missed-dose alerts"
          detail="When a dose is still unmarked after an hour"
        />
      </ListGroup>
    </FormScreen>
  );
}

import { formatPhoneNumber } from '@evenkeel/domain/phoneNumbers';
import { profileInputSchema } from '@evenkeel/domain/profile';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { ProfileFields } from '../../components/onboarding/ProfileFields';
import { useServices } from '../../contexts/ServicesContext';
import { useProfile } from '../../hooks/useProfile';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { updateProfile, type ProfileBasics } from '../../services/account/profile';

const formSchema = profileInputSchema.pick({
  displayName: true,
  phone: true,
  stateCode: true,
  timeZone: true,
});

export function ProfileScreen(): ReactElement {
  const services = useServices();
  const { displayName, phone, stateCode, timeZone } = useProfile();
  const form = useValidatedForm<ProfileBasics>(formSchema, {
    displayName,
    phone: formatPhoneNumber(phone),
    stateCode,
    timeZone,
  });
  return (
    <FormScreen
      form={form}
      submitLabel="Save profile"
      successMessage="Profile saved"
      onSubmit={(basics) => updateProfile(services, basics)}
    >
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}

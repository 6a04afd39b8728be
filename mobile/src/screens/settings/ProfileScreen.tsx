import { formatPhoneNumber, normalizePhoneNumber } from '@evenkeel/domain/phoneNumbers';
import { profileInputSchema } from '@evenkeel/domain/profile';
import { useState, type ReactElement } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { ProfileFields } from '../../components/onboarding/ProfileFields';
import { useServices } from '../../contexts/ServicesContext';
import { useProfile } from '../../hooks/useProfile';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';
import { updateProfile, type ProfileBasics } from '../../services/account/profile';

const formSchema = profileInputSchema.pick({
  displayName: true,
  phone: true,
  stateCode: true,
  timeZone: true,
});

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const services = useServices();
  const { displayName, phone, stateCode, timeZone } = useProfile();
  const form = useValidatedForm<ProfileBasics>(formSchema, {
    displayName,
    phone: formatPhoneNumber(phone),
    stateCode,
    timeZone,
  });
  const [initialPhone] = useState(phone);

  function leaveScreen(): void {
    if (normalizePhoneNumber(form.getValues('phone')) === initialPhone) navigation.goBack();
    else navigation.replace('VerifyPhone');
  }

  return (
    <FormScreen
      onSaved={leaveScreen}
      form={form}
      submitLabel="Save profile"
      successMessage="Profile saved"
      onSubmit={(basics) => updateProfile(services, basics)}
    >
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}

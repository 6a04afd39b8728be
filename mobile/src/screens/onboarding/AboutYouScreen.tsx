import { isForeignPhoneNumber, phoneNumberSchema } from '@evenkeel/domain/phoneNumbers';
import { profileInputSchema } from '@evenkeel/domain/profile';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { ProfileFields, STATE_OPTIONS } from '../../components/onboarding/ProfileFields';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/routes';
import { getSuggestedTimeZone, type ProfileBasics } from '../../services/account/profile';
import { endSession } from '../../services/account/session';

const OUTSIDE_US = 'outside';
const REGION_OPTIONS = [
  { value: '', label: 'Choose your state' },
  ...STATE_OPTIONS,
  { value: OUTSIDE_US, label: 'Outside the US' },
];

// A foreign region or number is valid here, and leads to the region screen.
const formSchema = profileInputSchema
  .pick({ displayName: true, timeZone: true })
  .extend({ phone: phoneNumberSchema, stateCode: z.string().min(1, 'Choose your state.') });

export function AboutYouScreen({ navigation }: ScreenProps<'AboutYou'>): ReactElement {
  const services = useServices();
  const form = useValidatedForm<ProfileBasics>(formSchema, {
    displayName: '',
    phone: '',
    stateCode: '',
    timeZone: getSuggestedTimeZone(services.platform),
  });
  const signOutAction = useAction(() => endSession(services));

  function checkRegion(basics: ProfileBasics): void {
    if (basics.stateCode === OUTSIDE_US || isForeignPhoneNumber(basics.phone)) {
      navigation.navigate('RegionUnavailable');
    } else {
      navigation.navigate('Disclaimer', { basics });
    }
  }

  return (
    <Screen footer={<SubmitButton form={form} label="Continue" onSubmit={checkRegion} />}>
      <ProfileFields control={form.control} stateOptions={REGION_OPTIONS} />
      <Button variant="plain" label="Use a different email" onPress={signOutAction.run} />
    </Screen>
  );
}

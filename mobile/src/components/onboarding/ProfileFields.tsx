import { formatTimeZone, US_STATE_NAMES, US_TIME_ZONES } from '@evenkeel/domain/regions';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useServices } from '../../contexts/ServicesContext';
import { getSuggestedTimeZone, type ProfileBasics } from '../../services/account/profile';
import { Card } from '../common/Card';
import type { Option } from '../common/SegmentedControl';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';
import { toOptions } from '../forms/toOptions';

export const STATE_OPTIONS = toOptions(US_STATE_NAMES);

interface ProfileFieldsProps {
  control: Control<ProfileBasics>;
  stateOptions?: Option<string>[];
}

export function ProfileFields({
  control,
  stateOptions = STATE_OPTIONS,
}: ProfileFieldsProps): ReactElement {
  const { platform } = useServices();
  const selectedTimeZone = useWatch({ control, name: 'timeZone' });
  const timeZones = new Set([
    ...US_TIME_ZONES.map(({ timeZone }) => timeZone),
    getSuggestedTimeZone(platform),
    selectedTimeZone,
  ]);
  const timeZoneOptions = [...timeZones].map((timeZone) => ({
    value: timeZone,
    label: formatTimeZone(timeZone),
  }));
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="displayName"
          label="Your name"
          hint="Your caregivers see this name in texts."
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="phone"
          label="Mobile number"
          hint="For dose reminders, and for caregivers to call you back."
          keyboardType="phone-pad"
          autoComplete="tel"
        />
      </Card>
      <Card>
        <SelectField control={control} name="stateCode" label="State" options={stateOptions} />
        <SelectField
          control={control}
          name="timeZone"
          label="Time zone"
          hint="Dose times follow this zone."
          options={timeZoneOptions}
        />
      </Card>
    </>
  );
}

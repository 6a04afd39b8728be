import { formatPhoneNumber } from '@evenkeel/domain/phoneNumbers';
import { formatTimeZone } from '@evenkeel/domain/regions';
import type { ReactElement } from 'react';
import { Caption } from '../../components/common/Caption';
import { Card } from '../../components/common/Card';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SwitchRow } from '../../components/common/SwitchRow';
import { toOptions } from '../../components/forms/toOptions';
import { useServices } from '../../contexts/ServicesContext';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';

const CHANNEL_OPTIONS = toOptions({ sms: 'Text', push: 'App', both: 'Both' });
const WARNING_ICON = { icon: 'alert-circle-outline', iconColor: 'negative' } as const;

export function RemindersScreen({
  navigation: { navigate },
}: ScreenProps<'Reminders'>): ReactElement {
  const {
    links,
    pushGateway: { openExactAlarmSettings },
  } = useServices().platform;
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <Screen>
      <Card title="Remind me by">
        <SegmentedControl
          label="Remind me by"
          options={CHANNEL_OPTIONS}
          value={profile.reminderChannel}
          onChange={(reminderChannel) => updateProfile({ reminderChannel })}
        />
        <Caption>
          App notifications need no signal, and continue for up to a week after you last opened
          Evenkeel. Texts keep coming without the app.
        </Caption>
      </Card>
      <ListGroup>
        {!profile.phoneVerified && (
          <ListRow
            {...WARNING_ICON}
            title="Verify your number"
            detail={`No texts go to ${formatPhoneNumber(profile.phone)} until you do.`}
            onPress={() => navigate('VerifyPhone')}
          />
        )}
        {profile.smsOptedOut && (
          <ListRow
            {...WARNING_ICON}
            title="You replied STOP"
            detail="Text START to Evenkeel to get texts again."
          />
        )}
        {profile.notificationsDenied && (
          <ListRow
            {...WARNING_ICON}
            title="Notifications are off"
            detail="Reminders come by text instead. Turn them on in your phone's settings."
            onPress={() => links.openSystemSettings()}
          />
        )}
        {openExactAlarmSettings && (
          <ListRow
            icon="alarm-outline"
            title="Allow on-time reminders"
            detail='Without "Alarms & reminders", Android can show them an hour late.'
            onPress={openExactAlarmSettings}
          />
        )}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title="Name my medications"
          detail="In reminders and in caregivers' alerts, where others may see them"
          value={profile.showMedicationNames}
          onChange={(showMedicationNames) => updateProfile({ showMedicationNames })}
        />
        <ListRow
          title="Time zone"
          detail={formatTimeZone(profile.timeZone)}
          onPress={() => navigate('Profile')}
        />
      </ListGroup>
    </Screen>
  );
}

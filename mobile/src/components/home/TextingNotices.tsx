import { DAILY_SMS_CAP } from '@evenkeel/domain/smsTexts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useCaregivers } from '../../hooks/useCaregivers';
import { useToday } from '../../hooks/useClock';
import { useProfile } from '../../hooks/useProfile';
import { Notice } from '../common/Notice';

/** Whatever keeps a text from reaching the user or a caregiver. */
export function TextingNotices(): ReactElement {
  const { navigate } = useNavigation();
  const { location } = useServices().help;
  const { permission } = useStore(location.store);
  const { phoneVerified, smsOptedOut, smsCappedDate, reminderChannel } = useProfile();
  const { data: caregivers } = useCaregivers();
  const today = useToday();
  const expectsTexts = reminderChannel !== 'push';
  return (
    <>
      {caregivers
        ?.filter(({ status }) => status === 'opted_out')
        .map((caregiver) => (
          <Notice
            key={caregiver.id}
            tone="warning"
            text={`${caregiver.name} opted out and won't get your help requests.`}
            onPress={() => navigate('Caregiver', { caregiver })}
          />
        ))}
      {smsCappedDate === today && (
        <Notice
          tone="warning"
          text={`Today's limit of ${DAILY_SMS_CAP} texts was reached, so some were not sent. Help requests still go out.`}
        />
      )}
      {expectsTexts && smsOptedOut && (
        <Notice
          tone="warning"
          text="You replied STOP, so you get no texts. Text START to Evenkeel to get them again."
        />
      )}
      {caregivers?.length === 0 && (
        <Notice
          icon="people-outline"
          text="Choose who gets a text when you need help."
          onPress={() => navigate('Caregivers')}
        />
      )}
      {!!caregivers?.length && permission === 'undetermined' && (
        <Notice
          icon="location-outline"
          text="Allow location, so that a help text says where you are."
          onPress={location.requestPermission}
        />
      )}
      {expectsTexts && !phoneVerified && !smsOptedOut && (
        <Notice
          icon="chatbubble-ellipses-outline"
          text="Verify your number to get reminders by text."
          onPress={() => navigate('VerifyPhone')}
        />
      )}
    </>
  );
}

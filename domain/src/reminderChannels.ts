import type { Medication } from './medications';
import type { Profile } from './profile';

type ChannelSettings = Pick<Profile, 'reminderChannel' | 'notificationsDenied'>;

export function includesPush({ reminderChannel }: ChannelSettings): boolean {
  return reminderChannel !== 'sms';
}

/** Denied notifications fall back to a text, whatever the medication's own switch says. */
export function isReminderTexted(settings: ChannelSettings, { smsReminder }: Medication): boolean {
  return (
    (settings.reminderChannel !== 'push' && smsReminder) ||
    (includesPush(settings) && settings.notificationsDenied)
  );
}

export function hasWorkingReminder(profile: Profile, medication: Medication): boolean {
  const isPushWorking = includesPush(profile) && !profile.notificationsDenied;
  return (
    isPushWorking ||
    (isReminderTexted(profile, medication) && profile.phoneVerified && !profile.smsOptedOut)
  );
}

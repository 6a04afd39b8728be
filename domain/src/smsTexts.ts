import { CODE_LIFETIME_MINUTES } from './auth';
import { formatList, formatTime } from './format';
import { buildMapUrl, type Position } from './helpRequests';
import { formatPhoneNumber } from './phoneNumbers';
import type { Profile } from './profile';
import type { Timestamp } from './time';

/** Per user and local day. Help requests and their all-clear are exempt. */
export const DAILY_SMS_CAP = 20;

type Owner = Pick<Profile, 'displayName' | 'phone' | 'timeZone'>;

const TERMS =
  'Msg frequency varies. Msg & data rates may apply. Reply HELP for info, STOP to opt out.';

export function buildPhoneCodeText(code: string): string {
  return `Evenkeel: your code is ${code}. It works for ${CODE_LIFETIME_MINUTES} minutes. ${TERMS}`;
}

export function buildInvitationText({ displayName }: Owner): string {
  return `Evenkeel: ${displayName} added you as a caregiver. Reply YES to get their help requests and alerts by text. ${TERMS}`;
}

export function buildConfirmationText({ displayName }: Owner): string {
  return `Evenkeel: thank you. You are now a caregiver for ${displayName}. ${TERMS}`;
}

export function buildHelpText(
  { displayName, phone, timeZone }: Owner,
  sentAt: Timestamp,
  locationUrl: string | null,
): string {
  return [
    `Evenkeel: ${displayName} needs help (${formatTime(sentAt, timeZone)}). Call ${formatPhoneNumber(phone)}.`,
    locationUrl ? `Location: ${locationUrl}` : '(location unavailable)',
    'Reply OK if you can help. In an emergency, call 911.',
  ].join('\n');
}

/** For the phone's own messaging app, which needs no server. */
export function buildComposerHelpText(
  { displayName }: Pick<Owner, 'displayName'>,
  position: Position | null,
): string {
  const location = position ? `My location: ${buildMapUrl(position)}` : '(location unavailable)';
  return `This is ${displayName}. I need help and may have had a seizure. Please call me or come now.\n${location}`;
}

export const COMPOSER_ALL_CLEAR_TEXT = "I'm OK now and no longer need help.";

export function buildAllClearText({ displayName, timeZone }: Owner, sentAt: Timestamp): string {
  return `Evenkeel: ${displayName} is OK now and has ended the help request from ${formatTime(sentAt, timeZone)}.`;
}

/** All doses of one owner at one time. `medicationNames` is empty unless the owner shows names. */
export interface DoseTime {
  scheduledAt: Timestamp;
  medicationNames: string[];
}

/** "8:00 AM dose" or "8:00 AM dose (Lamotrigine and Levetiracetam)" */
function formatDoseTime({ scheduledAt, medicationNames }: DoseTime, timeZone: string): string {
  const names = medicationNames.length > 0 ? ` (${formatList(medicationNames)})` : '';
  return `${formatTime(scheduledAt, timeZone)} dose${names}`;
}

export function buildDoseReminderText({ timeZone }: Owner, doseTime: DoseTime): string {
  return `Evenkeel: time for your ${formatDoseTime(doseTime, timeZone)}. Reply TAKEN or SKIP.`;
}

export function buildMissedDoseText({ displayName, timeZone }: Owner, doseTime: DoseTime): string {
  return `Evenkeel: ${displayName}'s ${formatDoseTime(doseTime, timeZone)} has not been marked as taken.`;
}

export function buildDoseCorrectionText(
  { displayName, timeZone }: Owner,
  scheduledAt: Timestamp,
): string {
  return `Evenkeel: ${displayName}'s ${formatTime(scheduledAt, timeZone)} dose has now been marked as taken.`;
}

export const MEMO_REMINDER_TEXT =
  'Evenkeel: you asked for a reminder about a voice memo. Open the app to hear it.';

export const REPLY_TEXTS = {
  optedOut:
    'Evenkeel: you will get no more texts from us, including help requests. Reply START to get them again.',
  optedIn: `Evenkeel: texts are on again. ${TERMS}`,
  information:
    'Evenkeel sends dose reminders and help requests. Nobody reads replies here; in an emergency, call 911. Msg & data rates may apply. Reply STOP to opt out.',
  taken: 'Evenkeel: marked as taken.',
  skipped: 'Evenkeel: marked as skipped.',
  noOpenDose:
    'Evenkeel: no recent dose is waiting to be marked, so nothing changed. You can check in the app.',
  ambiguousDose:
    'Evenkeel: this number has reminders for more than one account, so nothing changed. Please mark the dose in the app.',
};

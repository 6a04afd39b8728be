import type { Caregiver } from '@evenkeel/domain/caregivers';
import { formatDate, formatList, formatTime } from '@evenkeel/domain/format';
import {
  getHelpExpiryTime,
  type HelpDelivery,
  type HelpRequest,
} from '@evenkeel/domain/helpRequests';
import { toLocalDate } from '@evenkeel/domain/time';
import type { HelpState } from '../../hooks/useHelpRequests';
import type { StatusContent } from '../common/StatusMessage';

const SUCCESS_ICON = { icon: 'checkmark-circle', iconColor: 'positive' } as const;
const FAILURE_ICON = { icon: 'alert-circle', iconColor: 'negative' } as const;
const WAITING_ICON = { icon: 'paper-plane-outline' } as const;

const SENDING: StatusContent = {
  ...WAITING_ICON,
  title: 'Sending your request',
  message: 'Try to sit or lie somewhere safe.',
};
const NOT_SENT: StatusContent = {
  ...FAILURE_ICON,
  title: 'Not sent by Evenkeel',
  message: 'A text may have gone from your own messaging app.',
};

/** The names of the caregivers whose delivery matches, or "" if there are none. */
function formatNames(
  request: HelpRequest,
  caregivers: Caregiver[],
  isMatch: (delivery: HelpDelivery) => boolean,
): string {
  return formatList(
    request.deliveries
      .filter(isMatch)
      .map(
        ({ caregiverId }) =>
          caregivers.find(({ id }) => id === caregiverId)?.name ?? 'a former caregiver',
      ),
  );
}

/** One line for the Diary. */
export function summarizeHelpRequest(request: HelpRequest, caregivers: Caregiver[]): string {
  if (request.historyOnly) return NOT_SENT.title;
  if (request.deliveries.length === 0) return 'Canceled before Evenkeel sent it';
  const deliveredNames = formatNames(
    request,
    caregivers,
    ({ status, answeredAt }) => status === 'delivered' || answeredAt !== null,
  );
  if (deliveredNames) return `Delivered to ${deliveredNames}`;
  return request.deliveries.every(({ status }) => status === 'failed')
    ? 'Not delivered'
    : 'Delivery not confirmed';
}

function describeOpenRequest(
  request: HelpRequest,
  caregivers: Caregiver[],
  timeZone: string,
  isDelayed: boolean,
): StatusContent {
  const sentText = `Sent at ${formatTime(request.sentAt, timeZone)}`;
  const linkText = `The link works until ${formatTime(getHelpExpiryTime(request.sentAt), timeZone)}.`;
  const locationText = request.lat === null ? 'a location link' : 'your location';
  const message = request.locationShared
    ? `${sentText} with ${locationText}. ${linkText}`
    : `${sentText}, without your location.`;

  const answeredNames = formatNames(request, caregivers, ({ answeredAt }) => answeredAt !== null);
  if (answeredNames) return { ...SUCCESS_ICON, title: `${answeredNames} answered`, message };
  const deliveredNames = formatNames(request, caregivers, ({ status }) => status === 'delivered');
  if (deliveredNames) return { ...SUCCESS_ICON, title: `${deliveredNames} got your text`, message };
  if (request.deliveries.every(({ status }) => status === 'failed')) {
    return {
      ...FAILURE_ICON,
      title: "Your text didn't get through",
      message: 'Text or call from your phone below.',
    };
  }
  if (isDelayed) {
    return {
      ...FAILURE_ICON,
      title: 'Not delivered yet',
      message: 'This is taking longer than usual. Text or call from your phone below.',
    };
  }
  return { ...SENDING, message: 'Evenkeel has it, and sends it even if your phone turns off.' };
}

/** `isDelayed` is true once the current step has taken longer than it should. */
export function describeHelpState(
  { request, pendingAction, isOpen }: HelpState,
  caregivers: Caregiver[],
  timeZone: string,
  isDelayed: boolean,
): StatusContent {
  if (pendingAction?.type === 'cancel') {
    return {
      ...WAITING_ICON,
      title: 'Not canceled yet',
      message:
        'We keep trying to reach Evenkeel. Until then, your caregivers may think you need help.',
    };
  }
  if (pendingAction?.type === 'send' && isDelayed) {
    return {
      ...FAILURE_ICON,
      title: 'Not sent yet',
      message:
        "Evenkeel couldn't send it. Press Send in your messaging app, or call. Airplane mode blocks texts and calls too.",
    };
  }
  if (!request) return pendingAction?.type === 'record' ? NOT_SENT : SENDING;
  if (request.historyOnly) return NOT_SENT;
  if (isOpen) return describeOpenRequest(request, caregivers, timeZone, isDelayed);

  const timeText = `${formatDate(toLocalDate(request.sentAt, timeZone))} at ${formatTime(request.sentAt, timeZone)}`;
  const endText =
    request.cancelled && request.deliveries.length > 0 ? ', and then said you were OK' : '';
  return {
    icon: 'hand-left-outline',
    title: summarizeHelpRequest(request, caregivers),
    message: `You asked for help on ${timeText}${endText}.`,
  };
}

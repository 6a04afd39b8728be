import { MAX_CAREGIVER_COUNT } from '@evenkeel/domain/caregivers';
import { DAILY_SMS_CAP } from '@evenkeel/domain/smsTexts';

/** The server refused a request. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`Request refused: status=${status}, code=${code}`);
  }
}

/** True when repeating the request would get the same answer. */
export function isFinalRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500;
}

/** The request timed out or never reached the server. */
export class NetworkError extends Error {}

/** An error whose message is written for the user. */
export class UserFacingError extends Error {}

const MESSAGES_BY_API_CODE: Record<string, string> = {
  invalid_code: 'Wrong or expired code. Check it, or ask for a new one.',
  rate_limited: 'That was tried too many times. Please wait a while, then try again.',
  mail_unavailable: "We couldn't send the email. Check the address and try again.",
  invalid_activation_code:
    "That code isn't valid, or another account has used it. Check the card in your kit.",
  unauthorized: 'Please sign in again.',
  opted_out: 'That number replied STOP. Texting START to Evenkeel from it turns texts back on.',
  sms_cap_reached: `Today's limit of ${DAILY_SMS_CAP} texts has been reached. Please try again tomorrow.`,
  duplicate_caregiver: 'You already have a caregiver with that number.',
  too_many_caregivers: `You can have up to ${MAX_CAREGIVER_COUNT} caregivers. Remove one first.`,
  own_number: "That is your own number. Enter your caregiver's number.",
};

/** The sentence to show the user for a failed action. */
export function describeError(
  error: unknown,
  fallbackMessage = "That didn't work, and nothing was changed. Please try again.",
): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof NetworkError) {
    return "We couldn't reach Evenkeel. Check your connection and try again.";
  }
  if (error instanceof ApiError) {
    return (
      MESSAGES_BY_API_CODE[error.code] ?? 'Evenkeel had a problem. Please try again in a moment.'
    );
  }
  return fallbackMessage;
}

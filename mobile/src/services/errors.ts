/** The server refused a request. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`Request refused: status=${status}, code=${code}`);
  }
}

/** The request timed out or never reached the server. */
export class NetworkError extends Error {}

/** An error whose message is written for the user. */
export class UserFacingError extends Error {}

const MESSAGES_BY_API_CODE: Record<string, string> = {
  invalid_code: 'Wrong or expired code. Check it, or ask for a new one.',
  rate_limited: 'That was tried too many times. Please wait a while, then try again.',
  mail_unavailable: "We couldn't send the email. Check the address and try again.",
  unauthorized: 'Please sign in again.',
};

/** The sentence to show the user for a failed action. */
export function describeError(
  error: unknown,
  fallbackMessage = "That didn't work, and nothing was changed. Please try again.",
): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof NetworkError)
    return "We couldn't reach Evenkeel. Check your connection and try again.";
  if (error instanceof ApiError)
    return (
      MESSAGES_BY_API_CODE[error.code] ?? 'Evenkeel had a problem. Please try again in a moment.'
    );
  return fallbackMessage;
}

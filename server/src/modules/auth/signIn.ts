import { CODE_LIFETIME_MINUTES, type Credentials } from '@evenkeel/domain/auth';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/errors';
import { enforceRateLimit } from './rateLimits';
import { createSession } from './sessions';
import { issueVerificationCode, redeemVerificationCode } from './verificationCodes';

/** Never reads `users`, so neither the response nor its timing shows who has an account. */
export async function sendSignInCode(
  { db, clock, mailer, logger }: ServerContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  const now = clock.getNow();
  await enforceRateLimit(db, 'signInCodesPerIp', ipAddress, now);
  await enforceRateLimit(db, 'signInCodesPerAddress', email, now);
  await enforceRateLimit(db, 'dailySignInCodesPerAddress', email, now);
  const code = await issueVerificationCode(db, email, now);
  try {
    await mailer.sendEmail({
      to: email,
      subject: 'Your Evenkeel sign-in code',
      text: `Your Evenkeel code is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes.\nIf you didn't ask for it, you can ignore this email.`,
    });
  } catch (error) {
    logger.error({ err: error }, 'Sending a sign-in email failed');
    throw new HttpError(503, 'mail_unavailable', 'The mail server did not accept the email');
  }
}

export async function verifySignInCode(
  { db, clock }: ServerContext,
  email: string,
  code: string,
): Promise<Credentials> {
  const now = clock.getNow();
  if (!(await redeemVerificationCode(db, email, code, now))) {
    throw new HttpError(401, 'invalid_code', 'Wrong or expired code');
  }
  return createSession(db, email, now);
}

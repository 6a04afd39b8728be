import * as z from 'zod';

export const CODE_LIFETIME_MINUTES = 10;

const INVALID_EMAIL_MESSAGE = 'Enter an email address, like sam@example.com.';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .check(z.email(INVALID_EMAIL_MESSAGE));

/** Accepts "123 456" and "123-456". */
const verificationCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

export const codeEntrySchema = z.object({ code: verificationCodeSchema });
export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: verificationCodeSchema,
});

export const credentialsSchema = z.object({ token: z.string(), userId: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

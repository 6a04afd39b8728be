import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';

// The +1 prefix also covers Canada and much of the Caribbean.
const US_COUNTRY_CODES = ['US', 'PR', 'VI', 'GU', 'AS', 'MP'];
const INVALID_NUMBER_MESSAGE = 'Enter a 10-digit mobile number, like (202) 555-0143.';

function isValidPhoneNumber(text: string): boolean {
  return parsePhoneNumberFromString(text, 'US')?.isValid() ?? false;
}

/** True for a valid number of another country; false for a US number and for a mistyped one. */
export function isForeignPhoneNumber(text: string): boolean {
  const phoneNumber = parsePhoneNumberFromString(text, 'US');
  return !!phoneNumber?.isValid() && !US_COUNTRY_CODES.includes(phoneNumber.country ?? '');
}

/** E.164 for any spelling of a number. Text that is not a number is returned unchanged. */
export function normalizePhoneNumber(text: string): string {
  return parsePhoneNumberFromString(text, 'US')?.number ?? text;
}

/** "(202) 555-0143" */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone, 'US')?.formatNational() ?? phone;
}

/** A valid number of any country, however it is typed, as E.164. */
export const phoneNumberSchema = z
  .string()
  .max(40, { error: INVALID_NUMBER_MESSAGE, abort: true })
  .refine(isValidPhoneNumber, { error: INVALID_NUMBER_MESSAGE, abort: true })
  .overwrite(normalizePhoneNumber);

export const usPhoneNumberSchema = phoneNumberSchema.refine(
  (phone) => !isForeignPhoneNumber(phone),
  'Evenkeel can only text numbers in the US and its territories.',
);

import * as z from 'zod';

/** Crockford's base 32, which has no letter that looks like a digit. */
export const ACTIVATION_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const ACTIVATION_CODE_LENGTH = 12;
/** The hub uploads its HLS playlist under this name. Android recognizes HLS by the extension. */
export const SLEEP_AUDIO_PLAYLIST_NAME = 'live.m3u8';

export function normalizeActivationCode(code: string): string {
  return code
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}

export const activationRequestSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeActivationCode)
    .length(
      ACTIVATION_CODE_LENGTH,
      `Enter the ${ACTIVATION_CODE_LENGTH} letters and digits from the card in your kit.`,
    ),
});

// The GSM 03.38 default alphabet and its extension table.
const GSM7_PATTERN = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;

export function isGsm7(text: string): boolean {
  return GSM7_PATTERN.test(text);
}

/** Replaces the typographic punctuation of phone keyboards, which would halve a segment's capacity. */
export function normalizeSmsText(text: string): string {
  return text.normalize('NFKC').replace(/[‘’`]/g, "'").replace(/[“”]/g, '"').replace(/[–—]/g, '-');
}

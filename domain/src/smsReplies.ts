export type SmsKeyword = 'stop' | 'start' | 'help' | 'yes' | 'ok' | 'taken' | 'skip';

// These opt out wherever they stand in a reply.
const OPT_OUT_PHRASE_PATTERN =
  /unsubscribe|\bopt (me )?out|\bwrong number|\bremove me|\b(stop|quit|don t|dont|do not|no more) ((all|sending|me|the|these) )*(text|messag|contact)/;

// These must match the whole reply, so "Did it stop?" is not an opt-out.
const WHOLE_REPLY_PATTERNS: [SmsKeyword, RegExp][] = [
  ['stop', /^(stop|stopall|quit|end|revoke|optout|cancel)+$/],
  ['start', /^(start|unstop)$/],
  ['help', /^(help|info)$/],
  ['yes', /^(yes|y)$/],
  ['ok', /^(ok|okay)$/],
  ['taken', /^taken$/],
  ['skip', /^skip(ped)?$/],
];

/** Ignores case, spaces, punctuation and polite words. "OK, on my way" counts as OK. */
export function parseSmsKeyword(text: string): SmsKeyword | null {
  const words: string[] = text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  if (OPT_OUT_PHRASE_PATTERN.test(words.join(' '))) return 'stop';
  const reply = words.join('').replace(/^(please|pls)|(please|pls|now|thanks|thankyou)+$/g, '');
  const match = WHOLE_REPLY_PATTERNS.find(([, pattern]) => pattern.test(reply));
  if (match) return match[0];
  if (words[0] === 'yes') return 'yes';
  return words[0] === 'ok' || words[0] === 'okay' ? 'ok' : null;
}

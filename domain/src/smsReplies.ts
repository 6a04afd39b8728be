export type SmsKeyword = 'stop' | 'start' | 'help' | 'yes' | 'ok' | 'taken' | 'skip';

// A pattern must match the whole reply, so "Did it stop?" is not an opt-out.
const WHOLE_REPLY_PATTERNS: [SmsKeyword, RegExp][] = [
  ['stop', /^(stop|stopall|quit|end|revoke|optout|cancel|unsubscribe(me)?|removeme|wrongnumber)$/],
  [
    'stop',
    /^(stop|quit|dont|donot|nomore)(sending)?(me)?(these|the)?(text|messag|contact)(e|es|s|ing)?(me)?(again|anymore)?$/,
  ],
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
  const reply = words.join('').replace(/^(please|pls)|(please|pls|now|thanks|thankyou)+$/g, '');
  const match = WHOLE_REPLY_PATTERNS.find(([, pattern]) => pattern.test(reply));
  if (match) return match[0];
  if (words[0] === 'yes') return 'yes';
  return words[0] === 'ok' || words[0] === 'okay' ? 'ok' : null;
}

import { isGsm7, normalizeSmsText } from '@evenkeel/domain/smsEncoding';
import { parseSmsKeyword } from '@evenkeel/domain/smsReplies';

test.each([
  'STOP',
  ' stop. ',
  'Stop All',
  'quit',
  'END',
  'revoke',
  'opt-out',
  'Cancel',
  'unsubscribe',
  'Please stop texting me',
  'STOP STOP',
  'stop all texts',
  'STOP. Wrong number',
  'Yes, unsubscribe',
  'Ok stop texting me',
  'don’t text me again',
])('"%s" opts out', (text) => {
  expect(parseSmsKeyword(text)).toBe('stop');
});

test.each([
  ['Yes!', 'yes'],
  ['yes of course', 'yes'],
  ['O.K.', 'ok'],
  ['Okay, on my way 🚗', 'ok'],
  ['unstop', 'start'],
  ['info', 'help'],
  ['Taken, thanks', 'taken'],
  ['skip', 'skip'],
])('"%s" means %s', (text, expectedKeyword) => {
  expect(parseSmsKeyword(text)).toBe(expectedKeyword);
});

test.each([
  'Did it stop?',
  'Stop moving, I am coming',
  'Are you ok?',
  'not taken',
  'yesterday',
  '',
])('"%s" is no keyword', (text) => {
  expect(parseSmsKeyword(text)).toBeNull();
});

test('typographic punctuation does not force UCS-2', () => {
  expect(isGsm7(normalizeSmsText('Sam O’Neil – “José”…'))).toBe(true);
});

test('a name outside GSM-7 is kept and needs UCS-2', () => {
  expect(normalizeSmsText('Zoë')).toBe('Zoë');
  expect(isGsm7('Zoë')).toBe(false);
});

import { parseTypedNumber } from '@evenkeel/domain/fields';
import { html } from '@evenkeel/domain/html';
import { personNameSchema } from '@evenkeel/domain/personNames';
import { usPhoneNumberSchema } from '@evenkeel/domain/phoneNumbers';
import { seizureSchema } from '@evenkeel/domain/seizures';
import { buildSeizure } from '../support/builders';

function getErrorMessage(schema, value) {
  return schema.safeParse(value).error?.issues[0].message;
}

test.each(['(202) 555-0101', '202.555.0101', ' 1-202-555-0101 ', '+1 202 555 0101'])(
  'reads "%s" as E.164',
  (text) => {
    expect(usPhoneNumberSchema.parse(text)).toBe('+12025550101');
  },
);

test('accepts a number in Puerto Rico', () => {
  expect(usPhoneNumberSchema.parse('787 555 0101')).toBe('+17875550101');
});

test.each(['416 555 0101', '809 555 0101', '+44 20 7946 0958'])(
  'refuses the foreign number %s',
  (text) => {
    expect(getErrorMessage(usPhoneNumberSchema, text)).toMatch('only text numbers in the US');
  },
);

test.each(['', '555-0101', 'call me'])('asks for 10 digits in place of "%s"', (text) => {
  expect(getErrorMessage(usPhoneNumberSchema, text)).toMatch('10-digit');
});

test.each([
  ['1,000', 1000],
  [' 1.5 ', 1.5],
  ['.5', 0.5],
  ['007', 7],
  ['1,5', null],
  ['0,500', null],
  ['-1', null],
  ['1e3', null],
  ['', null],
])('parses the typed number "%s" as %s', (text, expectedValue) => {
  expect(parseTypedNumber(text)).toBe(expectedValue);
});

test.each(['Zoë', "Dr. O'Neil-Smith", 'J.R. Smith'])('accepts the name %s', (name) => {
  expect(personNameSchema.parse(name)).toBe(name);
});

test.each(['Sam prize.example', 'https://example', 'sam@example', 'prize．example'])(
  'refuses the link in the name "%s"',
  (name) => {
    expect(getErrorMessage(personNameSchema, name)).toMatch('web or email address');
  },
);

test.each([
  [{ severity: 0 }, 'Choose a severity from 1 to 5.'],
  [{ severity: 6 }, 'Choose a severity from 1 to 5.'],
  [{ durationSec: -1 }, 'Enter a duration of up to 60 minutes.'],
  [{ durationSec: 3601 }, 'Enter a duration of up to 60 minutes.'],
  [{ durationSec: 3600 }, undefined],
])('a seizure with %j gets the message %s', (fields, expectedMessage) => {
  expect(getErrorMessage(seizureSchema, buildSeizure(fields))).toBe(expectedMessage);
});

test('a template escapes text once, however deeply it is nested', () => {
  const { markup } = html`<p>${[html`<b>${'<i> & "'}</b>`]}</p>`;

  expect(markup).toBe('<p><b>&#60;i&#62; &#38; &#34;</b></p>');
});

import { hasWorkingReminder } from '@evenkeel/domain/reminderChannels';
import { buildMedication } from '../support/builders';

const PROFILE = {
  reminderChannel: 'sms',
  notificationsDenied: false,
  phoneVerified: true,
  smsOptedOut: false,
};

test.each([
  [{}, true],
  [{ phoneVerified: false }, false],
  [{ smsOptedOut: true }, false],
  [{ reminderChannel: 'both', smsOptedOut: true }, true],
  [{ reminderChannel: 'push', notificationsDenied: true }, true],
  [{ reminderChannel: 'push', notificationsDenied: true, smsOptedOut: true }, false],
])('with %j, hasWorkingReminder is %s', (overrides, expected) => {
  const medication = buildMedication({ smsReminder: true });

  expect(hasWorkingReminder({ ...PROFILE, ...overrides }, medication)).toBe(expected);
});

test('a medication with texts off has no reminder on the SMS channel', () => {
  expect(hasWorkingReminder(PROFILE, buildMedication({ smsReminder: false }))).toBe(false);
});

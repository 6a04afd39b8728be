import { listDates } from '@evenkeel/domain/periods';
import {
  ALEX_PHONE,
  buildProfileInput,
  buildSchedule,
  OWNER_PHONE,
  parseLocalTime,
} from '../support/builders';
import { addMedication, buildDoseEvent } from '../support/medications';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { createTestUser } from '../support/testUser';
import { addConfirmedCaregiver, replyByText, verifyOwnerPhone } from '../support/texts';

const server = setUpServer(createTestServer);
const REMINDER = 'Evenkeel: time for your 8:00 AM dose. Reply TAKEN or SKIP.';
const ALERT = "Evenkeel: Sam Rivera's 8:00 AM dose has not been marked as taken.";
const CORRECTION = "Evenkeel: Sam Rivera's 8:00 AM dose has now been marked as taken.";
let user;

beforeEach(async () => {
  user = await createTestUser(server);
  await verifyOwnerPhone(server, user);
  await addConfirmedCaregiver(server, user, { receivesMissedDose: true });
});

/** A time without a date is on February 1. */
async function runJobsAt(...times) {
  for (const time of times) {
    await server.runJobsAt(parseLocalTime(time.includes(' ') ? time : `2027-02-01 ${time}`));
  }
}

function listOwnerTexts() {
  return server.smsSender.listBodies(OWNER_PHONE);
}

function listCaregiverTexts() {
  return server.smsSender.listBodies(ALEX_PHONE);
}

function pushDose(medication, overrides = {}) {
  return user.pushRows('doseEvents', [buildDoseEvent(medication, '2027-02-01 08:00', overrides)]);
}

describe('a reminder', () => {
  test.each([
    [['07:59'], []],
    [['08:00', '08:00', '08:01'], [REMINDER]],
    [['09:00'], []],
  ])('is sent once, and only while due: runs at %j', async (times, expectedTexts) => {
    await addMedication(user);

    await runJobsAt(...times);

    expect(listOwnerTexts()).toEqual(expectedTexts);
  });

  test('covers 4 medications at the same 3 times in 3 texts', async () => {
    for (const name of ['A', 'B', 'C', 'D']) {
      await addMedication(user, { name, times: ['08:00', '14:00', '20:00'] });
    }

    await runJobsAt('08:00', '14:00', '20:00');

    expect(listOwnerTexts()).toHaveLength(3);
  });

  test('names the medications when the user turns that on', async () => {
    await addMedication(user);
    await user.sendRequest('PUT', '/profile', buildProfileInput({ showMedicationNames: true }));

    await runJobsAt('08:00');

    expect(listOwnerTexts()[0]).toContain('(Levetiracetam)');
  });

  test.each([
    [{ reminderChannel: 'sms' }, true, 1],
    [{ reminderChannel: 'both' }, false, 0],
    [{ reminderChannel: 'push' }, true, 0],
    [{ reminderChannel: 'push', notificationsDenied: true }, false, 1],
    [{ reminderChannel: 'sms', notificationsDenied: true }, false, 0],
    [{ phone: '+12025550199' }, true, 0],
  ])(
    'with the profile %j and smsReminder=%s makes %i texts',
    async (profile, smsReminder, expectedCount) => {
      await addMedication(user, { smsReminder });
      await user.sendRequest('PUT', '/profile', buildProfileInput(profile));

      await runJobsAt('08:00');

      expect(server.smsSender.messages).toHaveLength(expectedCount);
    },
  );

  test('is not sent for a dose that was taken early', async () => {
    await pushDose(await addMedication(user), { actedAt: parseLocalTime('2027-02-01 07:55') });

    await runJobsAt('08:00');

    expect(listOwnerTexts()).toEqual([]);
  });

  test('is not repeated when a dose is taken and undone', async () => {
    const medication = await addMedication(user);
    await runJobsAt('08:00');

    await pushDose(medication);
    await pushDose(medication, {
      status: 'due',
      actedAt: null,
      updatedAt: parseLocalTime('2027-02-01 08:06'),
    });
    await runJobsAt('08:07');

    expect(listOwnerTexts()).toEqual([REMINDER]);
  });

  test('moves with its time', async () => {
    const medication = await addMedication(user, { times: ['16:00'] });

    await user.pushRows('medicationSchedules', [
      buildSchedule(medication, {
        times: ['17:50'],
        effectiveAt: parseLocalTime('2027-02-01 15:00'),
      }),
    ]);
    await runJobsAt('16:00', '17:50');

    expect(listOwnerTexts()).toEqual([expect.stringContaining('5:50 PM')]);
  });

  test.each([
    ['02:30', ['2027-03-14T06:30:00.000Z', '2027-03-14T07:30:00.000Z', '2027-03-14T08:30:00.000Z']],
    ['01:30', ['2027-11-07T05:30:00.000Z', '2027-11-07T06:30:00.000Z']],
  ])('for %s is sent once on the day that the clocks change', async (time, runTimes) => {
    await addMedication(user, { times: [time] });

    for (const runTime of runTimes) await server.runJobsAt(runTime);

    expect(listOwnerTexts()).toHaveLength(1);
  });

  test('keeps coming for 30 days in which the app is not opened', async () => {
    await addMedication(user, { times: ['08:00', '20:00'] });

    for (const date of listDates({ startDate: '2027-02-01', endDate: '2027-03-02' })) {
      await runJobsAt(`${date} 08:00`, `${date} 20:00`);
    }

    expect(listOwnerTexts()).toHaveLength(60);
  });
});

test('after two days of downtime only the current reminder is sent', async () => {
  await addMedication(user, { times: ['08:00', '20:00'] });

  await runJobsAt('2027-02-03 08:20');

  expect(server.smsSender.messages).toMatchObject([{ body: REMINDER }]);
});

describe('a missed-dose alert', () => {
  test.each([
    [['08:59'], []],
    [['09:00', '09:01'], [ALERT]],
  ])('is sent once when one of two doses is missed: runs at %j', async (times, expectedTexts) => {
    await pushDose(await addMedication(user, { name: 'A' }));
    await addMedication(user, { name: 'B' });

    await runJobsAt(...times);

    expect(listCaregiverTexts()).toEqual(expectedTexts);
  });

  test('goes only to caregivers who receive such alerts', async () => {
    const { phone } = await addConfirmedCaregiver(server, user, { phone: '+12025550199' });
    await addMedication(user);

    await runJobsAt('09:00');

    expect(server.smsSender.listBodies(phone)).toEqual([]);
  });

  test.each([
    ['taken', '2027-02-01 10:00', [ALERT, CORRECTION]],
    ['skipped', '2027-02-01 10:00', [ALERT]],
    ['taken', '2027-02-13 07:00', [ALERT]],
  ])(
    'for a dose that syncs as %s at %s is corrected only if that is news',
    async (status, syncTime, expectedTexts) => {
      const medication = await addMedication(user);
      await runJobsAt('09:00');

      await pushDose(medication, { status });
      await runJobsAt(syncTime, syncTime);

      expect(listCaregiverTexts()).toEqual(expectedTexts);
    },
  );
});

describe('a reply to a reminder', () => {
  test.each([
    ['Taken!', 'taken'],
    ['skip', 'skipped'],
  ])('of "%s" marks its doses as %s', async (text, status) => {
    await addMedication(user, { name: 'A' });
    await addMedication(user, { name: 'B' });
    await runJobsAt('08:00');

    await replyByText(server, OWNER_PHONE, text);

    expect(await user.pullRows('doseEvents')).toMatchObject([
      { status, doseAmount: 500 },
      { status, doseAmount: 500 },
    ]);
  });

  test('does not reach an earlier reminder when it is repeated', async () => {
    await addMedication(user, { times: ['08:00', '12:00'] });
    await runJobsAt('08:00', '12:00');

    await replyByText(server, OWNER_PHONE, 'TAKEN');
    await replyByText(server, OWNER_PHONE, 'TAKEN');

    expect(await user.pullRows('doseEvents')).toMatchObject([
      { scheduledAt: parseLocalTime('2027-02-01 12:00') },
    ]);
  });

  test('that fits two accounts changes nothing and says so', async () => {
    const otherUser = await createTestUser(server);
    await verifyOwnerPhone(server, otherUser);
    await Promise.all([addMedication(user), addMedication(otherUser)]);
    await runJobsAt('08:00');

    await replyByText(server, OWNER_PHONE, 'TAKEN');
    await server.sendDueTexts();

    expect(await server.queryRows('select id from dose_events')).toEqual([]);
    expect(listOwnerTexts().at(-1)).toContain('more than one account');
  });
});

test.each([
  ['its dose is taken', (medication) => pushDose(medication)],
  [
    'the number changes',
    () => user.sendRequest('PUT', '/profile', buildProfileInput({ phone: '+12025550199' })),
  ],
])(
  'a reminder that a gateway outage has delayed is dropped when %s',
  async (_cause, applyChange) => {
    const medication = await addMedication(user);
    server.smsSender.isUnreachable = true;
    await runJobsAt('08:00');

    await applyChange(medication);
    server.smsSender.isUnreachable = false;
    await runJobsAt('08:50');

    expect(listOwnerTexts()).toEqual([]);
  },
);

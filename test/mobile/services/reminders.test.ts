import { loadChecklist } from '@evenkeel/mobile/services/doses/doseViews';
import { startServices } from '@evenkeel/mobile/services/startServices';
import { buildMemo, NEW_YORK, parseLocalTime } from '../../support/builders';
import { createInMemoryServer } from '../../support/inMemoryServer';
import { addMedication, buildDoseEvent } from '../../support/medications';
import { setUpServer } from '../../support/setUpServer';
import { setUpServices } from '../../support/setUpServices';
import { createTestPhone } from '../../support/testPhone';
import { createTestUser } from '../../support/testUser';
import { waitUntil } from '../../support/waitUntil';

const server = setUpServer(createInMemoryServer);
const signInPhone = setUpServices(server);
let user;
let phone;

beforeEach(async () => {
  user = await createTestUser(server);
  phone = createTestPhone(server);
});

async function openApp() {
  const services = await signInPhone(user, phone);
  await services.reminders.reconcileReminders();
  return services;
}

function listNotificationTimes(titlePattern = /^Time for/) {
  return [...phone.pushGateway.scheduled.values()]
    .filter(({ title }) => titlePattern.test(title))
    .map(({ at }) => at)
    .sort();
}

test('4 medications at the same 3 times make 21 notifications for 7 days', async () => {
  for (const name of ['A', 'B', 'C', 'D']) {
    await addMedication(user, { name, times: ['08:00', '14:00', '20:00'] });
  }

  await openApp();

  expect(listNotificationTimes()).toHaveLength(21);
});

test('the nearest dose gets a second nudge after 30 minutes', async () => {
  await addMedication(user);

  await openApp();

  expect(listNotificationTimes(/isn't marked yet/)[0]).toBe(parseLocalTime('2027-02-01 08:30'));
});

test('schedules no more than the earliest 60 notifications', async () => {
  await addMedication(user, {
    times: Array.from({ length: 12 }, (_, index) => `${10 + index}:00`),
  });

  await openApp();

  expect(listNotificationTimes(/./)).toHaveLength(60);
  expect(listNotificationTimes()[0]).toBe(parseLocalTime('2027-02-01 10:00'));
});

test('a notification names no medication by default', async () => {
  await addMedication(user);

  await openApp();

  expect([...phone.pushGateway.scheduled.values()][0].body).toBe('1 medication to take');
});

test("notifications follow the profile's zone, not the phone's", async () => {
  server.clock.setNow(parseLocalTime('2027-07-10 12:00'));
  user = await createTestUser(server, { profile: { timeZone: 'America/Phoenix' } });
  phone.timeZone = 'America/Chicago';
  await addMedication(user, { times: ['21:00'] });

  await openApp();

  expect(listNotificationTimes()[0]).toBe('2027-07-11T04:00:00.000Z');
});

test('a dose that is taken early elsewhere loses its notification after the sync', async () => {
  const medication = await addMedication(user);
  const services = await openApp();
  startServices(services);

  await user.pushRows('doseEvents', [buildDoseEvent(medication, '2027-02-01 08:00')]);
  await services.sync.requestSync();

  await waitUntil(() => listNotificationTimes().length === 6);
  expect(listNotificationTimes()[0]).toBe(parseLocalTime('2027-02-02 08:00'));
});

test('notifications that the phone has lost are each restored once', async () => {
  await addMedication(user);
  const services = await openApp();
  const expectedTimes = listNotificationTimes(/./);
  phone.pushGateway.scheduled.clear();

  await services.reminders.rescheduleReminders();
  await services.reminders.rescheduleReminders();

  expect(listNotificationTimes(/./)).toEqual(expectedTimes);
});

test('a notification that is confirmed hours later marks its own dose', async () => {
  await addMedication(user, { times: ['08:30', '12:30'] });
  const services = await openApp();
  const [{ target }] = phone.pushGateway.scheduled.values();
  server.clock.setNow(parseLocalTime('2027-02-01 11:19'));

  await services.reminders.handleResponse({ action: 'taken', target });

  const doses = await services.database.read((db) =>
    loadChecklist(db, server.clock.getNow(), NEW_YORK),
  );
  expect(doses).toMatchObject([{ status: 'taken' }, { status: 'due' }]);
});

test('a denied permission reaches the server, which then texts', async () => {
  phone.pushGateway.promptAnswer = 'denied';
  await addMedication(user);

  await (await openApp()).sync.requestSync();

  expect(await user.getProfile()).toMatchObject({ notificationsDenied: true });
});

test('permission is not asked for before there is anything to remind of', async () => {
  await openApp();

  expect(phone.pushGateway.permission).toBe('undetermined');
});

test("a memo's follow-up gets a notification", async () => {
  const remindAt = parseLocalTime('2027-03-15 09:00');
  await user.pushRows('memos', [buildMemo({ remindAt })]);

  await openApp();

  expect(listNotificationTimes(/memo/)).toEqual([remindAt]);
});

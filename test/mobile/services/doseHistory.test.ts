import { listDates } from '@evenkeel/domain/periods';
import { US_TIME_ZONES } from '@evenkeel/domain/regions';
import { addDays, MINUTE_MS, toLocalDate } from '@evenkeel/domain/time';
import { markDose, saveAsNeededDose } from '@evenkeel/mobile/data/repositories/doses';
import {
  listMedications,
  setMedicationActive,
} from '@evenkeel/mobile/data/repositories/medications';
import { updateProfile } from '@evenkeel/mobile/services/account/profile';
import { loadAdherence, loadDayDoses } from '@evenkeel/mobile/services/doses/doseViews';
import {
  saveMedicationForm,
  toMedicationFormValues,
} from '@evenkeel/mobile/services/forms/medicationForm';
import fc from 'fast-check';
import { NEW_YORK, parseLocalTime } from '../../support/builders';
import { addMedication, buildDoseEvent } from '../../support/medications';
import { setUpServer } from '../../support/setUpServer';
import { setUpServices } from '../../support/setUpServices';
import { createTestServer } from '../../support/testServer';
import { createTestUser } from '../../support/testUser';

const server = setUpServer(createTestServer);
const signInPhone = setUpServices(server);
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

function setLocalTime(dateTime) {
  server.clock.setNow(parseLocalTime(dateTime));
}

async function syncPhones(...devices) {
  for (const device of [...devices, ...devices]) await device.sync.requestSync();
}

async function readDoses(device, query) {
  await device.reminders.reconcileReminders();
  return device.database.read(query);
}

function listDayDoses(device, date = '2027-02-01') {
  return readDoses(device, (db) => loadDayDoses(db, date, server.clock.getNow(), NEW_YORK));
}

async function countRecentDoses(device) {
  return (
    await readDoses(device, (db) => loadAdherence(db, null, server.clock.getNow(), NEW_YORK))
  ).at(-1).counts;
}

/** Runs `mutation` on the device's first medication, without starting a sync. */
function changeMedication(device, mutation) {
  const { timeZone } = device.deviceStore.getState().profile;
  return device.database.write(async (transaction) =>
    mutation(transaction, (await listMedications(transaction.db))[0], timeZone),
  );
}

function editMedication(device, changes) {
  return changeMedication(device, (transaction, medication, timeZone) =>
    saveMedicationForm(
      transaction,
      medication,
      { ...toMedicationFormValues(medication, transaction.now, timeZone), ...changes },
      timeZone,
    ),
  );
}

function setActive(device, active) {
  return changeMedication(device, (transaction, medication, timeZone) =>
    setMedicationActive(transaction, medication, active, timeZone),
  );
}

function buildSlotValues(times) {
  return times.map((time, index) => ({ id: String(index + 1), time, quantity: '1' }));
}

async function listPhonePlan(device, startDate) {
  await device.reminders.reconcileReminders();
  return device.platform.sqlite.executeQuery(
    'select localDate, slotId, scheduledAt, doseAmount from plannedDoses where localDate >= ? order by 1, 2',
    [startDate],
  );
}

async function listServerPlan() {
  const rows = await server.queryRows(
    'select local_date::text, slot_id, scheduled_at, dose_amount from planned_doses where user_id = $1 order by 1, 2',
    [user.userId],
  );
  return rows.map((row) => [
    row.local_date,
    row.slot_id,
    row.scheduled_at.toISOString(),
    row.dose_amount,
  ]);
}

test('two phones and the server each plan the same 14 doses', async () => {
  await addMedication(user, { times: ['08:00', '20:00'] });
  const devices = [await signInPhone(user), await signInPhone(user)];

  const serverPlan = await listServerPlan();

  expect(serverPlan).toHaveLength(14);
  for (const device of devices) {
    expect(await listPhonePlan(device, '2027-01-01')).toEqual(serverPlan);
  }
});

test('a dose taken offline while another phone moves its time is one taken dose', async () => {
  await addMedication(user);
  const [firstDevice, secondDevice] = [await signInPhone(user), await signInPhone(user)];
  const [dose] = await listDayDoses(firstDevice);
  setLocalTime('2027-02-01 07:55');

  await firstDevice.database.write((transaction) => markDose(transaction, dose, 'taken'));
  await editMedication(secondDevice, { slots: buildSlotValues(['09:00']) });
  await syncPhones(firstDevice, secondDevice);

  for (const device of [firstDevice, secondDevice]) {
    expect(await listDayDoses(device)).toMatchObject([{ status: 'taken' }]);
  }
});

test('a stop that syncs days late leaves no missed dose on any phone', async () => {
  await addMedication(user);
  const [firstDevice, secondDevice] = [await signInPhone(user), await signInPhone(user)];
  setLocalTime('2027-02-01 07:30');
  await setActive(firstDevice, false);
  setLocalTime('2027-02-04 12:00');
  await countRecentDoses(secondDevice);
  await syncPhones(firstDevice, secondDevice);

  setLocalTime('2027-02-05 12:00');
  await setActive(firstDevice, true);
  await syncPhones(firstDevice, secondDevice);

  for (const device of [firstDevice, secondDevice]) {
    expect(await countRecentDoses(device)).toMatchObject({ missed: 0 });
  }
});

test('extending an end date that has passed adds no missed doses for the gap', async () => {
  await addMedication(user, { endDate: '2027-02-02' });
  const device = await signInPhone(user);
  setLocalTime('2027-02-10 07:00');

  await editMedication(device, { endDate: null });

  expect(await countRecentDoses(device)).toMatchObject({ missed: 2 });
  expect(await listDayDoses(device, '2027-02-10')).toMatchObject([{ status: 'due' }]);
});

test('resuming after an end date that was entered afterward adds no missed doses', async () => {
  await addMedication(user);
  const device = await signInPhone(user);
  setLocalTime('2027-02-03 12:00');
  await editMedication(device, { endDate: '2027-02-01' });
  setLocalTime('2027-02-20 12:00');

  await setActive(device, true);

  expect(await countRecentDoses(device)).toMatchObject({ missed: 1 });
});

test('doses are missed by the clock, with no server involved', async () => {
  await addMedication(user, { times: ['08:00', '20:00'] });
  const device = await signInPhone(user);

  setLocalTime('2027-02-03 08:20');

  expect(await countRecentDoses(device)).toEqual({ taken: 0, skipped: 0, missed: 4 });
});

test('correcting the one missed dose of 30 gives full adherence', async () => {
  const medication = await addMedication(user);
  const takenDates = listDates({ startDate: '2027-02-01', endDate: '2027-03-02' }).filter(
    (date) => date !== '2027-02-18',
  );
  await user.pushRows(
    'doseEvents',
    takenDates.map((date) => buildDoseEvent(medication, `${date} 08:00`)),
  );
  setLocalTime('2027-03-02 12:00');
  const device = await signInPhone(user);
  const [missedDose] = await listDayDoses(device, '2027-02-18');

  await device.database.write((transaction) => markDose(transaction, missedDose, 'taken'));

  expect(await countRecentDoses(device)).toEqual({ taken: 30, skipped: 0, missed: 0 });
});

test('a rescue dose has no part in adherence', async () => {
  const medication = await addMedication(user);
  const rescueMedication = await addMedication(user, {
    name: 'Nayzilam',
    asNeeded: true,
    times: [],
  });
  await user.pushRows(
    'doseEvents',
    listDates({ startDate: '2027-02-01', endDate: '2027-02-14' }).map((date) =>
      buildDoseEvent(medication, `${date} 08:00`),
    ),
  );
  setLocalTime('2027-02-14 12:00');
  const device = await signInPhone(user);

  await device.database.write((transaction) =>
    saveAsNeededDose(
      transaction,
      {
        id: transaction.generateId(),
        medicationId: rescueMedication.id,
        doseAmount: 5,
        seizureId: null,
      },
      transaction.now,
    ),
  );

  expect(await countRecentDoses(device)).toEqual({ taken: 14, skipped: 0, missed: 0 });
  expect(await listDayDoses(device, '2027-02-14')).toHaveLength(2);
});

test('phone and server plan the same doses across US zones and both clock changes', async () => {
  const timeZoneArbitrary = fc.constantFrom(...US_TIME_ZONES.map(({ timeZone }) => timeZone));
  const timesArbitrary = fc.shuffledSubarray(
    ['00:00', '01:30', '02:30', '08:00', '20:00', '23:30'],
    { minLength: 1, maxLength: 3 },
  );
  const changeArbitrary = fc.oneof(
    timeZoneArbitrary.map((timeZone) => (device) => updateProfile(device, { timeZone })),
    timesArbitrary.map(
      (times) => (device) => editMedication(device, { slots: buildSlotValues(times) }),
    ),
    fc.boolean().map((active) => (device) => setActive(device, active)),
  );
  const stepsArbitrary = fc.array(fc.tuple(fc.integer({ min: 1, max: 1500 }), changeArbitrary), {
    minLength: 3,
    maxLength: 6,
  });

  const property = fc.asyncProperty(
    fc.constantFrom('2027-03-12 00:00', '2027-11-05 00:00'),
    timeZoneArbitrary,
    timesArbitrary,
    stepsArbitrary,
    async (startTime, timeZone, times, steps) => {
      setLocalTime(startTime);
      user = await createTestUser(server, { profile: { timeZone } });
      await addMedication(user, { times });
      const device = await signInPhone(user);

      for (const [elapsedMinutes, applyChange] of steps) {
        server.clock.advanceBy(elapsedMinutes * MINUTE_MS);
        await applyChange(device);
        await device.sync.requestSync();

        const today = toLocalDate(
          server.clock.getNow(),
          device.deviceStore.getState().profile.timeZone,
        );
        expect(await listPhonePlan(device, addDays(today, -1))).toEqual(await listServerPlan());
      }
    },
  );

  await fc.assert(property, { seed: 20270314, numRuns: 40 });
}, 180_000);

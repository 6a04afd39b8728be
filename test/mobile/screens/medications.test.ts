import { MINUTE_MS } from '@evenkeel/domain/time';
import { screen } from '@testing-library/react-native';
import { buildEffectEntry, parseLocalTime } from '../../support/builders';
import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pickDateTime,
  pressButton,
  pressDialogButton,
  pressLabel,
  pressText,
} from '../../support/interactions';
import { addMedication } from '../../support/medications';
import { renderSignedInApp, restartApp, setUpInMemoryServer } from '../../support/renderApp';
import { createTestPhone } from '../../support/testPhone';
import { createTestUser } from '../../support/testUser';

const server = setUpInMemoryServer();

async function openHomeWithMedication(dateTime = '2027-02-01 08:05', fields = {}) {
  const user = await createTestUser(server);
  const medication = await addMedication(user, fields);
  server.clock.setNow(parseLocalTime(dateTime));
  return renderSignedInApp(server, {
    user,
    rows: { effectEntries: [buildEffectEntry({ medicationId: medication.id })] },
  });
}

async function startNewMedication(name, strength) {
  await renderSignedInApp(server);
  await pressText('Add a medication');
  await enterText('Name', name);
  await enterText('Strength', strength);
}

async function openMedicationPage(name = 'Levetiracetam') {
  await openTab('Medications');
  await pressText(name);
}

describe('the form', () => {
  test('saves a twice-daily medication from a search result and a listed strength', async () => {
    await startNewMedication('kepra', '');

    await pressText('Keppra');
    await pressLabel('750 mg');
    await pressButton('Save medication');

    await expectText('0 of 2 taken');
    expect(screen.getAllByText('Keppra 750 mg')).toHaveLength(2);
  });

  test('saves a quantity for each time', async () => {
    await startNewMedication('My medicine', '1,000');

    await enterText('Quantity at 8:00 PM', '1.5');
    await pressButton('Save medication');
    await openTab('Medications');

    await expectText('1,000 mg at 8:00 AM · 1,500 mg at 8:00 PM');
  });

  test('saves a titration as one medication with a planned change', async () => {
    await startNewMedication('Lamotrigine', '25');

    await pressText('More options');
    await pressButton('Plan a dose change');
    await enterText('Change 1 strength', '50');
    await pressButton('Save medication');
    await openMedicationPage('Lamotrigine');

    await expectText('100 mg a day');
    await expectText('Feb 8');
  });

  test('refuses a planned change that is not in the future', async () => {
    await startNewMedication('Lamotrigine', '25');
    await pressText('More options');
    await pressButton('Plan a dose change');

    await pickDateTime('Change 1 starts', '2027-02-01');
    await pressButton('Save medication');

    await expectText(/Choose a date after today/);
  });

  test('refuses two equal times', async () => {
    await startNewMedication('Lamotrigine', '25');

    await pickDateTime('Time 2', '08:00');
    await pressButton('Save medication');

    await expectText('Two of these times are the same.');
  });
});

describe('the checklist', () => {
  test('takes a due dose in one tap', async () => {
    await openHomeWithMedication();

    await pressLabel('Take Levetiracetam 500 mg');

    await expectText('8:00 AM · Taken at 8:05 AM');
  });

  test('makes an undone dose due again', async () => {
    await openHomeWithMedication();
    await pressLabel('Skip Levetiracetam 500 mg');
    await expectText('8:00 AM · Skipped');
    server.clock.advanceBy(MINUTE_MS);

    await pressLabel('Undo Levetiracetam 500 mg');

    await expectText('8:00 AM · Due now');
  });

  test("offers last night's dose after midnight, apart from tonight's", async () => {
    await openHomeWithMedication('2027-02-02 00:10', { times: ['23:30'] });

    await pressLabel('Take Levetiracetam 500 mg');

    await expectText('Last night · 11:30 PM · Taken at 12:10 AM');
    await expectText('11:30 PM');
  });

  test('takes a missed dose with the time that the user enters', async () => {
    await openHomeWithMedication('2027-02-01 12:00');

    await pressText('8:00 AM · Missed');
    await pickDateTime('Time', '08:20');
    await pressButton('Save dose');

    await expectText('8:00 AM · Taken at 8:20 AM');
  });

  test('shows a failed write and leaves the dose due', async () => {
    const { phone } = await openHomeWithMedication();
    phone.sqlite.failingPattern = /^insert into "doseEvents"/;

    await pressLabel('Take Levetiracetam 500 mg');

    await expectText("That dose couldn't be marked. Please try again.");
    await expectText('8:00 AM · Due now');
  });
});

test('Delete offers Stop, which keeps the medication', async () => {
  await openHomeWithMedication();
  await openMedicationPage();

  await pressText('Delete medication');
  await pressDialogButton('Stop instead');

  await expectText('Resume medication');
});

test('deleting a medication keeps its side effects', async () => {
  await openHomeWithMedication();
  await openMedicationPage();

  await pressText('Delete medication');
  await pressDialogButton('Delete');
  await openTab('Diary');

  await expectText('Side effect · Mild');
});

test('a rescue dose can be logged from a seizure', async () => {
  await openHomeWithMedication(undefined, { name: 'Nayzilam', asNeeded: true, times: [] });
  await pressLabel('Add seizure');
  await pressLabel('4 · Severe');
  await pressText('Notes and more');

  await pressLabel('Nayzilam');
  await pressButton('Save seizure');

  await expectText('8:05 AM · Rescue dose');
});

test('a rescue dose can be logged alone', async () => {
  await openHomeWithMedication(undefined, { name: 'Nayzilam', asNeeded: true, times: [] });
  await openTab('Medications');

  await pressLabel('Log a dose of Nayzilam');
  await enterText('Amount', '10');
  await pressButton('Save dose');
  await openTab('Diary');

  await expectText('Nayzilam 10 mg');
});

test('Home warns of a medication that no reminder can reach', async () => {
  const user = await createTestUser(server, { profile: { reminderChannel: 'sms' } });
  await addMedication(user);

  await renderSignedInApp(server, { user });

  await expectText('No reminder can reach you for Levetiracetam.');
});

test("offers to switch to the phone's time zone only once", async () => {
  const phone = createTestPhone(server, { timeZone: 'America/Chicago' });
  await renderSignedInApp(server, { phone });

  await pressDialogButton('Keep Eastern Time');
  await restartApp(phone);

  await expectText('No seizures logged yet');
  await expectNoText('Switch to Central Time?');
});

test('the start date cannot move past doses that are already history', async () => {
  await openHomeWithMedication('2027-02-06 12:00');
  await openMedicationPage();
  await pressButton('Edit medication');

  await pickDateTime('Start date', '2027-02-10');
  await pressButton('Save medication');

  await expectText(/You have already started this/);
});

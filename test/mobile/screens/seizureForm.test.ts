import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSeizure, getSeizureTypeId, parseLocalTime } from '../../support/builders';
import {
  enterText,
  expectNoText,
  expectText,
  goBack,
  openTab,
  pressButton,
  pressDialogButton,
  pressLabel,
  pressText,
  selectOption,
} from '../../support/interactions';
import { renderSignedInApp, setUpInMemoryServer } from '../../support/renderApp';

const server = setUpInMemoryServer();

async function openNewSeizure(options = {}) {
  const app = await renderSignedInApp(server, options);
  await pressLabel('Add seizure');
  await pressLabel('3 · Moderate');
  return app;
}

async function saveAndOpenDiary() {
  await pressButton('Save seizure');
  await openTab('Diary');
}

async function openSavedSeizure(overrides = {}) {
  await renderSignedInApp(server, { rows: { seizures: [buildSeizure(overrides)] } });
  await openTab('Diary');
  await pressText('Focal');
}

test('three taps log a seizure of the last type', async () => {
  await openNewSeizure({
    rows: { seizures: [buildSeizure({ typeId: getSeizureTypeId('Absence') })] },
  });

  await saveAndOpenDiary();

  await waitFor(() => expect(screen.getAllByText('Absence')).toHaveLength(2));
});

test('a double press on Save logs one seizure', async () => {
  await openNewSeizure();

  fireEvent.press(screen.getByText('Save seizure'));
  fireEvent.press(screen.getByText('Save seizure'));
  await openTab('Diary');

  expect(await screen.findAllByText('Not sure')).toHaveLength(1);
});

test('saves a type that the user names', async () => {
  await openNewSeizure();

  await selectOption('Type', 'Add your own type');
  await enterText('Name of your type', ' Night jerks ');
  await saveAndOpenDiary();

  await expectText('Night jerks');
});

test('saves a trigger that is still being typed', async () => {
  await openNewSeizure();

  await pressLabel('Stress');
  await pressLabel('Add a trigger');
  await enterText('New trigger', 'Heat');
  await saveAndOpenDiary();

  await expectText('Moderate · Stress, Heat');
});

test('saves a cluster with its count', async () => {
  await openNewSeizure();

  await pressText('Notes and more');
  await enterText('How many seizures', '1,000');
  await saveAndOpenDiary();

  await expectText('Not sure × 1000');
});

test('saves a symptom as an entry linked to the seizure', async () => {
  await openNewSeizure();

  await pressText('Notes and more');
  await pressLabel('Headache');
  await saveAndOpenDiary();

  await expectText('Symptom · Moderate · With seizure');
});

test('refuses a duration over an hour', async () => {
  await openNewSeizure();

  await enterText('Minutes', '60');
  await enterText('Seconds', '1');
  await pressButton('Save seizure');

  await expectText('Enter a duration of up to 60 minutes.');
});

test('a failed save says so and keeps the form', async () => {
  const { phone } = await openNewSeizure();
  await enterText('Seconds', '45');
  phone.sqlite.failingPattern = /^insert into "seizures"/;

  await pressButton('Save seizure');

  await expectText(/That couldn't be saved/);
  expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('45');
});

test('leaving a changed form asks first', async () => {
  await openNewSeizure();

  goBack();
  await pressDialogButton('Keep editing');

  expect(await screen.findByLabelText('3 · Moderate')).toBeChecked();
});

test('a seizure from more than 5 years ago can still be edited', async () => {
  await openSavedSeizure({ startedAt: parseLocalTime('2020-01-01 08:00') });

  await pressLabel('5 · Very severe');
  await pressButton('Save seizure');

  await expectText('45 sec · Very severe');
});

test('deleting asks first and removes the seizure', async () => {
  await openSavedSeizure();

  await pressButton('Delete seizure');
  await pressDialogButton('Delete');

  await expectText('Your diary is empty');
  await expectNoText('Focal');
});

test('a memo that is recorded from the form is linked', async () => {
  await openNewSeizure();
  await pressText('Notes and more');

  await pressButton('Record a memo');
  await pressButton('Done');
  await pressButton('Save memo');

  expect(await screen.findByLabelText('Linked memo: Memo, Feb 1 at 7:00 AM')).toBeOnTheScreen();
});

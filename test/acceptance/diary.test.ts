import { SegmentedControl } from '@evenkeel/mobile/components/common/SegmentedControl';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildEffectEntry, buildSeizure } from '../support/builders';
import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pickDateTime,
  pressButton,
  pressLabel,
  selectOption,
} from '../support/interactions';
import { killApp, renderSignedInApp, restartApp, setUpRealServer } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const server = setUpRealServer();

async function fillInSeizure() {
  await pressLabel('Add seizure');
  await selectOption('Type', 'Focal (partial)');
  await pressLabel('3 · Moderate');
  await enterText('Seconds', '45');
}

test('a seizure dated 3 days ago gives 3 seizure-free days and a Diary entry', async () => {
  await renderSignedInApp(server);
  await fillInSeizure();

  await pickDateTime('Date', '2027-01-29');
  await pressButton('Save seizure');

  expect(await screen.findByLabelText(/^3 seizure-free days/)).toBeOnTheScreen();
  await openTab('Diary');
  await expectText('Focal');
  await expectText('45 sec · Moderate');
});

test('a start time in the future blocks Save with a message', async () => {
  const { phone } = await renderSignedInApp(server);
  await fillInSeizure();

  await pickDateTime('Time', '07:01');
  await pressButton('Save seizure');

  await expectText("That time hasn't happened yet. Choose an earlier one.");
  expect(await phone.sqlite.executeQuery('select id from seizures')).toHaveLength(0);
});

test('severity 6, which the control does not offer, blocks Save with a message', async () => {
  const { phone } = await renderSignedInApp(server);
  await fillInSeizure();

  fireEvent(screen.UNSAFE_getByType(SegmentedControl), 'change', 6);
  await pressButton('Save seizure');

  await expectText('Choose a severity from 1 to 5.');
  expect(await phone.sqlite.executeQuery('select id from seizures')).toHaveLength(0);
});

test('the Side effects filter lists only side effects, also after a restart', async () => {
  const { phone } = await renderSignedInApp(server, {
    rows: { seizures: [buildSeizure()], effectEntries: [buildEffectEntry()] },
  });
  await openTab('Diary');
  await expectText('Focal');

  await pressLabel('Side effects');
  await expectNoText('Focal');
  await restartApp(phone);
  await openTab('Diary');

  await expectText('Dizziness');
  await expectNoText('Focal');
  expect(screen.getByLabelText('Side effects')).toBeChecked();
});

test('a seizure logged offline appears on a second phone after reconnecting', async () => {
  const { phone, user } = await renderSignedInApp(server);
  phone.network.setValue(false);
  await fillInSeizure();
  await pressButton('Save seizure');
  await expectText('Offline. 1 entry will sync later.');

  phone.network.setValue(true);
  await waitUntil(async () => (await user.pullRows('seizures')).length > 0);
  await killApp();
  await renderSignedInApp(server, { user });
  await openTab('Diary');

  await expectText('45 sec · Moderate');
});

import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { buildEffectEntry, buildSeizure } from '../support/builders';
import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pressButton,
  pressDialogButton,
  pressLabel,
  pressText,
} from '../support/interactions';
import { addMedication } from '../support/medications';
import { renderSignedInApp, restartApp, setUpRealServer } from '../support/renderApp';
import { createTestUser } from '../support/testUser';
import { addConfirmedCaregiver, endUndoWindow, verifyOwnerPhone } from '../support/texts';
import { waitUntil } from '../support/waitUntil';

const server = setUpRealServer();
let phone;

beforeEach(async () => {
  const user = await createTestUser(server);
  await verifyOwnerPhone(server, user);
  await addConfirmedCaregiver(server, user);
  await addMedication(user);
  ({ phone } = await renderSignedInApp(server, {
    user,
    rows: { seizures: [buildSeizure()], effectEntries: [buildEffectEntry()] },
  }));
});

async function openSetting(title) {
  await openTab('More');
  await pressText('Settings');
  await pressText(title);
}

async function confirmAccountDeletion() {
  await openSetting('Delete account');
  await pressButton('Delete my account');
  await pressDialogButton('Delete everything');
}

async function openDiaryAfterRestart() {
  await restartApp(phone);
  await openTab('Diary');
}

test('one-tap Help works on the lock screen', async () => {
  await openSetting('One tap');
  await pressText('App lock');
  await screen.findByRole('switch', { checked: true });
  await restartApp(phone);
  await expectText('Evenkeel is locked');

  await pressLabel(/^Tap for help/);
  await expectText(/Evenkeel has it/);
  await endUndoWindow(server);

  await expectText('Alex got your text');
});

test('a new number is verified again, by a code sent to it', async () => {
  await openSetting('Profile and time zone');

  await enterText('Mobile number', '202 555 0199');
  await pressButton('Save profile');
  await pressButton('Agree and text me a code');
  await expectText(/We sent a code/);
  await server.sendDueTexts();

  expect(server.smsSender.listBodies('+12025550199')).toHaveLength(1);
});

test('renaming a side effect renames its past entries', async () => {
  await openSetting('Seizure types and symptoms');
  await pressText('Dizziness');

  await enterText('Name', 'Vertigo');
  await pressButton('Save name');
  await expectText('Name saved');
  await openDiaryAfterRestart();

  await expectText('Vertigo');
});

test('removing a name leaves it on past entries', async () => {
  await openSetting('Seizure types and symptoms');
  await pressText('Dizziness');

  await pressButton('Remove name');
  await pressDialogButton('Remove');
  await expectText('Nausea');
  await expectNoText('Dizziness');
  await openDiaryAfterRestart();

  await expectText('Dizziness');
});

test('the export includes an entry that had not synced yet', async () => {
  phone.network.value = false;
  await pressLabel('Add seizure');
  await pressLabel('5 · Very severe');
  await pressButton('Save seizure');
  await openSetting('Export all data');
  phone.network.value = true;

  await pressButton('Export and share');

  const files = unzipSync((await waitUntil(() => phone.sharing.sharedFiles[0])).bytes);
  expect(JSON.parse(Buffer.from(files['json/seizures.json']))).toHaveLength(2);
});

test('deleting the account clears the database, files, keys and notifications', async () => {
  phone.fileStore.appendBytes({ directory: 'exports', name: 'report.pdf' }, Uint8Array.of(1));
  await waitUntil(() => phone.pushGateway.scheduled.size > 0);

  await confirmAccountDeletion();

  await expectText('Your account has been deleted');
  expect(await phone.sqlite.executeQuery('select id from seizures')).toHaveLength(0);
  expect([
    phone.fileStore.files.size,
    phone.secureStore.secrets.size,
    phone.pushGateway.scheduled.size,
  ]).toEqual([0, 0, 0]);
});

test('a deletion that the server has not acknowledged clears nothing', async () => {
  phone.network.setValue(false);

  await confirmAccountDeletion();

  await expectText(/We couldn't reach Evenkeel/);
  expect(await phone.sqlite.executeQuery('select id from seizures')).toHaveLength(1);
});

import { screen } from '@testing-library/react-native';
import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pressButton,
  pressDialogButton,
  pressLabel,
  pressText,
} from '../../support/interactions';
import { renderSignedInApp, restartApp, setUpInMemoryServer } from '../../support/renderApp';

const server = setUpInMemoryServer();
const LOCK_TITLE = 'Evenkeel is locked';
let phone;
let user;

beforeEach(async () => {
  ({ phone, user } = await renderSignedInApp(server));
  await openTab('More');
  await pressText('Settings');
});

async function lockApp() {
  await pressText('App lock');
  await screen.findByRole('switch', { checked: true });
  phone.lifecycle.setValue('background');
  phone.lifecycle.setValue('active');
  await expectText(LOCK_TITLE);
}

test('leaving the app hides its screens, from a screen reader too', async () => {
  await lockApp();

  await expectNoText('Export all data');
});

test('unlocking returns to the screen that was open', async () => {
  await lockApp();

  await pressButton('Unlock');

  await expectText('Export all data');
});

test('a restart and a failed authentication leave it locked', async () => {
  await lockApp();
  phone.authenticator.isOwnerPresent = false;

  await restartApp(phone);
  await pressButton('Unlock');

  await expectText(LOCK_TITLE);
  await expectNoText(/Good morning/);
});

test('the background state that Android reports during the prompt does not lock it again', async () => {
  await lockApp();
  phone.authenticator.authenticateOwner = async () => {
    phone.lifecycle.setValue('background');
    return true;
  };

  await pressButton('Unlock');
  await expectNoText(LOCK_TITLE);
  phone.lifecycle.setValue('active');

  await expectText('Export all data');
});

test('the timer works while locked, and stopping it opens no form', async () => {
  await lockApp();

  await pressLabel('Seizure timer');
  await pressButton('Stop and log');

  await expectText(/You can log it later from Home/);
  await expectNoText('Save seizure');
});

test('a phone whose passcode was removed does not lock its owner out', async () => {
  await lockApp();
  phone.authenticator.isDeviceLockSet = false;

  await pressButton('Unlock');

  await expectNoText(LOCK_TITLE);
});

test('an emailed code unlocks when authentication keeps failing', async () => {
  await lockApp();
  phone.authenticator.isOwnerPresent = false;

  await pressButton('Unlock with an emailed code');
  await expectText(/We sent a code/);
  await enterText('6-digit code', server.mailer.findLatestCode(user.email));
  await pressButton('Unlock');

  await expectText('Export all data');
});

test('the app switcher shows a cover', async () => {
  phone.lifecycle.setValue('inactive');

  expect(await screen.findByTestId('app-switcher-cover')).toBeOnTheScreen();
});

test('a dialog that was open when the app locked cannot be confirmed', async () => {
  await pressText('Sign out');
  await lockApp();

  await pressDialogButton('Sign out');
  await pressButton('Unlock');

  await expectText('Export all data');
});

import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@evenkeel/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { ALEX_PHONE, JORDAN_PHONE } from '../support/builders';
import {
  expectText,
  openTab,
  pressButton,
  pressDialogButton,
  pressLabel,
  pressText,
} from '../support/interactions';
import { killApp, renderSignedInApp, restartApp, setUpRealServer } from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';
import { createTestUser, sendRequest } from '../support/testUser';
import {
  addConfirmedCaregiver,
  endUndoWindow,
  getLocationPath,
  replyByText,
} from '../support/texts';
import { waitUntil } from '../support/waitUntil';

const server = setUpRealServer();
const CONFIRMED_BY_SERVER = /Evenkeel has it/;
let phone;
let user;

beforeEach(() => {
  phone = createTestPhone(server);
  phone.location.permission = 'granted';
});

async function openHome({ helpMode = 'tap', caregivers = [{}] } = {}) {
  user = await createTestUser(server, { profile: { helpMode } });
  for (const caregiver of caregivers) await addConfirmedCaregiver(server, user, caregiver);
  await renderSignedInApp(server, { user, phone });
}

function tapHelp() {
  return pressLabel(/^Tap for help/);
}

async function sendHelpText() {
  await tapHelp();
  await expectText(CONFIRMED_BY_SERVER);
  await endUndoWindow(server);
}

function listTexts() {
  return server.smsSender.listBodies(ALEX_PHONE);
}

test('a fresh account has no seizures and a disabled Help button with a hint', async () => {
  await openHome({ caregivers: [] });

  await expectText('No seizures logged yet');
  expect(await screen.findByRole('button', { name: /^Help\. Add a caregiver/ })).toBeDisabled();
});

test('holding Help for 1 second texts a location link and shows "Delivered"', async () => {
  await openHome({ helpMode: 'hold' });

  fireEvent(await screen.findByLabelText(/^Hold for help/), 'pressIn');
  await expectText(CONFIRMED_BY_SERVER);
  await endUndoWindow(server);

  await expectText('Delivered');
  expect((await sendRequest(server, 'GET', getLocationPath(server))).body).toContain(
    '40.71280,-74.00600',
  );
});

describe('the hold', () => {
  test('sends nothing when it ends early', async () => {
    await openHome({ helpMode: 'hold' });
    const button = await screen.findByLabelText(/^Hold for help/);

    fireEvent(button, 'pressIn');
    fireEvent(button, 'pressOut');
    await delay(1.2 * SECOND_MS);

    await expectText('Not sent. Hold the button for 1 second.');
    expect(phone.requests).not.toContain('POST /help-requests');
  });

  test('is not needed with a screen reader', async () => {
    phone.accessibility.enabledSettings.add('screenReader');
    await openHome({ helpMode: 'hold' });

    await sendHelpText();

    expect(listTexts()).toHaveLength(1);
  });
});

describe('the text still goes', () => {
  test('when the app dies during the undo window', async () => {
    await openHome();
    await tapHelp();

    await killApp();
    await waitUntil(async () => (await user.pullRows('helpRequests')).length > 0);
    await endUndoWindow(server);

    expect(listTexts()).toHaveLength(1);
  });

  test('when the position never resolves', async () => {
    phone.location.position = null;
    await openHome();

    await sendHelpText();

    expect((await sendRequest(server, 'GET', getLocationPath(server))).body).toContain(
      'Waiting for a position',
    );
  });

  test("when the phone's database cannot be written", async () => {
    await openHome();
    phone.sqlite.failingPattern = /^insert/;

    await sendHelpText();

    await expectText('Alex got your text');
  });

  test('once, after a double tap', async () => {
    await openHome();
    const button = await screen.findByLabelText(/^Tap for help/);

    fireEvent.press(button);
    fireEvent.press(button);
    await expectText(CONFIRMED_BY_SERVER);
    await endUndoWindow(server);

    expect(listTexts()).toHaveLength(1);
  });
});

test('a request never asks for location permission', async () => {
  phone.location.permission = 'undetermined';
  await openHome();

  await sendHelpText();

  expect(phone.location.permission).toBe('undetermined');
  expect(listTexts()).toEqual([expect.stringContaining('location unavailable')]);
});

test('a failed delivery offers a text and a call for that caregiver', async () => {
  await openHome({ caregivers: [{}, { name: 'Jordan', phone: JORDAN_PHONE }] });
  server.smsSender.failingNumbers.add(JORDAN_PHONE);

  await sendHelpText();

  await expectText('Delivered');
  await expectText('Not delivered');
  expect(screen.getByLabelText(/^Text \w+ from this phone/)).toHaveAccessibleName(/Jordan/);
  expect(screen.getByLabelText('Call Jordan')).toBeOnTheScreen();
});

test('Undo at 3 seconds sends no text', async () => {
  await openHome();
  await tapHelp();
  await expectText(CONFIRMED_BY_SERVER);
  server.clock.advanceBy(3 * SECOND_MS);

  await pressButton('Undo');
  await expectText('Canceled before Evenkeel sent it');
  await endUndoWindow(server);

  expect(listTexts()).toHaveLength(0);
});

test('an Undo that does not reach the server says so', async () => {
  await openHome();
  await tapHelp();
  await expectText(CONFIRMED_BY_SERVER);
  phone.network.setValue(false);

  await pressButton('Undo');

  await expectText("Couldn't undo. Your caregivers may still get the text.");
});

test('"I\'m OK now" asks first, then texts an all-clear', async () => {
  await openHome();
  await sendHelpText();

  await pressButton("I'm OK now");
  await pressDialogButton("Yes, I'm OK");
  await expectText('Your help request has ended');
  await server.sendDueTexts();

  expect(listTexts()[1]).toContain('is OK now');
});

test('a caregiver who replies OK shows as having answered', async () => {
  await openHome();
  await sendHelpText();

  await replyByText(server, ALEX_PHONE, 'ok');

  await expectText('Delivered · Replied OK');
});

test('a past request opens from the Diary and can be deleted', async () => {
  await openHome();
  await sendHelpText();
  server.clock.advanceBy(180 * MINUTE_MS);
  await restartApp(phone);
  await openTab('Diary');

  await pressText('Delivered to Alex');
  await pressButton('Delete from diary');
  await pressDialogButton('Delete');

  await expectText('Your diary is empty');
});

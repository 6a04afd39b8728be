import { MINUTE_MS } from '@evenkeel/domain/time';
import { ALEX_PHONE, TEST_NOW } from '../support/builders';
import { expectText, pressButton, pressDialogButton, pressLabel } from '../support/interactions';
import { renderSignedInApp, restartApp, setUpRealServer } from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';
import { createTestUser } from '../support/testUser';
import { addConfirmedCaregiver, endUndoWindow } from '../support/texts';
import { waitUntil } from '../support/waitUntil';

const server = setUpRealServer();
let phone;
let user;

beforeEach(async () => {
  phone = createTestPhone(server);
  phone.location.permission = 'granted';
  user = await createTestUser(server, { profile: { helpMode: 'tap' } });
  await addConfirmedCaregiver(server, user);
  await renderSignedInApp(server, { user, phone });
});

async function tapHelpOffline() {
  phone.network.setValue(false);
  await pressLabel(/^Tap for help/);
  await waitUntil(() => phone.smsComposer.drafts.length > 0);
}

test('in airplane mode the composer opens with the caregivers and the coordinates', async () => {
  await tapHelpOffline();

  expect(phone.smsComposer.drafts).toEqual([
    { recipients: [ALEX_PHONE], body: expect.stringMatching(/I need help.*40\.71280,-74\.00600/s) },
  ]);
  await expectText('Not sent yet');
});

test('a server that does not answer gets retries for 3 seconds, then the composer opens', async () => {
  phone.interceptRequest = () => new Promise(() => undefined);

  await pressLabel(/^Tap for help/);
  await waitUntil(() => phone.smsComposer.drafts.length > 0);

  expect(
    phone.requests.filter((route) => route === 'POST /help-requests').length,
  ).toBeGreaterThanOrEqual(4);
});

test('the server texts when the app restarts online within 2 minutes', async () => {
  await tapHelpOffline();

  phone.network.value = true;
  await restartApp(phone);
  await waitUntil(async () => (await user.pullRows('helpRequests')).length > 0);
  await endUndoWindow(server);

  expect(server.smsSender.listBodies(ALEX_PHONE)).toEqual([expect.stringContaining('/location/')]);
});

test.each([
  ['Send now', 1],
  ["Don't send", 0],
])('after 2 minutes unsent, "%s" sends %i texts', async (answer, expectedCount) => {
  await tapHelpOffline();
  server.clock.advanceBy(2 * MINUTE_MS);

  phone.network.setValue(true);
  await expectText('Not sent. Send now?');
  await pressDialogButton(answer);
  await waitUntil(async () => (await user.pullRows('helpRequests')).length > 0);
  await endUndoWindow(server);

  expect(server.smsSender.listBodies(ALEX_PHONE)).toHaveLength(expectedCount);
});

test('after the session expires, Help on the sign-in screen opens the composer', async () => {
  await server.queryRows('delete from sessions');
  phone.lifecycle.setValue('active');
  await expectText('Please sign in again');

  await pressLabel(/^Tap for help/);

  expect(await waitUntil(() => phone.smsComposer.drafts[0])).toMatchObject({
    recipients: [ALEX_PHONE],
  });
});

test('ending a request offline offers an own text, and keeps its time for the Diary', async () => {
  await tapHelpOffline();
  server.clock.advanceBy(MINUTE_MS);

  await pressButton("I'm OK now");
  await pressDialogButton("Yes, I'm OK");
  await waitUntil(() => phone.smsComposer.drafts[1]?.body.includes("I'm OK now"));
  phone.network.setValue(true);

  expect(await waitUntil(async () => (await user.pullRows('helpRequests'))[0])).toMatchObject({
    sentAt: TEST_NOW,
    cancelled: true,
  });
});

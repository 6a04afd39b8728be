import { ALEX_PHONE, OWNER_PHONE } from '../support/builders';
import {
  enterText,
  expectNoText,
  expectText,
  pressButton,
  pressText,
} from '../support/interactions';
import { renderSignedInApp, setUpRealServer } from '../support/renderApp';
import { createTestUser } from '../support/testUser';
import { addConfirmedCaregiver, replyByText } from '../support/texts';

const server = setUpRealServer();

async function inviteAlex() {
  await pressText('Choose who gets a text when you need help.');
  await pressButton('Add caregiver');
  await enterText('Name', 'Alex');
  await enterText('Mobile number', '202.555.0102');
  await pressButton('Send invitation');
  await expectText('Waiting for their YES');
}

test('a reply of YES confirms the caregiver while the list is open', async () => {
  await renderSignedInApp(server);
  await inviteAlex();

  await replyByText(server, ALEX_PHONE, 'yes');

  await expectText('Confirmed · Help requests');
});

test('adding the first caregiver asks for location permission', async () => {
  const { phone } = await renderSignedInApp(server);

  await inviteAlex();

  expect(phone.location.permission).toBe('granted');
});

test('Home warns when a caregiver has opted out', async () => {
  const user = await createTestUser(server);
  await addConfirmedCaregiver(server, user);
  await replyByText(server, ALEX_PHONE, 'STOP');

  await renderSignedInApp(server, { user });

  await expectText("Alex opted out and won't get your help requests.");
});

test('a verification that was put off can be finished from Home', async () => {
  await renderSignedInApp(server);

  await pressText('Verify your number to get reminders by text.');
  await pressButton('Agree and text me a code');
  await expectText(/We sent a code/);
  await server.sendDueTexts();
  await enterText('6-digit code', server.smsSender.listBodies(OWNER_PHONE)[0].match(/\d{6}/)[0]);
  await pressButton('Verify number');

  await expectText('Good morning, Sam');
  await expectNoText(/Verify your number/);
});

import { screen } from '@testing-library/react-native';
import { buildSeizure } from '../../support/builders';
import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pressButton,
  pressDialogButton,
  pressLabel,
  pressText,
  selectOption,
} from '../../support/interactions';
import { renderApp, renderSignedInApp, setUpInMemoryServer } from '../../support/renderApp';
import { createTestPhone } from '../../support/testPhone';
import { createTestUser, sendRequest } from '../../support/testUser';

const server = setUpInMemoryServer();
const EMAIL = 'sam@example.com';

async function requestCode(email = EMAIL) {
  await enterText('Email', email);
  await pressButton('Email me a code');
}

async function signInAs(email = EMAIL) {
  await requestCode(email);
  await expectText(/We sent a code/);
  await enterText('6-digit code', server.mailer.findLatestCode(email));
  await pressButton('Sign in');
}

async function enterDetails({ state = 'New York', phone = '(202) 555-0101' } = {}) {
  renderApp(createTestPhone(server));
  await signInAs();
  await enterText('Your name', 'Sam Rivera');
  await enterText('Mobile number', phone);
  await selectOption('State', state);
  await pressButton('Continue');
}

async function logSeizureOffline(phone) {
  phone.network.setValue(false);
  await pressLabel('Add seizure');
  await pressLabel('3 · Moderate');
  await pressButton('Save seizure');
  await expectText('Offline. 1 entry will sync later.');
}

async function expireSessionWithUnsyncedSeizure() {
  const { phone, user } = await renderSignedInApp(server);
  await logSeizureOffline(phone);
  await sendRequest(server, 'POST', '/auth/sign-out', {
    token: phone.secureStore.secrets.get('sessionToken'),
  });
  phone.network.setValue(true);
  await expectText('Please sign in again');
  return user;
}

test('a new user reaches Home after the details and the disclaimer', async () => {
  await enterDetails();

  await pressButton('I understand and agree');
  await pressButton('Not now');

  await expectText('Good morning, Sam');
});

test('a returning user skips to Home', async () => {
  const user = await createTestUser(server, { email: EMAIL });
  await user.pushRows('seizures', [buildSeizure()]);
  renderApp(createTestPhone(server));

  await signInAs();

  await expectText('Last logged today');
});

test('a wrong code is explained', async () => {
  renderApp(createTestPhone(server));
  await requestCode();

  await enterText('6-digit code', '000000');
  await pressButton('Sign in');

  await expectText(/Wrong or expired code/);
});

test('a server that stays silent for 10 seconds gets a retry message', async () => {
  const timeoutController = new AbortController();
  const createTimeout = jest
    .spyOn(AbortSignal, 'timeout')
    .mockReturnValueOnce(timeoutController.signal);
  const interceptRequest = (_route, _forwardRequest, { signal }) =>
    new Promise((_resolve, reject) => {
      signal.addEventListener('abort', reject);
      timeoutController.abort();
    });
  renderApp(createTestPhone(server, { interceptRequest }));

  await requestCode();

  await expectText(/Check your connection and try again/);
  expect(createTimeout).toHaveBeenCalledWith(10_000);
});

test.each([{ state: 'Outside the US' }, { phone: '+44 20 7946 0958' }, { phone: '416-555-0101' }])(
  '%j is not an available region',
  async (details) => {
    await enterDetails(details);

    await expectText('Not available in your region');
  },
);

test('the region screen leads back to the entered details', async () => {
  await enterDetails({ state: 'Outside the US' });

  await pressButton('Change my details');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Sam Rivera');
});

test('an expired session keeps unsynced entries for the next sign-in', async () => {
  const user = await expireSessionWithUnsyncedSeizure();

  await signInAs(user.email);

  await expectText('Last logged today');
});

test('signing in as someone else warns of unsynced entries, then clears the phone', async () => {
  await expireSessionWithUnsyncedSeizure();
  const otherUser = await createTestUser(server);

  await signInAs(otherUser.email);
  await expectText(/1 entry has not synced yet/);
  await pressDialogButton('Switch accounts');

  await expectText('No seizures logged yet');
  expect(await otherUser.pullRows('seizures')).toHaveLength(0);
});

test('signing out warns of unsynced entries, then clears the phone', async () => {
  const { phone } = await renderSignedInApp(server);
  await logSeizureOffline(phone);
  await openTab('More');
  await pressText('Settings');

  await pressText('Sign out');
  await expectText(/1 entry has not synced yet/);
  await pressDialogButton('Sign out');

  await expectText('Welcome to Evenkeel');
  expect(await phone.sqlite.executeQuery('select id from seizures')).toHaveLength(0);
});

test('a token that survived a reinstall is not used', async () => {
  const user = await createTestUser(server);
  const phone = createTestPhone(server);
  await phone.secureStore.setSecret('sessionToken', user.token);

  renderApp(phone);

  await expectText('Welcome to Evenkeel');
  await expectNoText(/Good morning/);
});

test('a form that was open when the session expired keeps its text', async () => {
  const { phone, user } = await renderSignedInApp(server);
  await pressLabel('Add seizure');
  await enterText('Seconds', '45');
  await sendRequest(server, 'POST', '/auth/sign-out', {
    token: phone.secureStore.secrets.get('sessionToken'),
  });
  phone.lifecycle.setValue('active');

  await signInAs(user.email);

  expect(await screen.findByLabelText('Seconds')).toHaveDisplayValue('45');
});

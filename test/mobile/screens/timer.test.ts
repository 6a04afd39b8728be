import { HOUR_MS, SECOND_MS } from '@evenkeel/domain/time';
import { screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  goBack,
  openTab,
  pressButton,
  pressDialogButton,
  pressLabel,
  pressText,
} from '../../support/interactions';
import {
  killApp,
  renderApp,
  renderSignedInApp,
  restartApp,
  setUpInMemoryServer,
} from '../../support/renderApp';

const server = setUpInMemoryServer();

async function startTimer() {
  const { phone } = await renderSignedInApp(server);
  await pressLabel('Seizure timer');
  await expectText('0:00');
  return phone;
}

test('keeps counting while the app is killed, and fills in the form', async () => {
  const phone = await startTimer();

  await killApp();
  server.clock.advanceBy(310 * SECOND_MS);
  renderApp(phone);

  await expectText('5:10');
  await expectText(/Call 911 now/);
  await pressButton('Stop and log');
  await pressLabel('4 · Severe');
  await pressButton('Save seizure');
  await openTab('Diary');
  await expectText('5 min 10 sec · Severe');
});

test('prompts to call 911 from 5 minutes on', async () => {
  await startTimer();

  server.clock.advanceBy(299 * SECOND_MS);
  await expectText('4:59');
  await expectNoText(/Call 911 now/);

  server.clock.advanceBy(SECOND_MS);
  await expectText(/Call 911 now/);
});

test('asks for the duration after running past an hour', async () => {
  await startTimer();
  server.clock.advanceBy(HOUR_MS + SECOND_MS);

  await pressButton('Stop and log');

  await expectText(/How long did the seizure last/);
  expect(screen.getByLabelText('Duration unknown')).toBeChecked();
});

test('keeps the draft of a stopped timer across a restart', async () => {
  const phone = await startTimer();
  server.clock.advanceBy(45 * SECOND_MS);
  await pressButton('Stop and log');

  await restartApp(phone);
  await pressText('Log your timed seizure');

  expect(await screen.findByLabelText('Seconds')).toHaveDisplayValue('45');
});

test('a discarded timer leaves nothing on Home', async () => {
  await startTimer();

  await pressButton('Discard timer');
  await pressDialogButton('Discard');

  await expectText('No seizures logged yet');
  await expectNoText(/timer is running|timed seizure/);
});

test('leaving the form can keep the draft for later', async () => {
  await startTimer();
  await pressButton('Stop and log');
  await expectText('Save seizure');

  goBack();
  await pressDialogButton('Log later');

  await expectText('Log your timed seizure');
});

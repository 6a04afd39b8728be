import { MINUTE_MS } from '@evenkeel/domain/time';
import { screen } from '@testing-library/react-native';
import { buildSeizure, getSeizureTypeId, parseLocalTime } from '../../support/builders';
import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pressButton,
  pressLabel,
  selectOption,
} from '../../support/interactions';
import { renderSignedInApp, restartApp, setUpInMemoryServer } from '../../support/renderApp';

const server = setUpInMemoryServer();

test("the counter rolls over at midnight in the profile's zone", async () => {
  server.clock.setNow(parseLocalTime('2027-02-01 23:59'));
  await renderSignedInApp(server, { rows: { seizures: [buildSeizure()] } });
  await screen.findByLabelText(/^0 seizure-free days/);

  server.clock.advanceBy(MINUTE_MS);

  expect(await screen.findByLabelText(/^1 seizure-free day\./)).toBeOnTheScreen();
});

test("groups events by the day in the profile's zone", async () => {
  await renderSignedInApp(server, {
    rows: { seizures: [buildSeizure({ startedAt: parseLocalTime('2027-01-31 23:30') })] },
  });

  await openTab('Diary');

  await expectText('Yesterday');
});

test('the date filter survives a restart', async () => {
  const oldSeizure = buildSeizure({
    startedAt: parseLocalTime('2027-01-25 23:59'),
    typeId: getSeizureTypeId('Tonic'),
  });
  const { phone } = await renderSignedInApp(server, {
    rows: { seizures: [buildSeizure(), oldSeizure] },
  });
  await openTab('Diary');
  await pressLabel('Filter by date');
  await pressLabel('Last 7 days');

  await restartApp(phone);
  await openTab('Diary');

  await expectText('Focal');
  await expectNoText('Tonic');
});

test("the user's own symptom name is offered the next time", async () => {
  await renderSignedInApp(server);
  await pressLabel('Add symptom');
  await enterText('Name', 'Metallic  taste ');
  await pressLabel('2 · Mild');
  await pressButton('Save symptom');

  await pressLabel('Add symptom');

  expect(await screen.findByRole('radio', { name: 'Metallic taste' })).toBeOnTheScreen();
});

test('a symptom can be linked to a seizure', async () => {
  await renderSignedInApp(server, { rows: { seizures: [buildSeizure()] } });
  await pressLabel('Add symptom');
  await pressLabel('Aura');
  await pressLabel('2 · Mild');

  await selectOption('Linked seizure', 'Today, 7:00 AM · Focal');
  await pressButton('Save symptom');
  await openTab('Diary');

  await expectText('Symptom · Mild · With seizure');
});

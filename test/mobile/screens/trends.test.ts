import { screen } from '@testing-library/react-native';
import {
  buildEffectEntry,
  buildSeizure,
  getEffectNameId,
  parseLocalTime,
} from '../../support/builders';
import { expectText, openTab, pressLabel, selectOption } from '../../support/interactions';
import { addMedication } from '../../support/medications';
import { renderSignedInApp, setUpInMemoryServer } from '../../support/renderApp';
import { createTestUser } from '../../support/testUser';

const server = setUpInMemoryServer();

async function openTrends(options = {}) {
  await renderSignedInApp(server, options);
  await openTab('Trends');
}

test('an empty diary says so, with the disclaimer', async () => {
  await openTrends();

  await expectText('No seizures in either period');
  await expectText(/general wellness only/);
});

test('compares the chosen period with the one before', async () => {
  const seizures = [
    buildSeizure(),
    buildSeizure({ startedAt: parseLocalTime('2027-01-02 12:00'), seizureCount: 4 }),
  ];
  await openTrends({ rows: { seizures } });

  await pressLabel('1 month');

  expect(await screen.findByLabelText('75% fewer, 4 in the month before')).toBeOnTheScreen();
});

test('shows each side effect over time', async () => {
  const effectEntries = [
    buildEffectEntry(),
    buildEffectEntry(),
    buildEffectEntry({ effectNameId: getEffectNameId('Rash'), severity: 4 }),
  ];
  await openTrends({ rows: { effectEntries } });

  await selectOption('Side effect', 'Rash');

  await expectText('Logged 1 time, in 1 of 13 weeks. At its worst it was severe.');
});

test('marks the start of a medication', async () => {
  const user = await createTestUser(server);
  await addMedication(user, {
    startDate: '2027-01-20',
    schedule: { effectiveAt: parseLocalTime('2027-01-20 07:00') },
  });

  await openTrends({ user, rows: { seizures: [buildSeizure()] } });

  await expectText(/Jan 20, Levetiracetam: Started at 500 mg a day/);
});

import { screen } from '@testing-library/react-native';
import { OWNER_PHONE, parseLocalTime } from '../support/builders';
import {
  enterText,
  expectText,
  openTab,
  pressButton,
  pressLabel,
  pressText,
} from '../support/interactions';
import { renderSignedInApp, setUpRealServer } from '../support/renderApp';
import { createTestUser } from '../support/testUser';
import { verifyOwnerPhone } from '../support/texts';
import { waitUntil } from '../support/waitUntil';

const server = setUpRealServer();

test('an ignored 8:00 dose is texted at 8:00, missed at 9:01, and lowers adherence', async () => {
  const user = await createTestUser(server);
  await verifyOwnerPhone(server, user);
  await renderSignedInApp(server, { user });
  await pressText('Add a medication');
  await enterText('Name', 'Levetiracetam');
  await enterText('Strength', '500');
  await pressLabel('Remove 8:00 PM');
  await pressButton('Save medication');
  await waitUntil(async () => (await user.pullRows('medicationSchedules')).length > 0);
  server.clock.setNow(parseLocalTime('2027-02-01 08:00'));
  await pressLabel('Take Levetiracetam 500 mg');
  await expectText('1 of 1 taken');

  await server.runJobsAt(parseLocalTime('2027-02-02 08:00'));
  server.clock.setNow(parseLocalTime('2027-02-02 09:01'));

  expect(server.smsSender.listBodies(OWNER_PHONE)).toEqual([
    expect.stringContaining('8:00 AM dose'),
  ]);
  await expectText('8:00 AM · Missed');
  await openTab('Medications');
  await pressText('Dose history');
  expect(await screen.findByLabelText('50%, 7 days')).toBeOnTheScreen();
});

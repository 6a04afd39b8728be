import { buildNightFile } from '@evenkeel/dev-app/fakes/ringFiles';
import { SECOND_MS } from '@evenkeel/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  expectText,
  openTab,
  pressButton,
  pressDialogButton,
  pressLabel,
  pressText,
} from '../support/interactions';
import { renderSignedInApp, restartApp, setUpRealServer } from '../support/renderApp';
import { createPremiumUser, createRing } from '../support/sleep';
import { waitUntil } from '../support/waitUntil';

const server = setUpRealServer();
let phone;

async function openSleep(user = undefined) {
  ({ phone } = await renderSignedInApp(server, { user }));
  await openTab('More');
  await pressText('Sleep');
}

async function pairRing(ring) {
  await openSleep(await createPremiumUser(server));
  phone.bluetooth.rings = [ring];
  await pressText('Pair your ring');
  await pressButton('Search for ring');
  await expectText('Battery 80%');
  await pressLabel(`Link ring ${ring.serialNumber}`);
}

test('a 7-hour session with 14 dips scores 90 and lists 14 dips', async () => {
  await pairRing(createRing(server, [buildNightFile('2027-01-31T22:30:00', 7, 14)]));

  await pressText('Sunday night, Jan 31');

  await expectText('14 oxygen dips');
  expect(screen.getByLabelText('Sleep score 90')).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d+% to \d+%$/)).toHaveLength(14);
});

test('a session under 2 hours reads "Too short to score"', async () => {
  await pairRing(createRing(server, [buildNightFile('2027-01-31T22:30:00', 1.5, 2)]));

  await expectText(/Too short to score/);
});

test("opening the app syncs the ring and shows last night's card", async () => {
  const ring = createRing(server);
  await pairRing(ring);
  await expectText(/Last sync: Today/);
  ring.files = [buildNightFile('2027-01-31T22:30:00', 7, 14)];

  await restartApp(phone);

  await expectText('Last night: score 90');
});

test('a ring can be unpaired', async () => {
  await pairRing(createRing(server));
  await pressText('Ring · 80% battery');

  await pressButton('Unpair ring');
  await pressDialogButton('Unpair');

  await expectText('Pair your ring');
});

test('a user without a kit sees what it includes, and a code leads on to pairing', async () => {
  await openSleep();
  await expectText('Unlimited technical support');

  await enterText('Activation code', (await server.issueKit()).activationCode);
  await pressButton('Activate kit');

  await expectText('Pair your ring');
});

test.each([
  ["Bluetooth isn't allowed", { access: 'denied' }],
  ['Bluetooth is off', { access: 'off' }],
  ['No ring found', { rings: [{ name: 'Kitchen speaker' }] }],
  ["This ring isn't supported", { rings: [{ name: 'S8-AW 1234' }] }],
])('pairing explains: %s', async (explanation, bluetoothState) => {
  await openSleep(await createPremiumUser(server));
  Object.assign(phone.bluetooth, bluetoothState);
  await pressText('Pair your ring');

  await pressButton('Search for ring');

  await expectText(explanation);
});

describe('sleep audio', () => {
  let playback;

  beforeEach(async () => {
    await openSleep(await createPremiumUser(server));
    await pressButton('Play');
    playback = await waitUntil(() => phone.audioPlayer.playbacks[0]);
    playback.reportStatus({ state: 'playing', positionSec: 1 });
    await expectText('Playing live');
  });

  test('follows the volume control', () => {
    fireEvent(screen.getByLabelText('Volume'), 'valueChange', 0.25);

    expect(playback.volume).toBe(0.25);
  });

  test('ends on Stop', async () => {
    await pressButton('Stop');

    expect(playback.isClosed).toBe(true);
  });

  test.each([
    ['fails', () => playback.reportStatus({ state: 'failed' })],
    ['stalls', () => server.clock.advanceBy(15 * SECOND_MS)],
  ])('offers Retry when the stream %s', async (_cause, dropStream) => {
    dropStream();

    await expectText('Stream unavailable');
    await expectText('Retry');
  });
});

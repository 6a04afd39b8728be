import { buildNightFile } from '@evenkeel/dev-app/fakes/ringFiles';
import { SECOND_MS } from '@evenkeel/domain/time';
import { listRows } from '@evenkeel/mobile/data/syncedRows';
import { parseLocalTime } from '../../support/builders';
import { setUpServer } from '../../support/setUpServer';
import { setUpServices } from '../../support/setUpServices';
import { createPremiumUser, createRing } from '../../support/sleep';
import { createTestServer } from '../../support/testServer';

const server = setUpServer(createTestServer);
const signInPhone = setUpServices(server);
const NIGHT = { start: parseLocalTime('2027-01-31 22:00'), validSec: 4 * 3600 };
const WRONG_RING_TIME = '2024-06-02T15:00:00';
let user;
let ring;
let device;

beforeEach(async () => {
  user = await createPremiumUser(server);
  ring = createRing(server, [buildNightFile('2027-01-31T22:00:00', 4, 8)]);
  device = await openPhoneNearRing();
  await device.ring.pairRing((await device.ring.findNearbyRings())[0]);
  await device.sync.requestSync();
});

async function openPhoneNearRing() {
  const services = await signInPhone(user);
  services.platform.bluetooth.rings = [ring];
  return services;
}

async function syncRing(services = device) {
  await services.ring.syncRing({ canPrompt: false });
  return services.ring.store.getState().problem;
}

function listSessions(services = device) {
  return services.database.read((db) => listRows(db, 'sleepSessions'));
}

/** Applies `changeResponse` to the first response for block 3. */
function interceptOnce(changeResponse) {
  ring.interceptResponse = (request, bytes) => {
    if (request.blockIndex !== 3) return bytes;
    ring.interceptResponse = (_request, laterBytes) => laterBytes;
    return changeResponse(bytes);
  };
}

function recordNightOnWrongClock() {
  ring.setRingTime(WRONG_RING_TIME);
  ring.files = [buildNightFile('2024-06-02T06:00:00', 4, 8)];
}

describe('one session results from', () => {
  test('syncing twice', async () => {
    await syncRing();
    await syncRing();

    expect(await listSessions()).toMatchObject([NIGHT]);
  });

  test("a night's later recording", async () => {
    await syncRing();
    ring.files.push(buildNightFile('2027-02-01T02:30:00', 3, 6));

    await syncRing();

    expect(await listSessions()).toMatchObject([
      { start: NIGHT.start, validSec: 7 * 3600, dipCount: 14 },
    ]);
  });

  test('two phones that each read part of a night offline', async () => {
    const secondDevice = await openPhoneNearRing();
    const devices = [device, secondDevice];
    devices.forEach(({ platform }) => platform.network.setValue(false));
    await syncRing(device);
    ring.files.push(buildNightFile('2027-02-01T02:30:00', 3, 6));
    server.clock.advanceBy(1.5 * SECOND_MS);
    await syncRing(secondDevice);

    devices.forEach(({ platform }) => platform.network.setValue(true));
    for (const { sync } of [...devices, ...devices, device]) await sync.requestSync();

    for (const services of devices) {
      expect(await listSessions(services)).toMatchObject([
        { start: NIGHT.start, validSec: 7 * 3600 },
      ]);
    }
  });
});

test('a disconnect stores nothing, and the next sync gets the whole night', async () => {
  interceptOnce(() => null);

  expect(await syncRing()).toBe('interrupted');
  expect(await listSessions()).toEqual([]);

  await syncRing();
  expect(await listSessions()).toMatchObject([NIGHT]);
});

test('a block with a bad CRC is never stored', async () => {
  interceptOnce((bytes) => bytes.fill(70, 100, 200));

  await syncRing();

  expect(await listSessions()).toMatchObject([{ ...NIGHT, minSpo2: 90 }]);
});

test.each([
  [
    'is truncated',
    {
      ...buildNightFile('2027-01-30T22:00:00', 7, 0),
      bytes: buildNightFile('2027-01-30T22:00:00', 7, 0).bytes.subarray(0, 5000),
    },
  ],
  ['cannot be dated', buildNightFile('2100-01-01T22:00:00', 7, 0)],
])('a file that %s is reported and does not block the others', async (_description, file) => {
  ring.files.unshift(file);

  expect(await syncRing()).toBe('unreadableFile');
  expect(await listSessions()).toMatchObject([NIGHT]);
});

test("someone else's ring in range is not read", async () => {
  ring.serialNumber = '20082C9999';

  expect(await syncRing()).toBe('notFound');
  expect(await listSessions()).toEqual([]);
});

test('the connection is closed after a sync', async () => {
  await syncRing();

  expect(ring.isConnected).toBe(false);
});

describe('a wrong ring clock', () => {
  test('does not move the night that was recorded on it', async () => {
    recordNightOnWrongClock();

    await syncRing();

    expect(await listSessions()).toMatchObject([NIGHT]);
  });

  test('does not move a night that was recorded before the clock was reset', async () => {
    ring.setRingTime(WRONG_RING_TIME);

    await syncRing();

    expect(await listSessions()).toMatchObject([NIGHT]);
  });

  test('is set once all files are stored', async () => {
    recordNightOnWrongClock();

    await syncRing();

    expect(ring.getRingTime()).toBe('2027-02-01T07:00:00');
  });

  test.each([
    ['a download fails', () => interceptOnce(() => null)],
    ['a recording is in progress', () => (ring.isWorn = true)],
    ['the night has not reached the server', () => device.platform.network.setValue(false)],
  ])('is left alone when %s', async (_description, arrangeCondition) => {
    recordNightOnWrongClock();
    arrangeCondition();

    await syncRing();

    expect(ring.getRingTime()).toBe(WRONG_RING_TIME);
  });
});

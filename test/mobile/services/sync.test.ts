import { addMilliseconds, DAY_MS } from '@evenkeel/domain/time';
import { deleteRow, listRows } from '@evenkeel/mobile/data/syncedRows';
import { listRejectedRows } from '@evenkeel/mobile/data/syncQueries';
import { updateProfile } from '@evenkeel/mobile/services/account/profile';
import { endSession } from '@evenkeel/mobile/services/account/session';
import { buildSeizure, TEST_NOW } from '../../support/builders';
import { createInMemoryServer } from '../../support/inMemoryServer';
import { setUpServer } from '../../support/setUpServer';
import { setUpServices } from '../../support/setUpServices';
import { saveLocalRow } from '../../support/testPhone';
import { createTestUser } from '../../support/testUser';
import { waitUntil } from '../../support/waitUntil';

const server = setUpServer(createInMemoryServer);
const signInPhone = setUpServices(server);
let user;
let services;

beforeEach(async () => {
  user = await createTestUser(server);
  services = await signInPhone(user);
});

function listLocalSeizures() {
  return services.database.read((db) => listRows(db, 'seizures'));
}

/** Runs `operation` once, after the server has answered `targetRoute` and before the app sees it. */
function runDuringRequest(targetRoute, operation) {
  let hasRun = false;
  services.platform.interceptRequest = async (route, forwardRequest) => {
    const response = await forwardRequest();
    if (route === targetRoute && !hasRun) {
      hasRun = true;
      await operation();
    }
    return response;
  };
}

test('an idle sync is one request', async () => {
  services.platform.requests.length = 0;

  await services.sync.requestSync();

  expect(services.platform.requests).toEqual(['GET /sync/status']);
});

test('an edit made while its push is in flight reaches the server', async () => {
  const seizure = buildSeizure();
  await saveLocalRow(services, 'seizures', seizure);
  runDuringRequest('POST /sync/push', () =>
    saveLocalRow(services, 'seizures', { ...seizure, notes: 'Edited' }),
  );

  await services.sync.requestSync();

  expect(await user.pullRows('seizures')).toMatchObject([{ notes: 'Edited' }]);
});

test('a pull does not overwrite a pending edit', async () => {
  const seizure = buildSeizure();
  await user.pushRows('seizures', [seizure]);
  runDuringRequest('POST /sync/pull', () =>
    saveLocalRow(services, 'seizures', { ...seizure, notes: 'Edited' }),
  );

  await services.sync.requestSync();

  expect(await listLocalSeizures()).toMatchObject([{ notes: 'Edited' }]);
});

test('a row from a phone whose clock runs ahead stays editable', async () => {
  const seizure = buildSeizure({ updatedAt: addMilliseconds(TEST_NOW, 400 * DAY_MS) });
  await user.pushRows('seizures', [seizure]);
  await services.sync.requestSync();

  await saveLocalRow(services, 'seizures', { ...seizure, notes: 'Edited' });
  await services.sync.requestSync();

  expect(await user.pullRows('seizures')).toMatchObject([{ notes: 'Edited' }]);
});

test('a rejected row stays on the phone with its reason', async () => {
  const seizure = buildSeizure({ durationSec: 4000 });
  await saveLocalRow(services, 'seizures', seizure);

  await services.sync.requestSync();

  expect(await listLocalSeizures()).toMatchObject([{ id: seizure.id }]);
  expect(await services.database.read(listRejectedRows)).toMatchObject([
    { id: seizure.id, reason: expect.stringContaining('durationSec') },
  ]);
});

test('a tombstone is dropped once it has synced', async () => {
  const seizure = buildSeizure();
  await saveLocalRow(services, 'seizures', seizure);
  await services.database.write((transaction) => deleteRow(transaction, 'seizures', seizure.id));

  await services.sync.requestSync();

  expect(await user.pullRows('seizures')).toMatchObject([{ deleted: true }]);
  expect(await services.platform.sqlite.executeQuery('select id from seizures')).toEqual([]);
});

test('a failed sync is retried without another trigger', async () => {
  services.platform.network.setValue(false);
  await saveLocalRow(services, 'seizures', buildSeizure());
  await services.sync.requestSync();

  services.platform.network.setValue(true);
  await waitUntil(() => !services.sync.store.getState().hasFailed);

  expect(await user.pullRows('seizures')).toHaveLength(1);
});

test('two phones that change different settings keep both changes', async () => {
  const secondServices = await signInPhone(user);
  services.platform.network.setValue(false);
  await updateProfile(services, { helpMode: 'tap' });
  await updateProfile(secondServices, { reminderChannel: 'sms' });
  await secondServices.sync.requestSync();

  services.platform.network.setValue(true);
  await services.sync.requestSync();

  expect(await user.getProfile()).toMatchObject({ helpMode: 'tap', reminderChannel: 'sms' });
});

test('rows that arrive after sign-out are not stored', async () => {
  await user.pushRows('seizures', [buildSeizure()]);
  runDuringRequest('POST /sync/pull', () => endSession(services));

  await services.sync.requestSync();

  expect(await listLocalSeizures()).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { FakeClock } from '@evenkeel/dev-server/fakes/FakeClock';
import { DAY_MS } from '@evenkeel/domain/time';
import { deleteRow, listRows } from '@evenkeel/mobile/data/syncedRows';
import fc from 'fast-check';
import { buildSeizure, TEST_NOW } from '../../support/builders';
import { setUpServer } from '../../support/setUpServer';
import { createTestPhone, openSignedInServices, saveLocalRow } from '../../support/testPhone';
import { createTestServer } from '../../support/testServer';
import { createTestUser } from '../../support/testUser';

const server = setUpServer(createTestServer);

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.constantFrom(
    'create',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'dropRequest',
    'dropResponse',
  ),
  targetIndex: fc.nat(3),
  clockShiftMs: fc.constantFrom(0, 1, 1000, -1000, DAY_MS, -DAY_MS),
});

function listSeizures(device) {
  return device.database.read((db) => listRows(db, 'seizures'));
}

function toNotesById(rows) {
  return Object.fromEntries(rows.filter((row) => !row.deleted).map((row) => [row.id, row.notes]));
}

async function syncWithFault(device, { action, targetIndex }) {
  let requestIndex = 0;
  device.platform.interceptRequest = async (_route, forwardRequest) => {
    const isTarget = requestIndex++ === targetIndex;
    if (isTarget && action === 'dropRequest') throw new Error('Request dropped');
    const response = await forwardRequest();
    if (isTarget && action === 'dropResponse') throw new Error('Response dropped');
    return response;
  };
  await device.sync.requestSync();
}

/** Returns the version that the step wrote, if any. */
async function applyStep(device, step) {
  device.platform.clock.advanceBy(step.clockShiftMs);
  if (!['create', 'edit', 'delete'].includes(step.action)) return syncWithFault(device, step);

  const rows = await listSeizures(device);
  const row =
    step.action === 'create' || rows.length === 0
      ? buildSeizure()
      : rows[step.targetIndex % rows.length];
  await saveLocalRow(device, 'seizures', { ...row, notes: randomUUID() });
  if (step.action === 'delete') {
    await device.database.write((transaction) => deleteRow(transaction, 'seizures', row.id));
  }
  const [[updatedAt, deleted, notes]] = await device.platform.sqlite.executeQuery(
    'select updatedAt, deleted, notes from seizures where id = ?',
    [row.id],
  );
  return { id: row.id, updatedAt, deleted: Boolean(deleted), notes: deleted ? '' : notes };
}

test('three devices converge on the latest version of every row', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 50 }),
    async (steps) => {
      await server.reset();
      const user = await createTestUser(server);
      const devices = [];
      for (let index = 0; index < 3; index++) {
        devices.push(
          await openSignedInServices(
            server,
            user,
            createTestPhone(server, { clock: new FakeClock(TEST_NOW) }),
          ),
        );
      }

      const versions = [];
      for (const step of steps) versions.push(await applyStep(devices[step.deviceIndex], step));
      for (const device of [...devices, ...devices]) {
        await syncWithFault(device, { action: 'sync' });
      }
      devices.forEach((device) => device.stopServices());

      const serverRows = await user.pullRows('seizures');
      for (const device of devices) {
        expect(toNotesById(await listSeizures(device))).toEqual(toNotesById(serverRows));
      }
      for (const version of versions.filter(Boolean)) {
        const { id, updatedAt, deleted, notes } = serverRows.find((row) => row.id === version.id);
        expect(updatedAt >= version.updatedAt).toBe(true);
        expect(versions).toContainEqual({ id, updatedAt, deleted, notes });
      }
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 25 });
}, 180_000);

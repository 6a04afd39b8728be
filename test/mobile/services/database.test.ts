import { ALL_TIME } from '@evenkeel/mobile/data/paging';
import { listRows, saveRow } from '@evenkeel/mobile/data/syncedRows';
import { loadDiaryPage } from '@evenkeel/mobile/services/diary/diaryPages';
import { buildEffectEntry, buildMemo, buildSeizure, parseLocalTime } from '../../support/builders';
import { createInMemoryServer } from '../../support/inMemoryServer';
import { addMedication, buildDoseEvent } from '../../support/medications';
import { setUpServer } from '../../support/setUpServer';
import { setUpServices } from '../../support/setUpServices';
import { saveLocalRow } from '../../support/testPhone';
import { createTestUser } from '../../support/testUser';

const server = setUpServer(createInMemoryServer);
const signInPhone = setUpServices(server);

test('a rollback does not undo a concurrent write', async () => {
  const services = await signInPhone(await createTestUser(server));
  const seizure = buildSeizure();
  const failingWrite = services.database.write(async (transaction) => {
    await saveRow(transaction, 'seizures', buildSeizure());
    throw new Error('Write failed');
  });

  await Promise.allSettled([failingWrite, saveLocalRow(services, 'seizures', seizure)]);

  expect(await services.database.read((db) => listRows(db, 'seizures'))).toMatchObject([
    { id: seizure.id },
  ]);
});

test('paging the Diary gives every event once and in order, also when many share a time', async () => {
  const user = await createTestUser(server);
  const time = parseLocalTime('2027-02-10 08:00');
  const now = parseLocalTime('2027-02-20 12:00');
  const buildMany = (buildRow) => Array.from({ length: 35 }, buildRow);
  await user.pushRows(
    'seizures',
    buildMany(() => buildSeizure({ startedAt: time })),
  );
  await user.pushRows(
    'effectEntries',
    buildMany(() => buildEffectEntry({ at: time })),
  );
  await user.pushRows(
    'memos',
    buildMany(() => buildMemo({ createdAt: time })),
  );
  await user.pushRows('doseEvents', [
    buildDoseEvent(await addMedication(user), '2027-02-05 08:00'),
  ]);
  server.clock.setNow(now);
  const services = await signInPhone(user);
  await services.reminders.reconcileReminders();

  const events = [];
  let before = null;
  do {
    const page = await services.database.read((db) =>
      loadDiaryPage(db, { kind: null, range: ALL_TIME, before, now }),
    );
    events.push(...page.items);
    before = page.nextKey;
  } while (before);

  const keys = events.map((event) => event.time + event.id);
  expect(keys).toHaveLength(3 * 35 + 20);
  expect(keys).toEqual([...new Set(keys)].sort().reverse());
});

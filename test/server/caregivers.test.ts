import { MINUTE_MS } from '@evenkeel/domain/time';
import { ALEX_PHONE, JORDAN_PHONE, OWNER_PHONE } from '../support/builders';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { createTestUser } from '../support/testUser';
import {
  addConfirmedCaregiver,
  buildCaregiverInput,
  clearOutbox,
  replyByText,
} from '../support/texts';

const server = setUpServer(createTestServer);
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

function postCaregiver(owner = user, overrides = {}) {
  return owner.sendRequest('POST', '/caregivers', buildCaregiverInput(overrides));
}

async function listStatuses(...owners) {
  const rows = await Promise.all(owners.map((owner) => owner.pullRows('caregivers')));
  return rows
    .flat()
    .filter((row) => !row.deleted)
    .map((row) => row.status);
}

test('the invitation names Evenkeel and the owner, and explains the replies', async () => {
  await postCaregiver(user, { phone: '(202) 555-0102' });
  await server.sendDueTexts();

  expect(server.smsSender.listBodies(ALEX_PHONE)).toEqual([
    expect.stringMatching(/^Evenkeel: Sam Rivera .*YES.*HELP.*STOP/),
  ]);
});

test('YES confirms only the newest pending invitation', async () => {
  const laterUser = await createTestUser(server);
  await postCaregiver(user);
  server.clock.advanceBy(MINUTE_MS);
  await postCaregiver(laterUser);

  await replyByText(server, ALEX_PHONE, ' yes! ');

  expect(await listStatuses(user, laterUser)).toEqual(['pending', 'confirmed']);
});

test('STOP applies to the number in every account', async () => {
  const otherUser = await createTestUser(server);
  await addConfirmedCaregiver(server, user);
  await postCaregiver(otherUser);

  await replyByText(server, ALEX_PHONE, 'STOP');

  expect(await listStatuses(user, otherUser)).toEqual(['opted_out', 'opted_out']);
});

test('START restores the status from before STOP', async () => {
  const otherUser = await createTestUser(server);
  await addConfirmedCaregiver(server, user);
  await postCaregiver(otherUser);
  await replyByText(server, ALEX_PHONE, 'STOP');

  await replyByText(server, ALEX_PHONE, 'START');

  expect(await listStatuses(user, otherUser)).toEqual(['confirmed', 'pending']);
});

test('an opt-out survives removing and adding the contact', async () => {
  const { id } = await addConfirmedCaregiver(server, user);
  await replyByText(server, ALEX_PHONE, 'STOP');
  await user.sendRequest('DELETE', `/caregivers/${id}`);
  await clearOutbox(server);

  await postCaregiver();
  await server.sendDueTexts();

  expect(await listStatuses(user)).toEqual(['opted_out']);
  expect(server.smsSender.messages).toEqual([]);
});

test.each([
  [{ phone: JORDAN_PHONE }, 'pending'],
  [{ phone: '202-555-0102', name: 'Alexandra' }, 'confirmed'],
])('after the edit %j the caregiver is %s', async (changes, expectedStatus) => {
  const { id } = await addConfirmedCaregiver(server, user);

  await user.sendRequest('PUT', `/caregivers/${id}`, buildCaregiverInput(changes));

  expect(await listStatuses(user)).toEqual([expectedStatus]);
});

test('limits invitations to one number across accounts', async () => {
  const { id } = (await postCaregiver()).body;
  for (let index = 0; index < 4; index++) {
    await user.sendRequest('POST', `/caregivers/${id}/invitation`);
  }

  const response = await postCaregiver(await createTestUser(server));

  expect(response.status).toBe(429);
});

test('refuses a second caregiver with the same number', async () => {
  await postCaregiver();

  expect((await postCaregiver(user, { name: 'Jordan' })).body.code).toBe('duplicate_caregiver');
});

test("does not invite the owner's unverified number", async () => {
  expect((await postCaregiver(user, { phone: OWNER_PHONE })).body.code).toBe('own_number');
});

test.each([
  ['PUT', ''],
  ['DELETE', ''],
  ['POST', '/invitation'],
])("%s /caregivers/:id%s does not find another user's caregiver", async (method, suffix) => {
  const { id } = await addConfirmedCaregiver(server, user);
  const otherUser = await createTestUser(server);

  const response = await otherUser.sendRequest(
    method,
    `/caregivers/${id}${suffix}`,
    buildCaregiverInput(),
  );

  expect(response.status).toBe(404);
});

test('refuses a caregiver whose invitation the daily cap would withhold', async () => {
  await server.queryRows(`insert into sms_daily_counts values ($1, '2027-02-01', 20)`, [
    user.userId,
  ]);

  expect((await postCaregiver()).body.code).toBe('sms_cap_reached');
});

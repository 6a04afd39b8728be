import { randomUUID } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '@evenkeel/domain/time';
import { claimSmsBatch } from '@evenkeel/server/modules/sms/claims';
import { startSmsDispatcher } from '@evenkeel/server/modules/sms/dispatcher';
import { runUserTransaction } from '@evenkeel/server/modules/sync/revisions';
import { ALEX_PHONE, JORDAN_PHONE } from '../support/builders';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { createTestUser, sendRequest } from '../support/testUser';
import {
  addConfirmedCaregiver,
  buildCaregiverInput,
  endUndoWindow,
  getLocationPath,
  postHelpRequest,
  replyByText,
  sendReceipt,
} from '../support/texts';
import { waitUntil } from '../support/waitUntil';

const server = setUpServer(createTestServer);
const POSITION = { lat: 40.7128, lng: -74.006, accuracyM: 20 };
const HELP_TEXT = expect.stringContaining('Sam Rivera needs help');
const ALL_CLEAR_TEXT = expect.stringContaining('Sam Rivera is OK now');
let user;
let caregiver;

beforeEach(async () => {
  user = await createTestUser(server);
  caregiver = await addConfirmedCaregiver(server, user);
});

afterEach(() => jest.restoreAllMocks());

function listTexts(phone = ALEX_PHONE) {
  return server.smsSender.listBodies(phone);
}

function cancelRequest(id, owner = user) {
  return owner.sendRequest('POST', `/help-requests/${id}/cancel`);
}

async function pullDeliveries() {
  return (await user.pullRows('helpRequests'))[0].deliveries;
}

async function getLocationPage() {
  return (await sendRequest(server, 'GET', getLocationPath(server))).body;
}

test.each([
  [4999, []],
  [5000, [HELP_TEXT]],
])('holds the text for 5 seconds: after %i ms', async (elapsedMs, expectedTexts) => {
  await postHelpRequest(user);

  server.clock.advanceBy(elapsedMs);
  await server.sendDueTexts();

  expect(listTexts()).toEqual(expectedTexts);
});

test('a repeated request id sends once', async () => {
  const id = randomUUID();

  await Promise.all([1, 2, 3].map(() => postHelpRequest(user, { id })));
  await endUndoWindow(server);

  expect(listTexts()).toEqual([HELP_TEXT]);
});

test('says "location unavailable" without permission', async () => {
  await postHelpRequest(user);
  await endUndoWindow(server);

  expect(listTexts()).toEqual([expect.stringContaining('location unavailable')]);
});

test.each([{ receivesHelp: false }, { phone: JORDAN_PHONE }])(
  'is refused when the only caregiver changes to %j',
  async (changes) => {
    await user.sendRequest('PUT', `/caregivers/${caregiver.id}`, buildCaregiverInput(changes));

    const response = await user.sendRequest('POST', '/help-requests', { id: randomUUID() });

    expect(response.body.code).toBe('no_confirmed_caregiver');
  },
);

test('is sent although 20 texts were already sent today', async () => {
  await server.queryRows(`insert into sms_daily_counts values ($1, '2027-02-01', 20)`, [
    user.userId,
  ]);

  await postHelpRequest(user);
  await endUndoWindow(server);

  expect(listTexts()).toEqual([HELP_TEXT]);
});

test("is not delayed by another caregiver's send that hangs", async () => {
  await addConfirmedCaregiver(server, user, { phone: JORDAN_PHONE });
  let finishFirstSend;
  jest
    .spyOn(server.smsSender, 'send')
    .mockReturnValueOnce(new Promise((resolve) => (finishFirstSend = resolve)));
  await postHelpRequest(user);
  server.clock.advanceBy(5 * SECOND_MS);

  const stopDispatcher = startSmsDispatcher(server.context);
  await waitUntil(() => server.smsSender.messages.length > 0);

  expect(server.smsSender.messages).toMatchObject([{ priority: 'urgent' }]);
  finishFirstSend('sent');
  await stopDispatcher();
});

test("is accepted while another user's row is locked", async () => {
  const lockedUser = await createTestUser(server);

  const response = await runUserTransaction(server.context, lockedUser.userId, async () => {
    const blockedRequests = Array.from({ length: 10 }, () => postHelpRequest(lockedUser));
    const [ownResponse] = await Promise.all([
      user.sendRequest('POST', '/help-requests', { id: randomUUID() }),
      ...blockedRequests,
    ]);
    return ownResponse;
  });

  expect(response.status).toBe(200);
});

test('a history-only request texts nobody', async () => {
  await postHelpRequest(user, { historyOnly: true });
  await endUndoWindow(server);

  expect(await user.pullRows('helpRequests')).toMatchObject([{ historyOnly: true }]);
  expect(listTexts()).toEqual([]);
});

test('a receipt reaches the synced deliveries', async () => {
  server.smsSender.successStatus = 'queued';
  await postHelpRequest(user);
  await endUndoWindow(server);

  await sendReceipt(server, server.smsSender.messages[0].messageId, 2);

  expect(await pullDeliveries()).toEqual([
    { caregiverId: caregiver.id, status: 'failed', answeredAt: null },
  ]);
});

test('YES answers an open request and leaves a pending invitation alone', async () => {
  const otherUser = await createTestUser(server);
  await otherUser.sendRequest('POST', '/caregivers', buildCaregiverInput());
  await postHelpRequest(user);
  await endUndoWindow(server);

  await replyByText(server, ALEX_PHONE, 'Yes');
  await replyByText(server, ALEX_PHONE, 'Yes, on my way');

  expect(await pullDeliveries()).toMatchObject([{ answeredAt: server.clock.getNow() }]);
  expect(await otherUser.pullRows('caregivers')).toMatchObject([{ status: 'pending' }]);
});

describe('cancelling', () => {
  test.each([
    [3, []],
    [30, [HELP_TEXT, ALL_CLEAR_TEXT]],
  ])(
    'twice at %i s sends an all-clear only after a help text',
    async (elapsedSec, expectedTexts) => {
      const id = await postHelpRequest(user);
      server.clock.advanceBy(elapsedSec * SECOND_MS);
      await server.sendDueTexts();

      await cancelRequest(id);
      await cancelRequest(id);
      await endUndoWindow(server);

      expect(listTexts()).toEqual(expectedTexts);
    },
  );

  test('holds when it overtakes the request', async () => {
    const id = randomUUID();

    await cancelRequest(id);
    await postHelpRequest(user, { id });
    await endUndoWindow(server);

    expect(listTexts()).toEqual([]);
  });

  test('sends an all-clear for a text that is in flight', async () => {
    const id = await postHelpRequest(user);
    server.clock.advanceBy(5 * SECOND_MS);
    await claimSmsBatch(server.context.db, 'urgent', 1, server.clock.getNow());

    await cancelRequest(id);
    server.clock.advanceBy(60 * SECOND_MS);
    await server.sendDueTexts();

    expect(listTexts()).toEqual([ALL_CLEAR_TEXT]);
  });

  test('a sent request also ends the link of an earlier one', async () => {
    await postHelpRequest(user, POSITION);
    await endUndoWindow(server);
    const laterId = await postHelpRequest(user);
    await endUndoWindow(server);

    await cancelRequest(laterId);

    expect(await getLocationPage()).toContain('no longer active');
  });

  test('an earlier request sends no all-clear while a later one is open', async () => {
    const earlierId = await postHelpRequest(user);
    await endUndoWindow(server);
    await postHelpRequest(user);

    await cancelRequest(earlierId);
    await endUndoWindow(server);

    expect(listTexts()).toEqual([HELP_TEXT, HELP_TEXT]);
  });

  test('drops a delayed all-clear once a later help text has left', async () => {
    const id = await postHelpRequest(user);
    await endUndoWindow(server);
    await cancelRequest(id);
    await claimSmsBatch(server.context.db, 'urgent', 1, server.clock.getNow());

    await postHelpRequest(user);
    await endUndoWindow(server);
    server.clock.advanceBy(60 * SECOND_MS);
    await server.sendDueTexts();

    expect(listTexts()).toEqual([HELP_TEXT, HELP_TEXT]);
  });

  test("cannot stop another user's request", async () => {
    const id = await postHelpRequest(user);

    await cancelRequest(id, await createTestUser(server));
    await endUndoWindow(server);

    expect(listTexts()).toEqual([HELP_TEXT]);
  });
});

describe('the location page', () => {
  test('shows a position that arrives after the text', async () => {
    const id = await postHelpRequest(user, { locationShared: true });
    await endUndoWindow(server);

    await user.sendRequest('PUT', `/help-requests/${id}/location`, { ...POSITION, ageSec: 120 });

    expect(await getLocationPage()).toMatch(/40\.71280,-74\.00600.*about 66 feet.*2 minutes/s);
  });

  test.each([
    ['2 hours', () => server.clock.advanceBy(2 * HOUR_MS - 5 * SECOND_MS)],
    ['a cancellation', (id) => cancelRequest(id)],
    ["the request's deletion", (id) => user.sendRequest('DELETE', `/help-requests/${id}`)],
    ["the caregiver's removal", () => user.sendRequest('DELETE', `/caregivers/${caregiver.id}`)],
  ])('shows no personal data after %s', async (_cause, endLink) => {
    const id = await postHelpRequest(user, POSITION);
    await endUndoWindow(server);

    await endLink(id);

    expect(await getLocationPage()).toContain('no longer active');
    expect(await getLocationPage()).not.toMatch(/Sam|40\.71|555/);
  });
});

import { randomUUID } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '@evenkeel/domain/time';
import { runTransaction } from '@evenkeel/server/db/database';
import { claimSmsBatch, SMS_LEASE_MS } from '@evenkeel/server/modules/sms/claims';
import { queueSms } from '@evenkeel/server/modules/sms/outbox';
import {
  buildProfileInput,
  JORDAN_PHONE,
  NEW_YORK,
  OWNER_PHONE,
  parseLocalTime,
} from '../support/builders';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { createTestUser, sendRequest } from '../support/testUser';
import { replyByText, sendReceipt, verifyOwnerPhone } from '../support/texts';

const server = setUpServer(createTestServer);
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

function queueTexts(count, overrides = {}) {
  const drafts = Array.from({ length: count }, () => ({
    kind: 'reply',
    owner: { userId: user.userId, timeZone: NEW_YORK },
    recipient: OWNER_PHONE,
    subject: randomUUID(),
    body: 'Hello',
    ...overrides,
  }));
  return runTransaction(server.context.db, (tx) => queueSms(tx, drafts, server.clock.getNow()));
}

async function countSentTexts() {
  await server.sendDueTexts();
  return server.smsSender.messages.length;
}

async function getMessageStatus() {
  return (await server.queryRows('select status from sms_messages'))[0].status;
}

describe('the outbox', () => {
  test('sends a repeated draft once', async () => {
    await queueTexts(1, { subject: 'same' });
    await queueTexts(1, { subject: 'same' });

    expect(await countSentTexts()).toBe(1);
  });

  test('sends each text once when two dispatchers run', async () => {
    await queueTexts(3000, { owner: null });

    await Promise.all([server.sendDueTexts(), server.sendDueTexts()]);

    expect(server.smsSender.messages).toHaveLength(3000);
  });

  test.each([
    ['sends', SECOND_MS, 1],
    ['gives up', HOUR_MS, 0],
  ])(
    '%s a text when the gateway returns after %i ms',
    async (_outcome, outageMs, expectedCount) => {
      server.smsSender.isUnreachable = true;
      await queueTexts(1);
      await server.sendDueTexts();

      server.smsSender.isUnreachable = false;
      server.clock.advanceBy(outageMs);

      expect(await countSentTexts()).toBe(expectedCount);
    },
  );

  test.each([
    [SMS_LEASE_MS - 1, 0],
    [SMS_LEASE_MS, 1],
  ])(
    '%i ms after a claim that was never recorded, sends %i texts',
    async (elapsedMs, expectedCount) => {
      await queueTexts(1);
      await claimSmsBatch(server.context.db, 'normal', 1, server.clock.getNow());

      server.clock.advanceBy(elapsedMs);

      expect(await countSentTexts()).toBe(expectedCount);
    },
  );

  test('reports the age of its oldest unsent text', async () => {
    await queueTexts(1);
    server.clock.advanceBy(90 * SECOND_MS);

    const { body } = await sendRequest(server, 'GET', '/health');

    expect(body).toEqual({ database: 'up', oldestUnsentTextAgeSec: 90 });
  });
});

describe('the daily cap', () => {
  test('holds at 20 under concurrent writers', async () => {
    await Promise.all(Array.from({ length: 10 }, () => queueTexts(3)));

    expect(await countSentTexts()).toBe(20);
  });

  test('shows on the profile once a text is withheld', async () => {
    await queueTexts(21);

    expect(await user.getProfile()).toMatchObject({ smsCappedDate: '2027-02-01' });
  });

  test.each([
    ['2027-02-01 23:59', 1],
    ['2027-02-02 00:00', 0],
  ])('at %s local time withholds %i texts', async (localTime, cappedCount) => {
    await queueTexts(20);

    server.clock.setNow(parseLocalTime(localTime));

    expect(await queueTexts(1)).toEqual({ cappedCount });
  });
});

describe('a receipt', () => {
  let messageId;

  beforeEach(async () => {
    server.smsSender.successStatus = 'queued';
    await queueTexts(1);
    await server.sendDueTexts();
    messageId = server.smsSender.messages[0].messageId;
  });

  test('never moves the status backward', async () => {
    await sendReceipt(server, messageId, 1);
    await sendReceipt(server, messageId, 8);

    expect(await getMessageStatus()).toBe('delivered');
  });

  test('without the secret changes nothing', async () => {
    const response = await sendReceipt(server, messageId, 1, 'wrong');

    expect(response.status).toBe(401);
    expect(await getMessageStatus()).toBe('queued');
  });
});

describe('STOP', () => {
  test('gets one confirmation and suppresses texts that were already queued', async () => {
    await queueTexts(1);

    await replyByText(server, OWNER_PHONE, 'STOP');
    await replyByText(server, OWNER_PHONE, 'STOP');
    await server.sendDueTexts();

    expect(server.smsSender.listBodies(OWNER_PHONE)).toEqual([
      expect.stringContaining('including help requests'),
    ]);
  });

  test.each([
    [undefined, true],
    ['', false],
  ])('with the secret "%s" sets smsOptedOut to %s', async (secret, smsOptedOut) => {
    await replyByText(server, '12025550101', 'STOP', secret);

    expect(await user.getProfile()).toMatchObject({ smsOptedOut });
  });
});

test('HELP returns information', async () => {
  await replyByText(server, JORDAN_PHONE, 'help?');
  await server.sendDueTexts();

  expect(server.smsSender.listBodies(JORDAN_PHONE)).toEqual([
    expect.stringMatching(/call 911.*STOP/),
  ]);
});

describe("the owner's number", () => {
  test('stays verified when another field changes', async () => {
    await verifyOwnerPhone(server, user);

    await user.sendRequest('PUT', '/profile', buildProfileInput({ helpMode: 'tap' }));

    expect(await user.getProfile()).toMatchObject({ phoneVerified: true });
  });

  test('is unverified again when it changes', async () => {
    await verifyOwnerPhone(server, user);

    await user.sendRequest('PUT', '/profile', buildProfileInput({ phone: JORDAN_PHONE }));

    expect(await user.getProfile()).toMatchObject({ phoneVerified: false });
  });

  test('cannot be verified with a code that went to the previous number', async () => {
    await user.sendRequest('POST', '/phone/request');
    await server.sendDueTexts();
    const [code] = server.smsSender.listBodies(OWNER_PHONE)[0].match(/\d{6}/);
    await user.sendRequest('PUT', '/profile', buildProfileInput({ phone: JORDAN_PHONE }));

    const response = await user.sendRequest('POST', '/phone/verify', { code });

    expect(response.body.code).toBe('invalid_code');
  });
});

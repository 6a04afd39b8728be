import { createKannelSmsSender } from '@evenkeel/server/adapters/kannel';
import { ALEX_PHONE, JORDAN_PHONE, WEBHOOK_SECRET } from '../support/builders';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { createTestUser } from '../support/testUser';
import {
  addConfirmedCaregiver,
  buildCaregiverInput,
  endUndoWindow,
  postHelpRequest,
} from '../support/texts';
import { waitUntil } from '../support/waitUntil';
import { startKannel } from './kannelProcesses';
import { startSmppCarrier } from './smppCarrier';

const server = setUpServer(createTestServer);
const NORMAL_OPTIONS = { messageId: 0, priority: 'normal' };
let carrier;
let kannel;
let config;
let sender;

beforeAll(async () => {
  config = {
    KANNEL_USERNAME: 'evenkeel',
    KANNEL_PASSWORD: 'secret',
    SMS_FROM: '+12025550100',
    PUBLIC_URL: server.url,
    SMS_WEBHOOK_SECRET: WEBHOOK_SECRET,
  };
  carrier = await startSmppCarrier();
  kannel = await startKannel({ ...config, SMPP_PORT: carrier.port });
  config.KANNEL_URL = kannel.url;
  sender = createKannelSmsSender(config, server.logger);
  server.context.smsSender = sender;
});

afterAll(async () => {
  await kannel.close();
  await carrier.close();
});

beforeEach(() => {
  carrier.segments.length = 0;
});

async function sendHelpText() {
  const user = await createTestUser(server);
  await addConfirmedCaregiver(server, user);
  await postHelpRequest(user, { locationShared: true });
  await endUndoWindow(server);
  return user;
}

test.each([
  ['a short text', 'Reply YES & get 100% of texts @ 8:00 + more'],
  ['a long text', Array.from({ length: 80 }, (_, index) => `word${index}`).join(' ')],
  ['a name outside GSM-7', 'Zoë needs help'],
  ['a long text outside GSM-7', 'Zoë needs help. '.repeat(15).trim()],
])('%s reaches the carrier whole', async (_description, body) => {
  const status = await sender.send(ALEX_PHONE, body, NORMAL_OPTIONS);

  await waitUntil(() => carrier.getText(ALEX_PHONE).length >= body.length);
  expect(status).toBe('queued');
  expect(carrier.getText(ALEX_PHONE)).toBe(body);
});

test.each([
  ['DELIVRD', 'delivered'],
  ['UNDELIV', 'failed'],
])('the receipt %s marks a help text as %s', async (carrierState, expectedStatus) => {
  const user = await sendHelpText();
  const getStatus = async () => (await user.pullRows('helpRequests'))[0].deliveries[0].status;
  await waitUntil(async () => (await getStatus()) === 'sent');

  carrier.deliverReceipt(
    carrier.segments.find(({ partIndex }) => partIndex === 1),
    carrierState,
  );

  await waitUntil(async () => (await getStatus()) !== 'sent');
  expect(await getStatus()).toBe(expectedStatus);
});

test.each(['Yes', 'Yes 👍'])('the reply "%s" confirms a caregiver', async (text) => {
  const user = await createTestUser(server);
  await user.sendRequest('POST', '/caregivers', buildCaregiverInput());
  const getStatus = async () => (await user.pullRows('caregivers'))[0].status;

  carrier.deliverReply(ALEX_PHONE, text);

  await waitUntil(async () => (await getStatus()) !== 'pending');
  expect(await getStatus()).toBe('confirmed');
});

test('a help text overtakes a backlog of 200 texts', async () => {
  carrier.pauseAcknowledgements();
  await Promise.all(
    Array.from({ length: 200 }, () => sender.send(JORDAN_PHONE, 'Reminder', NORMAL_OPTIONS)),
  );
  await sendHelpText();

  carrier.resumeAcknowledgements();

  await waitUntil(() => carrier.segments.length >= 202);
  // Only the 10 texts that Kannel had already submitted come first.
  expect(carrier.segments.findLastIndex(({ to }) => to === ALEX_PHONE)).toBeLessThanOrEqual(11);
});

test('a wrong password is a final failure', async () => {
  const misconfiguredSender = createKannelSmsSender(
    { ...config, KANNEL_PASSWORD: 'wrong' },
    server.logger,
  );

  expect(await misconfiguredSender.send(ALEX_PHONE, 'Hello', NORMAL_OPTIONS)).toBe('failed');
});

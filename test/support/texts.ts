import { randomUUID } from 'node:crypto';
import { HELP_UNDO_WINDOW_MS } from '@evenkeel/domain/helpRequests';
import { ALEX_PHONE, WEBHOOK_SECRET } from './builders';
import { sendRequest } from './testUser';

export function buildCaregiverInput(overrides = {}) {
  return {
    name: 'Alex',
    phone: ALEX_PHONE,
    relationship: 'Partner',
    receivesHelp: true,
    receivesMissedDose: false,
    ...overrides,
  };
}

export function replyByText(server, from, text, secret = WEBHOOK_SECRET) {
  return sendRequest(
    server,
    'GET',
    `/sms/inbound?secret=${secret}&from=${encodeURIComponent(from)}&text=${encodeURIComponent(text)}`,
  );
}

export function sendReceipt(server, messageId, kannelStatus, secret = WEBHOOK_SECRET) {
  return sendRequest(
    server,
    'GET',
    `/sms/receipt?secret=${secret}&id=${messageId}&status=${kannelStatus}`,
  );
}

/** Removes the texts that arranging a test queued, and their daily counts. */
export function clearOutbox(server) {
  return server.queryRows('delete from sms_messages; delete from sms_daily_counts');
}

export async function addConfirmedCaregiver(server, user, overrides = {}) {
  const { body: caregiver } = await user.sendRequest(
    'POST',
    '/caregivers',
    buildCaregiverInput(overrides),
  );
  await replyByText(server, caregiver.phone, 'YES');
  await clearOutbox(server);
  return caregiver;
}

export async function verifyOwnerPhone(server, user) {
  await user.sendRequest('POST', '/phone/request');
  const [{ body }] = await server.queryRows(
    `select body from sms_messages where kind = 'phone_code' and user_id = $1`,
    [user.userId],
  );
  await user.sendRequest('POST', '/phone/verify', { code: body.match(/\d{6}/)[0] });
  await clearOutbox(server);
}

export async function postHelpRequest(user, fields = {}) {
  const id = randomUUID();
  await user.sendRequest('POST', '/help-requests', { id, ...fields });
  return id;
}

export async function endUndoWindow(server) {
  server.clock.advanceBy(HELP_UNDO_WINDOW_MS);
  await server.sendDueTexts();
}

export function getLocationPath(server, phone = ALEX_PHONE) {
  return server.smsSender
    .listBodies(phone)
    .join()
    .match(/\/location\/\w+/)[0];
}

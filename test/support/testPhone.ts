import { randomUUID } from 'node:crypto';
import { FakeDevice } from '@evenkeel/dev-app/fakes/FakeDevice';
import { saveRow } from '@evenkeel/mobile/data/syncedRows';
import { requestSignInCode, signIn } from '@evenkeel/mobile/services/account/session';
import { createServices } from '@evenkeel/mobile/services/createServices';
import { NEW_YORK } from './builders';
import { LibsqlConnection } from './libsqlConnection';

/** The `PlatformAdapters` of one phone. Its storage outlives the app, so a test can restart it. */
export function createTestPhone(server, overrides = {}) {
  const phone = {
    ...new FakeDevice(server.clock, (url, options) => phone.fetch(url, options)),
    apiUrl: server.url,
    timeZone: NEW_YORK,
    getDeviceTimeZone: () => phone.timeZone,
    generateId: randomUUID,
    sqlite: new LibsqlConnection(),
    /** Every request so far, as "METHOD /path". */
    requests: [],
    /** Replace this to delay, drop or answer requests. */
    interceptRequest: (_route, forwardRequest) => forwardRequest(),
    async fetch(url, options) {
      if (!phone.network.value) throw new TypeError('Network request failed');
      const route = `${options.method} ${url.slice(server.url.length)}`;
      phone.requests.push(route);
      const { method, headers, body } = options;
      return phone.interceptRequest(
        route,
        () => server.fetch(url, { method, headers, body }),
        options,
      );
    },
    ...overrides,
  };
  return phone;
}

/** Runs the app's services without React. Call `stopServices` when done. */
export async function openServices(phone) {
  const abortController = new AbortController();
  const services = await createServices(phone, abortController.signal);
  return { ...services, stopServices: () => abortController.abort() };
}

export async function openSignedInServices(server, user, phone = createTestPhone(server)) {
  const services = await openServices(phone);
  await requestSignInCode(services, user.email);
  await signIn(services, user.email, server.mailer.findLatestCode(user.email));
  await services.sync.requestSync();
  return services;
}

/** Writes a row on the phone without starting a sync. */
export function saveLocalRow(services, tableName, row) {
  return services.database.write((transaction) => saveRow(transaction, tableName, row));
}

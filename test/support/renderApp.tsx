import { setImmediate as waitForPendingWork } from 'node:timers/promises';
import { DialogHost } from '@evenkeel/dev-app/fakes/DialogHost';
import { FakeDateTimePicker } from '@evenkeel/dev-app/fakes/FakeDateTimePicker';
import { App } from '@evenkeel/mobile/App';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { setUpServer } from './setUpServer';
import { createTestPhone, openSignedInServices } from './testPhone';
import { createTestUser } from './testUser';

export function setUpRealServer() {
  return setUpServer(globalThis.nodeUtilities.createTestServer);
}

export function setUpInMemoryServer() {
  return setUpServer(globalThis.nodeUtilities.createInMemoryServer);
}

export function renderApp(phone) {
  render(
    <View>
      <App platform={{ ...phone, DateTimePicker: FakeDateTimePicker }} />
      <DialogHost dialogs={phone.dialogs} />
    </View>,
  );
}

export async function killApp() {
  screen.unmount();
  await waitForPendingWork();
}

export async function restartApp(phone) {
  await killApp();
  renderApp(phone);
}

/** Opens Home on a phone that has signed in and synced. `rows` maps table names to the account's rows. */
export async function renderSignedInApp(
  server,
  { user = undefined, rows = {}, phone = createTestPhone(server) } = {},
) {
  const owner = user ?? (await createTestUser(server));
  for (const [tableName, tableRows] of Object.entries(rows)) {
    await owner.pushRows(tableName, tableRows);
  }
  const services = await openSignedInServices(server, owner, phone);
  services.stopServices();
  await waitForPendingWork();
  renderApp(phone);
  await screen.findByLabelText('Add seizure');
  return { phone, user: owner };
}

import { App } from '@evenkeel/mobile/App';
import type { PlatformAdapters } from '@evenkeel/mobile/platform/adapters';
import { getDeviceTimeZone, systemClock } from '@evenkeel/mobile/platform/clock';
import { expoDisplay } from '@evenkeel/mobile/platform/display';
import { nativeLifecycle } from '@evenkeel/mobile/platform/lifecycle';
import { createExpoSqlite, DATABASE_NAME } from '@evenkeel/mobile/platform/sqlite';
import { openDatabaseAsync } from 'expo-sqlite';
import type { ReactElement } from 'react';
import { getDevApiUrl } from '../devApiUrl';
import { DialogHost } from '../fakes/DialogHost';
import { createDemoBluetooth } from '../fakes/FakeBluetooth';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { FakeDevice } from '../fakes/FakeDevice';
import { browserNetwork, browserSecureStore, connectBrowserSharing } from './browserAdapters';
import { createBrowserAudioPlayer, createBrowserMicrophone } from './browserAudio';
import './preview.css';

// Victory passes this prop to react-native-svg, whose browser build forwards it to the DOM.
const logError = console.error;
console.error = (...values: unknown[]) => {
  if (values[1] !== 'accessibilityHint') logError(...values);
};

const device = new FakeDevice(systemClock, (url, options) => fetch(url, options));

function showNativeScreen(description: string): void {
  void device.dialogs.chooseAction({
    title: 'On a phone',
    message: description,
    actions: [],
    cancelLabel: 'Close',
  });
}
device.links.onOpen = showNativeScreen;
device.smsComposer.onOpen = showNativeScreen;
device.location.permission = 'granted';
device.pushGateway.permission = 'granted';
connectBrowserSharing(device.sharing);

const platform: PlatformAdapters = {
  ...device,
  apiUrl: getDevApiUrl(window.location.hostname),
  getDeviceTimeZone,
  generateId: () => crypto.randomUUID(),
  sqlite: createExpoSqlite(() => openDatabaseAsync(DATABASE_NAME)),
  secureStore: browserSecureStore,
  network: browserNetwork,
  lifecycle: nativeLifecycle,
  DateTimePicker: FakeDateTimePicker,
  bluetooth: createDemoBluetooth(systemClock, getDeviceTimeZone()),
  microphone: createBrowserMicrophone(device),
  audioPlayer: createBrowserAudioPlayer(device),
  display: { ...device.display, loadFonts: expoDisplay.loadFonts },
};

export function BrowserApp(): ReactElement {
  return (
    <>
      <App platform={platform} />
      <DialogHost dialogs={device.dialogs} />
    </>
  );
}

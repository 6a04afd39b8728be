import { App } from '@evenkeel/mobile/App';
import { createPhoneAdapters } from '@evenkeel/mobile/platform/createPhoneAdapters';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { getDevApiUrl } from './devApiUrl';
import { createDemoBluetooth } from './fakes/FakeBluetooth';

const [metroHostname = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];
const platform = createPhoneAdapters(getDevApiUrl(metroHostname));
if (process.env.EXPO_PUBLIC_SIMULATED_RING) {
  platform.bluetooth = createDemoBluetooth(platform.clock, platform.getDeviceTimeZone());
}

export function PhoneApp(): ReactElement {
  return <App platform={platform} />;
}

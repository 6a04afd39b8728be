import { App } from '@evenkeel/mobile/App';
import { createPhoneAdapters } from '@evenkeel/mobile/platform/createPhoneAdapters';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { getDevApiUrl } from './devApiUrl';

const [metroHostname = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];
const platform = createPhoneAdapters(getDevApiUrl(metroHostname));

export function PhoneApp(): ReactElement {
  return <App platform={platform} />;
}

import type { Display } from '@evenkeel/mobile/platform/display';
import type { Haptics } from '@evenkeel/mobile/platform/haptics';
import type { AppStateStatus } from 'react-native';
import { FakeAccessibility } from './FakeAccessibility';
import { FakeDialogs } from './FakeDialogs';
import { FakeEventSource } from './FakeEventSource';
import { FakeLinks } from './FakeLinks';
import { FakeLocation } from './FakeLocation';
import { FakePushGateway } from './FakePushGateway';
import { FakeSecureStore } from './FakeSecureStore';
import { FakeSmsComposer } from './FakeSmsComposer';

/** The fakes of one phone, named as in `PlatformAdapters`. They run in Node and in a browser. */
export class FakeDevice {
  readonly secureStore = new FakeSecureStore();
  readonly network = new FakeEventSource(true);
  readonly lifecycle = new FakeEventSource<AppStateStatus>();
  readonly accessibility = new FakeAccessibility();
  readonly dialogs = new FakeDialogs();
  readonly links = new FakeLinks();
  readonly location = new FakeLocation();
  readonly smsComposer = new FakeSmsComposer();
  readonly pushGateway = new FakePushGateway();
  readonly haptics: Haptics = { playEffect: () => undefined };
  readonly display: Display = {
    loadFonts: async () => undefined,
    hideSplashScreen: () => undefined,
    setAppearance: () => undefined,
    keepAwake: () => () => undefined,
  };
}

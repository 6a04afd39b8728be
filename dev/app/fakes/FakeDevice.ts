import type { Clock } from '@evenkeel/domain/time';
import type { PlatformAdapters } from '@evenkeel/mobile/platform/adapters';
import type { Display } from '@evenkeel/mobile/platform/display';
import type { Haptics } from '@evenkeel/mobile/platform/haptics';
import type { AppStateStatus } from 'react-native';
import { FakeAccessibility } from './FakeAccessibility';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeAuthenticator } from './FakeAuthenticator';
import { FakeBluetooth } from './FakeBluetooth';
import { FakeDialogs } from './FakeDialogs';
import { FakeEventSource } from './FakeEventSource';
import { FakeFileStore } from './FakeFileStore';
import { FakeLinks } from './FakeLinks';
import { FakeLocation } from './FakeLocation';
import { FakeMicrophone } from './FakeMicrophone';
import { FakePushGateway } from './FakePushGateway';
import { FakeSecureStore } from './FakeSecureStore';
import { FakeSharing } from './FakeSharing';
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
    setCaptureBlocked: () => undefined,
    keepAwake: () => () => undefined,
  };
  readonly authenticator = new FakeAuthenticator();
  readonly bluetooth = new FakeBluetooth();
  readonly audioPlayer = new FakeAudioPlayer();
  readonly fileStore: FakeFileStore;
  readonly sharing: FakeSharing;
  readonly microphone: FakeMicrophone;

  constructor(
    readonly clock: Clock,
    readonly fetch: PlatformAdapters['fetch'],
  ) {
    this.fileStore = new FakeFileStore(fetch);
    this.sharing = new FakeSharing(this.fileStore);
    this.microphone = new FakeMicrophone(clock, this.fileStore);
  }
}

import type { Clock } from '@evenkeel/domain/time';
import type { ComponentType } from 'react';
import type { Accessibility } from './accessibility';
import type { AudioPlayer } from './audioPlayer';
import type { Authenticator } from './authenticator';
import type { Bluetooth } from './bluetooth';
import type { Dialogs } from './dialogs';
import type { Display } from './display';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { LocationProvider } from './location';
import type { Microphone } from './microphone';
import type { DateTimePickerProps } from './NativeDateTimePicker';
import type { Network } from './network';
import type { PushGateway } from './pushGateway';
import type { SecureStore } from './secureStore';
import type { Sharing } from './sharing';
import type { SmsComposer } from './smsComposer';
import type { SqliteConnection } from './sqlite';

/** Everything outside JavaScript that the app uses. An entry point passes it to `<App>`. */
export interface PlatformAdapters {
  apiUrl: string;
  fetch(url: string, options: RequestInit): Promise<Response>;
  clock: Clock;
  getDeviceTimeZone(): string;
  generateId(): string;
  sqlite: SqliteConnection;
  secureStore: SecureStore;
  network: Network;
  lifecycle: Lifecycle;
  display: Display;
  accessibility: Accessibility;
  dialogs: Dialogs;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptics: Haptics;
  links: Links;
  location: LocationProvider;
  smsComposer: SmsComposer;
  pushGateway: PushGateway;
  fileStore: FileStore;
  sharing: Sharing;
  microphone: Microphone;
  audioPlayer: AudioPlayer;
  bluetooth: Bluetooth;
  authenticator: Authenticator;
}

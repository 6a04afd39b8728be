import { randomUUID } from 'expo-crypto';
import { getDeviceTimeZone, systemClock } from './clock';
import type { PlatformAdapters } from './adapters';
import { nativeAccessibility } from './accessibility';
import { nativeDialogs } from './dialogs';
import { expoDisplay } from './display';
import { expoHaptics } from './haptics';
import { nativeLifecycle } from './lifecycle';
import { nativeLinks } from './links';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNetInfoNetwork } from './network';
import { expoPushGateway } from './pushGateway';
import { expoAudioPlayer } from './audioPlayer';
import { expoFileStore } from './fileStore';
import { expoMicrophone } from './microphone';
import { expoSharing } from './sharing';
import { blePlxBluetooth } from './bluetooth';
import { expoAuthenticator } from './authenticator';
import { expoSecureStore } from './secureStore';
import { expoLocation } from './location';
import { expoSmsComposer } from './smsComposer';
import { createEncryptedSqlite } from './sqlite';

export function createPhoneAdapters(apiUrl: string): PlatformAdapters {
  return {
    apiUrl,
    fetch: (url, options) => fetch(url, options),
    clock: systemClock,
    getDeviceTimeZone,
    generateId: randomUUID,
    sqlite: createEncryptedSqlite(expoSecureStore),
    secureStore: expoSecureStore,
    network: createNetInfoNetwork(apiUrl),
    lifecycle: nativeLifecycle,
    display: expoDisplay,
    accessibility: nativeAccessibility,
    dialogs: nativeDialogs,
    DateTimePicker: NativeDateTimePicker,
    haptics: expoHaptics,
    links: nativeLinks,
    location: expoLocation,
    smsComposer: expoSmsComposer,
    pushGateway: expoPushGateway,
    fileStore: expoFileStore,
    sharing: expoSharing,
    microphone: expoMicrophone,
    audioPlayer: expoAudioPlayer,
    bluetooth: blePlxBluetooth,
    authenticator: expoAuthenticator,
  };
}

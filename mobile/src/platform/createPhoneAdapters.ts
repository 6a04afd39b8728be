import { randomUUID } from 'expo-crypto';
import { nativeAccessibility } from './accessibility';
import type { PlatformAdapters } from './adapters';
import { expoAudioPlayer } from './audioPlayer';
import { expoAuthenticator } from './authenticator';
import { blePlxBluetooth } from './bluetooth';
import { getDeviceTimeZone, systemClock } from './clock';
import { nativeDialogs } from './dialogs';
import { expoDisplay } from './display';
import { expoFileStore } from './fileStore';
import { expoHaptics } from './haptics';
import { nativeLifecycle } from './lifecycle';
import { nativeLinks } from './links';
import { expoLocation } from './location';
import { expoMicrophone } from './microphone';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNetInfoNetwork } from './network';
import { expoPushGateway } from './pushGateway';
import { expoSecureStore } from './secureStore';
import { expoSharing } from './sharing';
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

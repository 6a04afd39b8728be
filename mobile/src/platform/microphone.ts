import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';
import { setAudioMode } from './audioMode';
import type { PermissionStatus } from './permissions';

export interface Recording {
  pause(): void;
  resume(): void;
  /** The system can pause and resume a recording by itself. `durationMs` excludes pauses. */
  getStatus(): { isRecording: boolean; durationMs: number };
  /** Resolves to the URI of the finished file. */
  stop(): Promise<string>;
}

export interface Microphone {
  requestPermission(): Promise<PermissionStatus>;
  startRecording(): Promise<Recording>;
}

// AAC, mono, 64 kbit/s: five minutes are 2.4 MB.
const OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  directory: 'document',
  numberOfChannels: 1,
  bitRate: 64_000,
};

export const expoMicrophone: Microphone = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).status,

  async startRecording() {
    await setAudioMode('recording');
    // Unlike the hook, the constructor expects the platform's options at the top level.
    const recorder = new AudioModule.AudioRecorder({
      ...OPTIONS,
      ...(Platform.OS === 'ios' ? OPTIONS.ios : OPTIONS.android),
    });
    await recorder.prepareToRecordAsync(OPTIONS);
    recorder.record();
    return {
      pause: () => recorder.pause(),
      resume: () => recorder.record(),
      getStatus() {
        const { isRecording, durationMillis } = recorder.getStatus();
        return { isRecording, durationMs: durationMillis };
      },
      async stop() {
        const { uri } = recorder;
        await recorder.stop();
        recorder.release();
        if (!uri) throw new Error('AudioRecorder.uri is null after recording');
        return uri;
      },
    };
  },
};

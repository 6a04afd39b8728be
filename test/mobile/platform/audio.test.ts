import { expoAudioPlayer } from '@evenkeel/mobile/platform/audioPlayer';
import { expoMicrophone } from '@evenkeel/mobile/platform/microphone';
import { setAudioModeAsync } from 'expo-audio';

const mockPlayer = { addListener: jest.fn(), setActiveForLockScreen: jest.fn() };
const mockRecorder = { prepareToRecordAsync: jest.fn(), record: jest.fn() };
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));

test('a recording is prepared with options, so that it gets a new file among the documents', async () => {
  await expoMicrophone.startRecording();

  expect(mockRecorder.prepareToRecordAsync).toHaveBeenCalledWith(
    expect.objectContaining({ directory: 'document' }),
  );
});

test('a source with a lock-screen title plays in the background', async () => {
  await expoAudioPlayer.openSource({ uri: 'live.m3u8', lockScreenTitle: 'Sleep audio' }, jest.fn());

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, interruptionMode: 'doNotMix' }),
  );
  expect(mockPlayer.setActiveForLockScreen).toHaveBeenCalled();
});

test('an error in a status event counts as a failure although the player still buffers', async () => {
  const onStatus = jest.fn();
  await expoAudioPlayer.openSource({ uri: 'live.m3u8' }, onStatus);

  mockPlayer.addListener.mock.lastCall[1]({ error: 'HTTP 404', isBuffering: true, currentTime: 0 });

  expect(onStatus).toHaveBeenCalledWith({ state: 'failed', positionSec: 0 });
});

import { setAudioModeAsync } from 'expo-audio';

/** Passes every field, because expo-audio resets those that are omitted. */
export function setAudioMode(
  purpose: 'recording' | 'playback' | 'backgroundPlayback',
): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    allowsRecording: purpose === 'recording',
    allowsBackgroundRecording: false,
    shouldPlayInBackground: purpose === 'backgroundPlayback',
    shouldRouteThroughEarpiece: false,
  });
}

import { createAudioPlayer, type AudioStatus } from 'expo-audio';
import { setAudioMode } from './audioMode';

export interface AudioSource {
  uri: string;
  headers?: Record<string, string>;
  /** With a title, playback continues while the screen is locked. */
  lockScreenTitle?: string;
}

export interface PlaybackStatus {
  state: 'playing' | 'buffering' | 'paused' | 'finished' | 'failed';
  positionSec: number;
}

export interface Playback {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  /** From 0 to 1. */
  setVolume(volume: number): void;
  close(): void;
}

export interface AudioPlayer {
  openSource(source: AudioSource, onStatus: (status: PlaybackStatus) => void): Promise<Playback>;
}

function getPlaybackState({
  error,
  didJustFinish,
  isBuffering,
  isLoaded,
  playing,
}: AudioStatus): PlaybackStatus['state'] {
  if (error) return 'failed';
  if (didJustFinish) return 'finished';
  if (isBuffering || !isLoaded) return 'buffering';
  return playing ? 'playing' : 'paused';
}

export const expoAudioPlayer: AudioPlayer = {
  async openSource({ uri, headers, lockScreenTitle }, onStatus) {
    await setAudioMode(lockScreenTitle ? 'backgroundPlayback' : 'playback');
    const player = createAudioPlayer({ uri, headers });
    // Errors appear only in status events, never when the status is polled.
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatus({ state: getPlaybackState(status), positionSec: status.currentTime }),
    );
    // Without lock-screen controls, Android stops background playback after three minutes.
    if (lockScreenTitle) {
      player.setActiveForLockScreen(true, { title: lockScreenTitle, artist: 'Evenkeel' });
    }
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionSec) => void player.seekTo(positionSec),
      setVolume(volume) {
        player.volume = volume;
      },
      close() {
        subscription.remove();
        player.pause();
        if (lockScreenTitle) player.clearLockScreenControls();
        player.remove();
        player.release();
      },
    };
  },
};

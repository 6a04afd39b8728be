import { SLEEP_AUDIO_PLAYLIST_NAME } from '@evenkeel/domain/kits';
import { getElapsedMs, SECOND_MS } from '@evenkeel/domain/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Playback, PlaybackStatus } from '../../platform/audioPlayer';
import type { ServiceContext } from '../serviceContext';

const STALL_TIMEOUT_MS = 15 * SECOND_MS;

export interface LiveAudioState {
  phase: 'stopped' | 'connecting' | 'playing' | 'unavailable';
  volume: number;
}

export interface LiveAudio {
  store: StoreApi<LiveAudioState>;
  startListening(): Promise<void>;
  stopListening(): void;
  /** For a memo, whose audio mode would otherwise end the stream silently when the phone locks. */
  releaseAudioSession(): void;
  setVolume(volume: number): void;
}

/** Plays the hub's stream. It continues on other screens and while the phone is locked. */
export function createLiveAudio({ api, platform, signal, toastStore }: ServiceContext): LiveAudio {
  const { audioPlayer, clock } = platform;
  const store = createStore<LiveAudioState>(() => ({ phase: 'stopped', volume: 1 }));
  let playback: Playback | null = null;
  let stallTimer: ReturnType<typeof setInterval> | undefined;
  let lastProgress = { positionSec: 0, at: clock.getNow() };

  function endPlayback(phase: 'stopped' | 'unavailable'): void {
    clearInterval(stallTimer);
    playback?.close();
    playback = null;
    store.setState({ phase });
  }

  function handleStatus({ state, positionSec }: PlaybackStatus): void {
    if (state === 'failed' || state === 'finished') return endPlayback('unavailable');
    if (state !== 'playing' || positionSec === lastProgress.positionSec) return;
    lastProgress = { positionSec, at: clock.getNow() };
    if (store.getState().phase !== 'playing') store.setState({ phase: 'playing' });
  }

  // iOS reports no event when a stream stalls.
  function checkForStall(): void {
    if (getElapsedMs(lastProgress.at, clock.getNow()) >= STALL_TIMEOUT_MS) {
      endPlayback('unavailable');
    }
  }

  signal.addEventListener('abort', () => endPlayback('stopped'));
  return {
    store,
    stopListening: () => endPlayback('stopped'),
    releaseAudioSession() {
      if (!playback) return;
      endPlayback('stopped');
      toastStore.showToast('Sleep audio has stopped for this memo', 'error');
    },
    setVolume(volume) {
      playback?.setVolume(volume);
      store.setState({ volume });
    },
    async startListening() {
      const { url: uri, headers } = api.getEndpoint(`/sleep-audio/${SLEEP_AUDIO_PLAYLIST_NAME}`);
      store.setState({ phase: 'connecting' });
      const openedPlayback = await audioPlayer
        .openSource({ uri, headers, lockScreenTitle: 'Sleep audio' }, handleStatus)
        .catch(() => null);
      if (playback || store.getState().phase !== 'connecting') return openedPlayback?.close();
      if (!openedPlayback) return endPlayback('unavailable');
      playback = openedPlayback;
      lastProgress = { positionSec: 0, at: clock.getNow() };
      stallTimer = setInterval(checkForStall, SECOND_MS);
      playback.setVolume(store.getState().volume);
      playback.play();
    },
  };
}

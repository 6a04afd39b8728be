import type { AudioPlayer, PlaybackStatus } from '@evenkeel/mobile/platform/audioPlayer';
import type { Microphone } from '@evenkeel/mobile/platform/microphone';
import Hls from 'hls.js';
import type { FakeDevice } from '../fakes/FakeDevice';

const STATES_BY_EVENT: Record<string, PlaybackStatus['state']> = {
  playing: 'playing',
  waiting: 'buffering',
  pause: 'paused',
  ended: 'finished',
  error: 'failed',
};

export function createBrowserAudioPlayer({ fileStore }: FakeDevice): AudioPlayer {
  return {
    async openSource({ uri, headers = {} }, onStatus) {
      const audio = new Audio();
      const abortController = new AbortController();
      const listenerOptions = { signal: abortController.signal };
      const reportState = (state: PlaybackStatus['state']): void =>
        onStatus({ state, positionSec: audio.currentTime });
      for (const [eventName, state] of Object.entries(STATES_BY_EVENT)) {
        audio.addEventListener(eventName, () => reportState(state), listenerOptions);
      }
      audio.addEventListener(
        'timeupdate',
        () => reportState(audio.paused ? 'paused' : 'playing'),
        listenerOptions,
      );

      const hls = new Hls({
        xhrSetup: (request) =>
          Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value)),
      });
      if (uri.endsWith('.m3u8')) {
        hls.on(Hls.Events.ERROR, (_event, { fatal }) => fatal && reportState('failed'));
        hls.loadSource(uri);
        hls.attachMedia(audio);
      } else {
        audio.src = URL.createObjectURL(new Blob([fileStore.readUri(uri)]));
      }

      return {
        // A failure also raises the element's error event.
        play: () => void audio.play().catch(() => undefined),
        pause: () => audio.pause(),
        seekTo: (positionSec) => (audio.currentTime = positionSec),
        setVolume: (volume) => (audio.volume = volume),
        close() {
          abortController.abort();
          audio.pause();
          hls.destroy();
        },
      };
    },
  };
}

/** Records from the computer's microphone, or the fake's tone when there is none to use. */
export function createBrowserMicrophone({ microphone, fileStore }: FakeDevice): Microphone {
  return {
    requestPermission: () => microphone.requestPermission(),
    async startRecording() {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
      const fakeRecording = await microphone.startRecording();
      if (!stream) return fakeRecording;

      const recorder = new MediaRecorder(stream);
      const recordedBlob = new Promise<Blob>((resolve) =>
        recorder.addEventListener('dataavailable', ({ data }) => resolve(data)),
      );
      recorder.start();
      return {
        getStatus: fakeRecording.getStatus,
        pause: () => [recorder, fakeRecording].forEach((target) => target.pause()),
        resume: () => [recorder, fakeRecording].forEach((target) => target.resume()),
        async stop() {
          recorder.stop();
          stream.getTracks().forEach((track) => track.stop());
          return fileStore.addTemporaryFile(
            'recording',
            new Uint8Array(await (await recordedBlob).arrayBuffer()),
          );
        },
      };
    },
  };
}

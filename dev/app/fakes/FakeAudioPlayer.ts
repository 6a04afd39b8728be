import type {
  AudioPlayer,
  AudioSource,
  Playback,
  PlaybackStatus,
} from '@evenkeel/mobile/platform/audioPlayer';

class FakePlayback implements Playback {
  status: PlaybackStatus = { state: 'paused', positionSec: 0 };
  volume = 1;
  isClosed = false;

  constructor(
    readonly source: AudioSource,
    private readonly onStatus: (status: PlaybackStatus) => void,
  ) {}

  reportStatus(changes: Partial<PlaybackStatus>): void {
    this.status = { ...this.status, ...changes };
    if (!this.isClosed) this.onStatus(this.status);
  }

  play(): void {
    this.reportStatus({ state: 'playing' });
  }

  pause(): void {
    this.reportStatus({ state: 'paused' });
  }

  seekTo(positionSec: number): void {
    this.reportStatus({ positionSec });
  }

  setVolume(volume: number): void {
    this.volume = volume;
  }

  close(): void {
    this.isClosed = true;
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  readonly playbacks: FakePlayback[] = [];

  async openSource(
    source: AudioSource,
    onStatus: (status: PlaybackStatus) => void,
  ): Promise<Playback> {
    const playback = new FakePlayback(source, onStatus);
    this.playbacks.push(playback);
    return playback;
  }
}

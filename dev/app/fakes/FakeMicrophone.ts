import { getElapsedMs, SECOND_MS, type Clock, type Timestamp } from '@evenkeel/domain/time';
import type { Microphone, Recording } from '@evenkeel/mobile/platform/microphone';
import type { FakeFileStore } from './FakeFileStore';
import { FakePermission } from './FakePermission';
import { buildToneAudio } from './toneAudio';

/** Records a tone, for as long as `clock` says. */
export class FakeMicrophone extends FakePermission implements Microphone {
  /** Pausing or resuming this directly acts as the system would. */
  latestRecording?: Recording;

  constructor(
    private readonly clock: Clock,
    private readonly fileStore: FakeFileStore,
  ) {
    super();
  }

  async startRecording(): Promise<Recording> {
    let completedMs = 0;
    let resumedAt: Timestamp | null = this.clock.getNow();
    const getDurationMs = (): number =>
      completedMs + (resumedAt ? getElapsedMs(resumedAt, this.clock.getNow()) : 0);
    const recording: Recording = {
      pause() {
        completedMs = getDurationMs();
        resumedAt = null;
      },
      resume: () => {
        resumedAt ??= this.clock.getNow();
      },
      getStatus: () => ({ isRecording: resumedAt !== null, durationMs: getDurationMs() }),
      stop: async () => {
        recording.pause();
        return this.fileStore.addTemporaryFile(
          'recording',
          buildToneAudio(completedMs / SECOND_MS),
        );
      },
    };
    this.latestRecording = recording;
    return recording;
  }
}

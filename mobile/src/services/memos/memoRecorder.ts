import { formatMonthDay, formatTime } from '@evenkeel/domain/format';
import { MAX_MEMO_DURATION_SEC } from '@evenkeel/domain/memos';
import { SECOND_MS, toLocalDate } from '@evenkeel/domain/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { saveRow } from '../../data/syncedRows';
import type { Recording } from '../../platform/microphone';
import type { Services } from '../createServices';
import { getMemoFile } from './memoFiles';

const POLL_INTERVAL_MS = 100;

export interface RecorderState {
  phase:
    'starting' | 'denied' | 'unavailable' | 'recording' | 'paused' | 'saving' | 'unsaved' | 'saved';
  durationSec: number;
}

export interface MemoRecorder {
  store: StoreApi<RecorderState>;
  startRecording(): Promise<void>;
  togglePause(): void;
  /** Stops and saves. After a failure the phase is `unsaved`, and it can be called again. */
  finishRecording(): Promise<void>;
  /** Saves what was recorded, and prevents a start that is still waiting for permission. */
  close(): void;
}

/** Records one memo. */
export function createMemoRecorder(
  { appLock, liveAudio, platform, sync }: Services,
  memoId: string,
  timeZone: string,
): MemoRecorder {
  const { microphone, lifecycle, fileStore, clock } = platform;
  const store = createStore<RecorderState>(() => ({ phase: 'starting', durationSec: 0 }));
  let recording: Recording | null = null;
  let recordedUri: string | null = null;
  let stopMonitoring: (() => void) | undefined;
  let isClosed = false;

  function saveMemo(sourceUri: string): Promise<void> {
    const createdAt = clock.getNow();
    const file = getMemoFile(memoId);
    return sync.saveChanges(async (transaction) => {
      await saveRow(transaction, 'memos', {
        id: memoId,
        title: `Memo, ${formatMonthDay(toLocalDate(createdAt, timeZone))} at ${formatTime(createdAt, timeZone)}`,
        tag: 'symptom',
        durationSec: Math.max(1, store.getState().durationSec),
        fileUri: file.name,
        remotePath: null,
        includeInReport: false,
        remindAt: null,
        createdAt,
      });
      await fileStore.importFile(sourceUri, file);
    });
  }

  /** Never lowers the duration, because a recorder that the system has stopped reports 0. */
  function readDuration(activeRecording: Recording): void {
    const durationSec = Math.min(
      MAX_MEMO_DURATION_SEC,
      Math.floor(activeRecording.getStatus().durationMs / SECOND_MS),
    );
    if (durationSec > store.getState().durationSec) store.setState({ durationSec });
  }

  async function finishRecording(): Promise<void> {
    const { phase } = store.getState();
    if (!recording || phase === 'saving' || phase === 'saved') return;
    stopMonitoring?.();
    store.setState({ phase: 'saving' });
    try {
      if (!recordedUri) readDuration(recording);
      recordedUri ??= await recording.stop();
      await saveMemo(recordedUri);
      store.setState({ phase: 'saved' });
    } catch {
      store.setState({ phase: 'unsaved' });
    }
  }

  function checkRecording(activeRecording: Recording): void {
    readDuration(activeRecording);
    const { isRecording } = activeRecording.getStatus();
    const { phase, durationSec } = store.getState();
    if (durationSec >= MAX_MEMO_DURATION_SEC) void finishRecording();
    // An interruption, such as a call, has paused it.
    else if (phase === 'recording' && !isRecording) store.setState({ phase: 'paused' });
    // expo-audio resumes a paused recorder when an interruption ends.
    else if (phase === 'paused' && isRecording) activeRecording.pause();
  }

  function startMonitoring(activeRecording: Recording): () => void {
    const timer = setInterval(() => checkRecording(activeRecording), POLL_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state === 'background') void finishRecording();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return {
    store,
    finishRecording,
    async startRecording() {
      store.setState({ phase: 'starting' });
      try {
        const permission = await appLock.runPrompt(() => microphone.requestPermission());
        if (permission !== 'granted') return store.setState({ phase: 'denied' });
        if (isClosed) return;
        liveAudio.releaseAudioSession();
        recording = await microphone.startRecording();
        stopMonitoring = startMonitoring(recording);
        store.setState({ phase: 'recording' });
        if (isClosed) await finishRecording();
      } catch {
        store.setState({ phase: 'unavailable' });
      }
    },
    togglePause() {
      const isPausing = store.getState().phase === 'recording';
      if (isPausing) recording?.pause();
      else recording?.resume();
      store.setState({ phase: isPausing ? 'paused' : 'recording' });
    },
    close() {
      isClosed = true;
      void finishRecording();
    },
  };
}

import type { Memo } from '@evenkeel/domain/memos';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { Playback, PlaybackStatus } from '../platform/audioPlayer';
import { ensureMemoFile } from '../services/memos/memoFiles';
import { useAction } from './useAction';

interface MemoPlayback extends PlaybackStatus {
  isLoading: boolean;
  togglePlayback(): void;
  seekTo(positionSec: number): void;
}

/** Opens the audio on the first play, and downloads it then if needed. */
export function useMemoPlayback(memo: Memo): MemoPlayback {
  const services = useServices();
  const { audioPlayer, fileStore } = services.platform;
  const [status, setStatus] = useState<PlaybackStatus>({ state: 'paused', positionSec: 0 });
  const playback = useRef<Playback | null>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      playback.current?.close();
    };
  }, []);

  function handleStatus(nextStatus: PlaybackStatus): void {
    const hasEnded = nextStatus.state === 'finished' || nextStatus.state === 'failed';
    setStatus(hasEnded ? { ...nextStatus, positionSec: 0 } : nextStatus);
    if (!hasEnded) return;
    playback.current?.close();
    playback.current = null;
  }

  const openAction = useAction(async () => {
    const uri = fileStore.getUri(await ensureMemoFile(services, memo));
    services.liveAudio.releaseAudioSession();
    const openedPlayback = await audioPlayer.openSource({ uri }, handleStatus);
    if (!isMounted.current) return openedPlayback.close();
    playback.current = openedPlayback;
    openedPlayback.seekTo(status.positionSec);
    openedPlayback.play();
  });

  return {
    ...status,
    isLoading: openAction.isRunning,
    togglePlayback() {
      if (!playback.current) openAction.run();
      else if (status.state === 'playing') playback.current.pause();
      else playback.current.play();
    },
    seekTo(positionSec) {
      playback.current?.seekTo(positionSec);
      setStatus({ ...status, positionSec });
    },
  };
}

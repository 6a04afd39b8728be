import { getElapsedMs, SECOND_MS, type Timestamp } from '@evenkeel/domain/time';
import type { SeizureTimer } from '../../stores/deviceStore';

/** Derived from timestamps, so the timer keeps counting while the app is not running. */
export function getTimerElapsedSec({ startedAt, stoppedAt }: SeizureTimer, now: Timestamp): number {
  return Math.max(0, Math.floor(getElapsedMs(startedAt, stoppedAt ?? now) / SECOND_MS));
}

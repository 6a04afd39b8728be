import { MINUTE_MS, SECOND_MS } from '@evenkeel/domain/time';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface BackgroundTask {
  /**
   * Resolves, to whether it succeeded, after a run that started after this call. Requests made
   * during a run share the next one.
   */
  requestRun(): Promise<boolean>;
}

/** Runs `operation` one at a time, and retries a failure with exponential backoff until `signal` aborts. */
export function createBackgroundTask(
  operation: () => Promise<void>,
  signal: AbortSignal,
): BackgroundTask {
  let latestRun = Promise.resolve(true);
  let isRunQueued = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function runOperation(): Promise<boolean> {
    isRunQueued = false;
    clearTimeout(retryTimer);
    if (signal.aborted) return false;
    try {
      await operation();
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      return true;
    } catch {
      if (!signal.aborted) retryTimer = setTimeout(requestRun, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      return false;
    }
  }

  function requestRun(): Promise<boolean> {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(runOperation);
    }
    return latestRun;
  }

  return { requestRun };
}

import { setTimeout as delay } from 'node:timers/promises';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@evenkeel/domain/time';
import type { SmsSender, SmsSendOptions } from '../../adapters/smsSender';
import { toHelpContext, type ServerContext } from '../../context';
import { refreshHelpRequest } from '../help/deliveries';
import { runUserTransaction } from '../sync/revisions';
import {
  claimSmsBatch,
  saveSmsOutcomes,
  SMS_LEASE_MS,
  type ClaimedSms,
  type SmsOutcome,
} from './claims';

interface DispatchSettings {
  priority: SmsSendOptions['priority'];
  batchSize: number;
  maxConcurrentBatchCount: number;
  maxRetryDelayMs: number;
}

// Each urgent text is a batch of its own, so a send that hangs delays no other.
const URGENT_SETTINGS: DispatchSettings = {
  priority: 'urgent',
  batchSize: 1,
  maxConcurrentBatchCount: 1000,
  maxRetryDelayMs: 10 * SECOND_MS,
};
const POLL_INTERVAL_MS = 200;

function getNormalSettings({ maxConcurrentSendCount = 4000 }: SmsSender): DispatchSettings {
  const maxConcurrentBatchCount = 4;
  return {
    priority: 'normal',
    batchSize: Math.ceil(maxConcurrentSendCount / maxConcurrentBatchCount),
    maxConcurrentBatchCount,
    maxRetryDelayMs: 2 * MINUTE_MS,
  };
}

export async function recordSmsOutcomes(
  context: ServerContext,
  outcomes: SmsOutcome[],
): Promise<void> {
  for (const { userId, helpRequestId } of await saveSmsOutcomes(context.db, outcomes)) {
    await runUserTransaction(context, userId, (transaction) =>
      refreshHelpRequest(transaction, helpRequestId),
    );
  }
}

async function attemptSend(
  { smsSender, clock, logger }: ServerContext,
  settings: DispatchSettings,
  message: ClaimedSms,
): Promise<SmsOutcome> {
  const { id, recipient, body, attemptCount } = message;
  if (message.isSuppressed) return { id, status: 'failed' };
  try {
    return {
      id,
      status: await smsSender.send(recipient, body, { messageId: id, priority: settings.priority }),
    };
  } catch (error) {
    logger.warn({ err: error, messageId: id, attemptCount }, 'Sending a text failed');
    const retryDelayMs = Math.min(2 ** (attemptCount - 1) * SECOND_MS, settings.maxRetryDelayMs);
    return { id, status: 'pending', retryAt: addMilliseconds(clock.getNow(), retryDelayMs) };
  }
}

/** Never rejects. Recording is retried during the lease, so a dropped connection repeats no text. */
async function sendBatch(
  context: ServerContext,
  settings: DispatchSettings,
  messages: ClaimedSms[],
): Promise<void> {
  const leaseEndMs = performance.now() + SMS_LEASE_MS;
  const outcomes = await Promise.all(
    messages.map((message) => attemptSend(context, settings, message)),
  );
  do {
    try {
      return await recordSmsOutcomes(context, outcomes);
    } catch (error) {
      context.logger.error({ err: error }, 'Recording sent texts failed');
      await delay(SECOND_MS);
    }
  } while (performance.now() < leaseEndMs);
}

/** Claims batches until none is due, and adds each to `activeBatches` for as long as it is being sent. */
async function startDueBatches(
  context: ServerContext,
  settings: DispatchSettings,
  activeBatches: Set<Promise<void>>,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const messages = await claimSmsBatch(
      context.db,
      settings.priority,
      settings.batchSize,
      context.clock.getNow(),
    );
    if (messages.length === 0) return;
    const batch = sendBatch(context, settings, messages).finally(() => activeBatches.delete(batch));
    activeBatches.add(batch);
    if (activeBatches.size >= settings.maxConcurrentBatchCount) await Promise.race(activeBatches);
  }
}

async function runDispatchLoop(
  context: ServerContext,
  settings: DispatchSettings,
  signal: AbortSignal,
): Promise<void> {
  const activeBatches = new Set<Promise<void>>();
  while (!signal.aborted) {
    try {
      await startDueBatches(context, settings, activeBatches, signal);
    } catch (error) {
      context.logger.error({ err: error }, 'Claiming texts failed');
    }
    await delay(POLL_INTERVAL_MS);
  }
  await Promise.all(activeBatches);
}

/** Returns the function that stops the loops, and resolves once every claimed text is recorded. */
export function startSmsDispatcher(context: ServerContext): () => Promise<void> {
  const abortController = new AbortController();
  const loops = [
    runDispatchLoop(toHelpContext(context), URGENT_SETTINGS, abortController.signal),
    runDispatchLoop(context, getNormalSettings(context.smsSender), abortController.signal),
  ];
  return async () => {
    abortController.abort();
    await Promise.all(loops);
  };
}

import type { Timestamp } from '@evenkeel/domain/time';
import { parseCronItems, run } from 'graphile-worker';
import type { ServerContext } from './context';
import { createWorkerLogger } from './logger';
import { eraseDeletedAccounts } from './modules/account/deletion';
import { eraseExpiredData } from './modules/account/retention';
import { extendDosePlans } from './modules/doses/planning';
import {
  queueDoseCorrections,
  queueDoseReminders,
  queueMissedDoseAlerts,
} from './modules/doses/reminders';
import { queueMemoReminders } from './modules/memos/reminders';

/** Each job is idempotent, so the next run finishes what a failed or killed one left. */
type Job = (context: ServerContext, now: Timestamp) => Promise<void>;

export const JOBS: Record<string, Job> = {
  extendDosePlans,
  queueDoseReminders,
  queueMissedDoseAlerts,
  queueDoseCorrections,
  queueMemoReminders,
  eraseExpiredData,
  eraseDeletedAccounts,
};

// A job holds up to two connections, and the pool must have some left for requests.
const JOB_CONCURRENCY = 4;

/** Catches errors, because graphile-worker would log and store their messages. */
async function runJob(context: ServerContext, jobName: string, job: Job): Promise<void> {
  try {
    await job(context, context.clock.getNow());
  } catch (error) {
    context.logger.error({ err: error, jobName }, 'Job failed');
  }
}

/** Runs every job once a minute, in one of the server processes. Returns the function that stops this. */
export async function startJobs(context: ServerContext): Promise<() => Promise<void>> {
  const runner = await run({
    pgPool: context.db.$client,
    logger: createWorkerLogger(context.logger),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      Object.entries(JOBS).map(([jobName, job]) => [jobName, () => runJob(context, jobName, job)]),
    ),
    parsedCronItems: parseCronItems(
      Object.keys(JOBS).map((task) => ({ task, match: '* * * * *', options: { maxAttempts: 1 } })),
    ),
  });
  return () => runner.stop();
}

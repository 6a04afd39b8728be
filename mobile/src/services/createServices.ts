import type { PlatformAdapters } from '../platform/adapters';
import type { BackgroundTask } from './backgroundTask';
import { createHelpService, type HelpService } from './help/helpService';
import { createMemoFileTask } from './memos/memoFiles';
import { createReminderService, type ReminderService } from './reminders/reminderService';
import { createLiveAudio, type LiveAudio } from './ring/liveAudio';
import { createRingService, type RingService } from './ring/ringService';
import { createServiceContext, type ServiceContext } from './serviceContext';
import { createSyncService, type SyncService } from './sync/syncService';

export interface Services extends ServiceContext {
  sync: SyncService;
  help: HelpService;
  reminders: ReminderService;
  memoFiles: BackgroundTask;
  ring: RingService;
  liveAudio: LiveAudio;
}

export async function createServices(
  platform: PlatformAdapters,
  signal: AbortSignal,
): Promise<Services> {
  const context = await createServiceContext(platform, signal);
  const sync = createSyncService(context);
  return {
    ...context,
    sync,
    help: createHelpService(context),
    reminders: createReminderService(context, sync),
    memoFiles: createMemoFileTask(context, sync),
    ring: createRingService(context, sync),
    liveAudio: createLiveAudio(context),
  };
}

import type { PlatformAdapters } from '../platform/adapters';
import { createServiceContext, type ServiceContext } from './serviceContext';
import { createSyncService, type SyncService } from './sync/syncService';

export interface Services extends ServiceContext {
  sync: SyncService;
}

export async function createServices(
  platform: PlatformAdapters,
  signal: AbortSignal,
): Promise<Services> {
  const context = await createServiceContext(platform, signal);
  const sync = createSyncService(context);
  return { ...context, sync };
}

import { getMissedDoseCutoff } from '@evenkeel/domain/doseEvents';
import type { Profile } from '@evenkeel/domain/profile';
import { includesPush } from '@evenkeel/domain/reminderChannels';
import { addMilliseconds, type Timestamp } from '@evenkeel/domain/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ALL_TIME, createPageQuery } from '../../data/paging';
import { listUnmarkedDoses, markDose } from '../../data/repositories/doses';
import { listMemosWithReminders } from '../../data/repositories/memos';
import { refreshPlannedDoses } from '../../data/repositories/plannedDoses';
import type { NotificationResponse } from '../../platform/pushGateway';
import { updateProfile } from '../account/profile';
import { createBackgroundTask } from '../backgroundTask';
import type { ServiceContext } from '../serviceContext';
import type { SyncService } from '../sync/syncService';
import { planNotifications, type PlannedNotification } from './notificationPlan';

export interface ReminderService {
  /** The memo of a notification that was opened, until the app has navigated to it. */
  store: StoreApi<{ openedMemoId: string | null }>;
  /** Brings the planned doses, and then the notifications, in line with the database. */
  reconcileReminders(): Promise<boolean>;
  /** Also schedules the notifications that the system still lists, whose alarms Android may have dropped. */
  rescheduleReminders(): Promise<boolean>;
  handleResponse(response: NotificationResponse): Promise<void>;
}

export function createReminderService(context: ServiceContext, sync: SyncService): ReminderService {
  const { database, deviceStore, platform, signal, toastStore } = context;
  const { pushGateway, clock } = platform;
  const store = createStore<{ openedMemoId: string | null }>(() => ({ openedMemoId: null }));
  let needsFullReschedule = true;

  /** Asks once, when there is first something to notify about, and tells the server of a denial. */
  async function checkPermission(isNeeded: boolean): Promise<boolean> {
    const knownPermission = deviceStore.getState().notificationPermission;
    if (knownPermission === 'undetermined' && !isNeeded) return false;
    const answer = await (knownPermission === 'undetermined'
      ? context.appLock.runPrompt(() => pushGateway.requestPermission())
      : pushGateway.getPermission());
    const permission = answer === 'granted' ? 'granted' : 'denied';
    const notificationsDenied = permission === 'denied';

    // A grant is reported only when it is new, so two phones never keep overwriting each other.
    const { profile } = deviceStore.getState();
    if (
      profile?.notificationsDenied === !notificationsDenied &&
      (notificationsDenied || permission !== knownPermission)
    ) {
      await updateProfile({ ...context, sync }, { notificationsDenied });
    }
    if (permission !== knownPermission) {
      await deviceStore.saveState({ notificationPermission: permission });
    }
    return !notificationsDenied;
  }

  /** Includes the last hour, so that an inexact Android alarm is not cancelled before it fires. */
  function loadNotifications(profile: Profile, now: Timestamp): Promise<PlannedNotification[]> {
    const start = getMissedDoseCutoff(now);
    return database.read(async (db) => {
      const doses = includesPush(profile)
        ? await listUnmarkedDoses(db, createPageQuery({ ...ALL_TIME, start }), now)
        : [];
      return planNotifications(doses, await listMemosWithReminders(db, start), profile);
    });
  }

  const notificationTask = createBackgroundTask(async () => {
    const { profile } = deviceStore.getState();
    if (needsFullReschedule) await pushGateway.register();
    const notifications = profile ? await loadNotifications(profile, clock.getNow()) : [];
    const isPermitted = profile !== null && (await checkPermission(notifications.length > 0));
    const scheduledIds = await pushGateway.listScheduledIds();

    for (const id of scheduledIds) {
      if (!notifications.some((notification) => notification.id === id)) {
        await pushGateway.cancel(id);
      }
    }
    for (const { at, ...payload } of isPermitted ? notifications : []) {
      if (at > clock.getNow() && (needsFullReschedule || !scheduledIds.includes(payload.id))) {
        await pushGateway.schedule(at, payload);
      }
    }
    needsFullReschedule = false;
  }, signal);

  // A task of its own, so that an open permission prompt does not hold up planning.
  const planningTask = createBackgroundTask(async () => {
    const { profile } = deviceStore.getState();
    if (profile) await refreshPlannedDoses(database, profile, clock.getNow());
  }, signal);

  async function reconcileReminders(): Promise<boolean> {
    return (await planningTask.requestRun()) && notificationTask.requestRun();
  }

  /** Marks only unmarked doses, so a response that is delivered twice changes nothing more. */
  async function markDosesAt(scheduledAt: Timestamp, status: 'taken' | 'skipped'): Promise<void> {
    try {
      const markedCount = await sync.saveChanges(async (transaction) => {
        const query = createPageQuery({ start: scheduledAt, end: addMilliseconds(scheduledAt, 1) });
        const doses = await listUnmarkedDoses(transaction.db, query, transaction.now);
        for (const dose of doses) await markDose(transaction, dose, status);
        return doses.length;
      });
      toastStore.showToast(
        markedCount > 0 ? `Marked as ${status}` : 'That dose was already marked, or has changed',
      );
    } catch {
      toastStore.showToast("That dose couldn't be marked. Please try again from Home.", 'error');
    }
  }

  return {
    store,
    reconcileReminders,
    rescheduleReminders() {
      needsFullReschedule = true;
      return reconcileReminders();
    },
    async handleResponse({ action, target }) {
      if (target.type === 'memo') store.setState({ openedMemoId: target.memoId });
      else if (action !== 'opened') await markDosesAt(target.scheduledAt, action);
    },
  };
}

import type { Timestamp } from '@evenkeel/domain/time';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PermissionStatus } from './permissions';

export type NotificationTarget =
  { type: 'dose'; scheduledAt: Timestamp } | { type: 'memo'; memoId: string };

export interface NotificationPayload {
  /** Scheduling the same id again replaces the notification. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface NotificationResponse {
  action: 'taken' | 'skipped' | 'opened';
  target: NotificationTarget;
}

export interface PushGateway {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Declares the channel and the actions to the system. Call it before anything else. */
  register(): Promise<void>;
  schedule(at: Timestamp, payload: NotificationPayload): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes scheduled and displayed notifications. */
  clearNotifications(): Promise<void>;
  /** Also reports the response that launched the app. Returns the function that unsubscribes. */
  subscribe(listener: (response: NotificationResponse) => void): () => void;
  /** Set where notifications can be an hour late without a further permission. */
  openExactAlarmSettings?(): Promise<void>;
}

const CHANNEL_ID = 'reminders';
const DOSE_CATEGORY_ID = 'dose';
const FIRST_ANDROID_API_WITH_EXACT_ALARM_PERMISSION = 31;

export const expoPushGateway: PushGateway = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,

  async register() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS === 'android') {
      // Android shows the permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Reminders',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    // iOS runs no code for an action of a killed app unless the action opens the app.
    const options = { opensAppToForeground: true };
    await Notifications.setNotificationCategoryAsync(DOSE_CATEGORY_ID, [
      { identifier: 'taken', buttonTitle: 'Taken', options },
      { identifier: 'skipped', buttonTitle: 'Skip', options },
    ]);
  },

  async schedule(at, { id, title, body, target }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: target,
        sound: true,
        interruptionLevel: 'timeSensitive',
        ...(target.type === 'dose' && { categoryIdentifier: DOSE_CATEGORY_ID }),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  listScheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribe(listener) {
    function handleResponse({
      actionIdentifier,
      notification: { request },
    }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      // Android leaves a notification in the tray after one of its actions is pressed.
      void Notifications.dismissNotificationAsync(request.identifier);
      const isDoseAction = actionIdentifier === 'taken' || actionIdentifier === 'skipped';
      listener({
        action: isDoseAction ? actionIdentifier : 'opened',
        target: request.content.data as NotificationTarget,
      });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_API_WITH_EXACT_ALARM_PERMISSION
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
};

import { expoPushGateway } from '@evenkeel/mobile/platform/pushGateway';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { TEST_NOW } from '../../support/builders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { type: 'dose', scheduledAt: TEST_NOW };

test('a dose notification has Taken and Skip actions that open the app', async () => {
  await expoPushGateway.register();

  await expoPushGateway.schedule(TEST_NOW, {
    id: 'first',
    title: 'Title',
    body: 'Body',
    target: TARGET,
  });

  const [categoryId, actions] = Notifications.setNotificationCategoryAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.categoryIdentifier).toBe(
    categoryId,
  );
  expect(actions).toMatchObject(
    ['Taken', 'Skip'].map((buttonTitle) => ({
      buttonTitle,
      options: { opensAppToForeground: true },
    })),
  );
});

test('registering creates a channel on Android only', async () => {
  await expoPushGateway.register();

  expect(Notifications.setNotificationChannelAsync.mock.calls.length > 0).toBe(
    Platform.OS === 'android',
  );
});

test('the response that launched the app is reported and then cleared', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'taken',
    notification: { request: { identifier: 'first', content: { data: TARGET } } },
  });

  expoPushGateway.subscribe(listener);

  expect(listener.mock.calls).toEqual([[{ action: 'taken', target: TARGET }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

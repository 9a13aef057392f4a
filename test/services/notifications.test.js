import * as Notifications from 'expo-notifications';

import { notifications, requestNotificationPermission } from '../../services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'a' }, { identifier: 'b' }],
  getPresentedNotificationsAsync: async () => [{ request: { identifier: 'c' } }],
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ITEM = {
  id: 'a',
  title: 'Round due',
  body: 'Start it',
  deviceTime: Date.parse('2999-01-01'),
};

beforeEach(() => jest.clearAllMocks());

test('schedules an item at its deviceTime on the created channel', async () => {
  await notifications.replaceNotifications([ITEM]);

  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Round due', body: 'Start it', sound: true },
    trigger: { type: 'date', date: ITEM.deviceTime, channelId },
  });
});

test('cancels and dismisses the notifications that are not among the items', async () => {
  await notifications.replaceNotifications([ITEM]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['b']]);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['c']]);
});

test('does not schedule an item whose deviceTime has passed', async () => {
  await notifications.replaceNotifications([{ ...ITEM, deviceTime: 0 }]);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('creates the channel before the permission prompt', async () => {
  await requestNotificationPermission();

  const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(promptOrder);
});

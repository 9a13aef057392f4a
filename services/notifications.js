import * as Notifications from 'expo-notifications';

// Local notifications only. A push token would need a hosted service.

const CHANNEL_ID = 'patrol-reminders';

// Without a handler, a notification is not shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Does nothing on iOS. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Round reminders',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

/** Android 13 and later show the prompt only once a channel exists. */
export async function requestNotificationPermission() {
  await createChannel();
  return Notifications.requestPermissionsAsync();
}

async function removeNotificationsExcept(ids) {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!ids.includes(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const { identifier } = request;
    if (!ids.includes(identifier)) await Notifications.dismissNotificationAsync(identifier);
  }
}

/** Replaces a scheduled notification that has the same `id`. */
function scheduleNotification({ id, title, body, deviceTime }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: deviceTime,
      channelId: CHANNEL_ID,
    },
  });
}

export const notifications = {
  /**
   * Schedules `items`, and cancels or dismisses every other notification. An item whose
   * `deviceTime` has passed is left as it is, since Android can deliver it late.
   *
   * @param {{id: string, title: string, body: string, deviceTime: number}[]} items
   */
  async replaceNotifications(items) {
    await removeNotificationsExcept(items.map(({ id }) => id));
    if (items.length === 0) return;
    await createChannel();
    await Promise.all(
      items.filter(({ deviceTime }) => deviceTime > Date.now()).map(scheduleNotification)
    );
  },
};

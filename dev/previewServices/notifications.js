let timers = [];

function showNotification({ id, title, body }) {
  if (window.Notification?.permission !== 'granted') return null;
  return new window.Notification(title, { body, tag: id });
}

/** A browser shows these only while the tab is open. */
export const notifications = {
  async replaceNotifications(items) {
    timers.forEach((timer) => clearTimeout(timer));
    timers = items
      .filter(({ deviceTime }) => deviceTime > Date.now())
      .map((item) => setTimeout(() => showNotification(item), item.deviceTime - Date.now()));
  },
};

const EVENT_NAMES = ['online', 'offline'];

export const connectivity = {
  subscribeToConnection(listener) {
    const notifyListener = () => listener(navigator.onLine);
    EVENT_NAMES.forEach((name) => window.addEventListener(name, notifyListener));
    notifyListener();
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, notifyListener));
  },
};

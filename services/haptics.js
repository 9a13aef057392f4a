import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { ignoreError } from '../utils/async';

// Many tablets have no vibration motor, so a failure must not interrupt the caller.
function playNotification(type) {
  notificationAsync(type).catch(ignoreError);
}

export const haptics = {
  playSuccess: () => playNotification(NotificationFeedbackType.Success),
  playError: () => playNotification(NotificationFeedbackType.Error),
};

import { sendSMSAsync } from 'expo-sms';

import { getDialStringWithExtension } from './dialer';

export const textMessages = {
  /**
   * Opens the device's messaging app with `text`, which the user then sends. Rejects on a device
   * that cannot send text messages.
   *
   * @param {string[]} phones When empty, the user chooses the recipient.
   */
  composeMessage: (phones, text) => sendSMSAsync(phones.map(getDialStringWithExtension), text),
};

import { sendSMSAsync } from 'expo-sms';

import { splitPhoneNumber } from './dialer';

export const textMessages = {
  /**
   * Opens the device's messaging app with `text`, which the user then sends. Rejects on a device
   * that cannot send text messages.
   *
   * @param {string[]} phones When empty, the user chooses the recipient.
   */
  composeMessage(phones, text) {
    const numbers = phones.map(splitPhoneNumber).map(([number]) => number);
    return sendSMSAsync(numbers, text);
  },
};

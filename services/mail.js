import { openURL } from 'expo-linking';

export const mail = {
  /**
   * Opens the device's mail app with a draft, which the user then sends. Rejects on a device that
   * has no mail app.
   */
  composeMail({ address, subject, text }) {
    const recipient = address.split('@').map(encodeURIComponent).join('@');
    // URLSearchParams would write a space as "+", which a mail app does not decode.
    const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(text)}`;
    return openURL(`mailto:${recipient}?${query}`);
  },
};

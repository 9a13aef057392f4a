import { Platform } from 'react-native';

/**
 * @typedef {object} Device
 * @property {number} width
 * @property {number} height
 * @property {{top: number, right: number, bottom: number, left: number}} insets The safe area's.
 * @property {number} keyboardHeight It includes the bottom inset.
 */

function createDevice({ top, bottom, ...fields }) {
  return { ...fields, insets: { top, right: 0, bottom, left: 0 } };
}

/** @type {Device[]} A small phone, a phone and a tablet, with estimated insets and keyboards. */
export const DEVICES = Platform.select({
  ios: [
    { width: 320, height: 568, top: 20, bottom: 0, keyboardHeight: 253 },
    { width: 390, height: 844, top: 47, bottom: 34, keyboardHeight: 336 },
    { width: 1180, height: 820, top: 24, bottom: 20, keyboardHeight: 422 },
  ],
  android: [
    { width: 320, height: 568, top: 24, bottom: 48, keyboardHeight: 280 },
    { width: 390, height: 844, top: 48, bottom: 24, keyboardHeight: 330 },
    { width: 1180, height: 820, top: 24, bottom: 60, keyboardHeight: 420 },
  ],
}).map(createDevice);

import decodeQr from 'jsqr';
import { PNG } from 'pngjs';

/** Returns the value of the QR code in a screenshot of `locator`, or undefined without one. */
export async function decodeQrImage(locator) {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  return decodeQr(new Uint8ClampedArray(data), width, height)?.data;
}

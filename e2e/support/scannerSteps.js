import decodeQr from 'jsqr';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

/** Enters `value` in the preview's replacement for the camera. */
export async function scanQrCode(app, value) {
  await app.fillFields({ 'Simulated QR code': value });
  await app.pressButton('Simulate scan');
}

/** Presses a button that prints or shares a page, and returns that page's HTML. */
export async function capturePrintedHtml(app, buttonName) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** Returns the value of the QR code in a screenshot of `locator`, or undefined without one. */
export async function decodeQrImage(locator) {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  return decodeQr(new Uint8ClampedArray(data), width, height)?.data;
}

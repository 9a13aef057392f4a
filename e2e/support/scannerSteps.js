import decodeQr from 'jsqr';
import { PNG } from 'pngjs';

/** Returns the value of the QR code in a screenshot of `locator`, or undefined without one. */
export async function decodeQrImage(locator) {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  return decodeQr(new Uint8ClampedArray(data), width, height)?.data;
}

export async function openPassScanner(app) {
  await app.pressButton('Check in');
  await app.pressButton('Scan');
}

/** Prints a document, returns to Home, and decodes the rendered QR code. */
export async function readPrintedQrCode(app, buttonName) {
  const { text: html } = await app.downloadFile(buttonName);
  await app.page.goto('about:blank');
  await app.page.setContent(html);
  const qrValue = await decodeQrImage(app.page.locator('svg'));
  await app.page.goto(app.server.previewUrl);
  return qrValue;
}

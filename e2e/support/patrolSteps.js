import { expect } from './fixtures.js';

export async function startPatrol(app, routeName) {
  await app.openTab('Patrol');
  await app.getCard(routeName).click();
  await app.pressDialogButton('Start patrol');
  await expect(app.getButton('Scan')).toBeVisible();
}

/** Scans in the order of the route, and waits until the scan is counted. */
export async function scanCheckpoint(app, route, index) {
  await app.scanQrCode(route.qrValues[index]);
  await expect(app.getText(`${index + 1} of ${route.qrValues.length} scanned`)).toBeVisible();
}

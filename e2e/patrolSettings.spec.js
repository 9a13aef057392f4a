import { expect, test } from './support/fixtures.js';
import { startPatrol } from './support/patrolSteps.js';
import { decodeQrImage } from './support/scannerSteps.js';
import { createRouteWithCheckpoints } from '../dev/sampleData/patrolBuilders.js';

/** Replaces the app's page with the sheet that "Print all" produces. */
async function showLabelSheet(app, supervisor) {
  await app.signIn(supervisor);
  await app.openSetting('Checkpoints');
  const { text: html } = await app.downloadFile('Print all');
  await app.page.goto('about:blank');
  await app.page.setViewportSize({ width: 720, height: 1000 });
  await app.page.setContent(html);
}

test('a supervisor creates a route and its checkpoint on an empty site', async ({
  app,
  supervisor,
}) => {
  await app.signIn(supervisor);
  await app.openTab('Patrol');
  await app.pressButton('Set up routes');
  await app.pressButton('New route');
  await app.fillFields({ Name: 'Gate check', 'Maximum minutes': '10' });

  await app.pressButton('New checkpoint');
  await expect(app.getButton('Save checkpoint')).toBeVisible();
  await app.fillFields({ Name: 'Main gate' });
  await app.pressButton('Save checkpoint');
  await app.pressButton('Add Main gate');
  await app.pressButton('Save route');

  await expect(app.getButton('Gate check, 1 checkpoint, 10 min')).toBeVisible();
});

test('the QR image in Settings decodes to a value that the scanner accepts', async ({
  app,
  page,
  staffedSite,
  supervisor,
}) => {
  const route = await createRouteWithCheckpoints(staffedSite);
  await app.signIn(supervisor);
  await app.openSetting('Checkpoints');
  await app.getCard('Loading dock').click();
  const qrValue = await decodeQrImage(app.getControl('img', 'QR code of Loading dock'));
  await page.reload();
  await startPatrol(app, route.name);

  await app.pressButton('Scan');
  await app.scanQrCode(qrValue);

  await expect(app.getText('Scanned: Loading dock')).toBeVisible();
});

test("a printed label decodes to the checkpoint's value", async ({
  app,
  page,
  site,
  supervisor,
}) => {
  const qrValue = `Tür 7/${site.id}`;
  await supervisor.post('/checkpoints', { siteId: site.id, name: 'Door 7', qrValue });

  await showLabelSheet(app, supervisor);

  expect(await decodeQrImage(page.locator('svg'))).toBe(qrValue);
});

test('a checkpoint name with markup prints as that text, with the site name', async ({
  app,
  page,
  site,
  supervisor,
}) => {
  await supervisor.post('/checkpoints', { siteId: site.id, name: '<b>Dock & Gate</b>' });

  await showLabelSheet(app, supervisor);

  await expect(page.getByRole('heading')).toHaveText('<b>Dock & Gate</b>');
  await expect(app.getText(site.name)).toBeVisible();
});

test("dragging a checkpoint's handle changes its position on the route", async ({
  app,
  page,
  staffedSite,
  supervisor,
}) => {
  const route = await createRouteWithCheckpoints(staffedSite);
  await app.signIn(supervisor);
  await app.openSetting('Patrol routes');
  await app.getCard(route.name).click();
  const firstName = await app.getText('1. Main gate').boundingBox();
  const lastName = await app.getText('3. Roof door').boundingBox();
  const handleX = firstName.x - 24;

  await page.mouse.move(handleX, firstName.y + firstName.height / 2);
  await page.mouse.down();
  await expect(app.getText('1. Main gate').locator('..')).not.toHaveCSS(
    'background-color',
    'rgba(0, 0, 0, 0)'
  );
  await page.mouse.move(handleX, lastName.y + lastName.height, { steps: 20 });
  await page.mouse.up();

  await expect(app.getText('3. Main gate')).toBeVisible();
});

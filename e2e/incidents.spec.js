import { expect, test } from './support/fixtures.js';
import { listSiteItems } from '../dev/localServer/apiSession.js';
import { reportIncident } from '../dev/sampleData/incidents.js';
import { drawPng, getFenceColor, getSpillColor } from '../dev/sampleData/photos.js';

const FENCE_PNG = drawPng(400, 300, getFenceColor);
const SPILL_PNG = drawPng(480, 360, getSpillColor);

function pickPhotos(app, buffers) {
  return app.chooseFiles(
    'From library',
    buffers.map((buffer, index) => ({ name: `${index}.png`, mimeType: 'image/png', buffer }))
  );
}

async function reportIncidentInApp(app, buffers) {
  await app.pressButton('Incident');
  await app.getControl('combobox', 'Severity').selectOption('Critical');
  await app.fillFields({ Location: 'East fence', Description: 'Hole cut in the fence' });
  await pickPhotos(app, buffers);
  await app.pressButton('Report incident');
}

async function openIncident(app) {
  await app.openMenuEntry('Incidents');
  await app.getCard('Hole cut in the fence').click();
}

async function listPhotoCounts(user) {
  const incidents = await listSiteItems(user, '/incidents');
  return incidents.map((incident) => incident.photoPaths.length);
}

function getViewerImage(app, label) {
  return app.page.getByAltText(`${label}, full screen`);
}

test('acceptance 9: an incident with 2 photos filed in airplane mode appears for the supervisor', async ({
  app,
  guard,
  supervisor,
}) => {
  await app.signIn(guard);
  await app.setAirplaneMode(true);
  await reportIncidentInApp(app, [FENCE_PNG, SPILL_PNG]);
  await expect(app.getText('Incident reported · waiting to send')).toBeVisible();

  await app.setAirplaneMode(false);
  await app.openMenuEntry('Pending changes');
  await expect(app.getText('Everything is sent')).toBeVisible();
  await app.pressButton('Back');
  await app.signOut();
  await app.submitSignIn(supervisor);
  await openIncident(app);

  await expect(app.getText('Critical severity')).toBeVisible();
  await app.pressButton('Photo 1 of 2');
  await expect(getViewerImage(app, 'Photo 1 of 2')).toHaveJSProperty('naturalWidth', 400);
  await app.pressButton('Next photo');
  await expect(getViewerImage(app, 'Photo 2 of 2')).toHaveJSProperty('naturalWidth', 480);
});

test('a 500 on the second photo and a restart give one incident with two photos', async ({
  app,
  page,
  server,
  guard,
  supervisor,
}) => {
  const mediaUrl = `${server.baseUrl}/media`;
  const serverError = { code: 'internal_error', field: null, message: 'Server error' };
  // The route that is added last has precedence.
  await page.route(mediaUrl, (route) => route.fulfill({ status: 500, json: serverError }));
  await page.route(mediaUrl, (route) => route.continue(), { times: 1 });
  await app.signIn(guard);
  await Promise.all([
    page.waitForResponse((response) => response.status() === 500),
    reportIncidentInApp(app, [FENCE_PNG, SPILL_PNG]),
  ]);

  await page.goto('about:blank');
  await page.unroute(mediaUrl);
  await page.goto(server.previewUrl);

  await app.openMenuEntry('Pending changes');
  await expect(app.getText('Everything is sent')).toBeVisible();
  expect(await listPhotoCounts(supervisor)).toEqual([2]);
});

test('a large photo is scaled to 1,600 px before it is queued', async ({ app, guard }) => {
  await app.signIn(guard);
  await app.pressButton('Incident');

  await pickPhotos(app, [drawPng(2000, 200, getFenceColor)]);

  await app.pressButton('Photo');
  await expect(getViewerImage(app, 'Photo')).toHaveJSProperty('naturalWidth', 1600);
});

test('the reporter removes a photo and adds two', async ({ app, guard }) => {
  await reportIncident(guard, { pngs: [FENCE_PNG, FENCE_PNG] });
  await app.signIn(guard);
  await openIncident(app);

  await app.pressButton('Edit incident');
  await app.pressButton('Remove photo 1 of 2');
  await pickPhotos(app, [SPILL_PNG, SPILL_PNG]);
  await app.pressButton('Save incident');

  await expect(app.getText('Security incident')).toBeVisible();
  await expect(app.getButton('Photo 3 of 3')).toBeVisible();
  expect(await listPhotoCounts(guard)).toEqual([3]);
});

test("an offline edit keeps a supervisor's police reference after a choice", async ({
  app,
  guard,
  supervisor,
}) => {
  const { id } = await reportIncident(guard);
  await app.signIn(guard);
  await openIncident(app);
  await app.setAirplaneMode(true);
  await app.pressButton('Edit incident');
  await app.getControl('combobox', 'Severity').selectOption('Low');
  await app.fillFields({ Description: 'Fence cut behind the generator' });
  await app.pressButton('Save incident');
  await expect(app.getText('Incident saved · waiting to send')).toBeVisible();
  const description = 'Fence cut, police ref 4471';
  await supervisor.patch(`/incidents/${id}`, { description, severity: 'critical' });

  await app.setAirplaneMode(false);
  await app.pressButton('1 change not sent');
  await app.pressButton('Choose');
  await app.getControl('radio', 'Yours: Low').click();
  await app.pressButton('Save incident');

  await expect
    .poll(() => guard.get(`/incidents/${id}`))
    .toMatchObject({ description, severity: 'low' });
});

test('a swipe in the viewer shows the next photo', async ({ app, page, guard }) => {
  await reportIncident(guard, { pngs: [FENCE_PNG, SPILL_PNG] });
  await app.signIn(guard);
  await openIncident(app);
  await app.pressButton('Photo 1 of 2');
  await expect(getViewerImage(app, 'Photo 1 of 2')).toBeAttached();

  await page.mouse.move(320, 420);
  await page.mouse.down();
  await page.mouse.move(60, 420, { steps: 10 });
  await page.mouse.up();

  await expect(app.getControl('heading', 'Photo 2 of 2')).toBeVisible();
});

test('a supervisor closes an incident, which ends its editing', async ({
  app,
  guard,
  supervisor,
}) => {
  const { id } = await reportIncident(guard);
  await app.signIn(supervisor);
  await openIncident(app);

  await app.pressButton('Close incident');
  await app.pressButton('Save and close');

  await expect.poll(() => guard.get(`/incidents/${id}`)).toMatchObject({ status: 'closed' });
  await expect(app.getButton('Edit incident')).toBeHidden();
});

test('the reporter deletes an open incident', async ({ app, guard }) => {
  await reportIncident(guard, { pngs: [FENCE_PNG] });
  await app.signIn(guard);
  await openIncident(app);

  await app.pressButton('Delete incident');
  await app.pressDialogButton('Delete');

  await expect.poll(() => listPhotoCounts(guard)).toEqual([]);
});

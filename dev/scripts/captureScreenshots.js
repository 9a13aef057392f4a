import { runScript } from './runScript.js';
import { runWithPreviewBrowser } from '../automation/previewBrowser.js';
import { openSamplePreview } from '../recording/samplePreview.js';
import { seedSampleData } from '../sampleData/index.js';
import { createRouteWithCheckpoints, recordPatrol } from '../sampleData/patrolBuilders.js';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const VIEWPORT = { width: 390, height: 844 };
const TRANSITION_DURATION_MS = 1000;

/** By the name of the README's image. Each opens its screen from Home. */
const SCREEN_OPENERS = {
  home: (app) => app.getButton('Walk-in').waitFor(),
  async 'walk-in'(app) {
    await app.pressButton('Walk-in');
    await app.fillFields({ Name: 'Ma' });
  },
  async visit(app) {
    await app.openTab('Visits');
    await app.getCard('Noemí Díaz').click();
  },
  async patrol(app, staffedSite) {
    const checkpointNames = [
      'Main gate',
      'Loading dock',
      'Generator room',
      'Basement',
      'Roof door',
    ];
    const route = await createRouteWithCheckpoints(staffedSite, {
      name: 'Day perimeter',
      checkpointNames,
    });
    await recordPatrol(staffedSite.guard, route, { startedMinutesAgo: 12, scanMinutes: [3, 10] });
    await app.openTab('Patrol');
    await app.pressButton('Continue patrol');
  },
  async 'roll-call'(app) {
    await app.startRollCall({ assemblyPoint: 'North car park' });
    await app.setAirplaneMode(true);
    await app.getText('Grace Okafor').click();
  },
};

async function captureScreenshots({ browser, server }) {
  const { app, staffedSite } = await openSamplePreview(browser, server, VIEWPORT);
  await seedSampleData(staffedSite);
  await app.signIn(staffedSite.guard);
  for (const [imageName, openScreen] of Object.entries(SCREEN_OPENERS)) {
    await app.page.reload();
    await openScreen(app, staffedSite);
    await app.page.waitForTimeout(TRANSITION_DURATION_MS);
    await app.page.screenshot({ path: `${OUTPUT_DIRECTORY}/${imageName}.png` });
  }
}

await runScript(() => runWithPreviewBrowser(captureScreenshots));

import { chromium } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runScript } from './runScript.js';
import { getChromiumLaunchOptions } from '../localServer/chromium.js';
import { startPreviewServer } from '../localServer/previewServer.js';
import { SceneRecorder } from '../recording/SceneRecorder.js';
import { openSamplePreview } from '../recording/samplePreview.js';
import { TUTORIALS } from '../recording/tutorials.js';
import { encodeVideo, runFfmpeg, SCREEN_SIZE } from '../recording/videoEncoder.js';
import { drawPng } from '../sampleData/photos.js';
import { getSelfieColor } from '../sampleData/timeEntries.js';
import { seedVisits } from '../sampleData/visits.js';

const OUTPUT_DIRECTORY = 'server/tutorials';

/** Launches Chromium with a drawn portrait as its camera's picture. */
function launchBrowser(temporaryDirectory) {
  const cameraPath = join(temporaryDirectory, 'camera.y4m');
  runFfmpeg(drawPng(800, 800, getSelfieColor), '-i - -pix_fmt yuv420p', cameraPath);
  const { args, ...options } = getChromiumLaunchOptions();
  return chromium.launch({
    ...options,
    args: [...args, `--use-file-for-fake-video-capture=${cameraPath}`],
  });
}

async function recordTutorial(browser, server, fileName) {
  const { app, staffedSite } = await openSamplePreview(browser, server, SCREEN_SIZE);
  await seedVisits(staffedSite);
  await app.signIn(staffedSite.guard);
  const recorder = new SceneRecorder(app);
  await TUTORIALS[fileName]({ app, recorder, staffedSite });
  await app.page.close();
  const outputPath = join(OUTPUT_DIRECTORY, fileName);
  await encodeVideo(browser, recorder.scenes, outputPath);
  console.log(`Recorded ${outputPath}`);
}

await runScript(async () => {
  // Arguments such as `patrol.mp4` select tutorials. The default is all of them.
  const fileNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(TUTORIALS);
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'gatebook-'));
  const server = await startPreviewServer();
  let browser;
  try {
    browser = await launchBrowser(temporaryDirectory);
    for (const fileName of fileNames) await recordTutorial(browser, server, fileName);
  } finally {
    await Promise.all([browser?.close(), server.stopServer()]);
    rmSync(temporaryDirectory, { recursive: true });
  }
});

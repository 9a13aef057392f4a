import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runScript } from './runScript.js';
import { runWithPreviewBrowser } from '../automation/previewBrowser.js';
import { SceneRecorder } from '../recording/SceneRecorder.js';
import { openSamplePreview } from '../recording/samplePreview.js';
import { TUTORIALS } from '../recording/tutorials.js';
import { encodeVideo, runFfmpeg, SCREEN_SIZE } from '../recording/videoEncoder.js';
import { drawPng } from '../sampleData/photos.js';
import { getSelfieColor } from '../sampleData/timeEntries.js';
import { seedVisits } from '../sampleData/visits.js';

const OUTPUT_DIRECTORY = 'server/tutorials';

/** Arguments such as `patrol.mp4` select tutorials. The default is all of them. */
function parseFileNames() {
  const allFileNames = Object.keys(TUTORIALS);
  const fileNames = process.argv.slice(2);
  const unknownFileName = fileNames.find((fileName) => !allFileNames.includes(fileName));
  if (unknownFileName)
    throw new Error(`A tutorial must be one of ${allFileNames.join(', ')}: "${unknownFileName}"`);
  return fileNames.length > 0 ? fileNames : allFileNames;
}

async function recordTutorial({ browser, server }, fileName) {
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
  const fileNames = parseFileNames();
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'gatebook-'));
  const cameraPath = join(temporaryDirectory, 'camera.y4m');

  async function recordTutorials(environment) {
    for (const fileName of fileNames) await recordTutorial(environment, fileName);
  }

  try {
    runFfmpeg(drawPng(800, 800, getSelfieColor), '-i - -pix_fmt yuv420p', cameraPath);
    await runWithPreviewBrowser(recordTutorials, [
      `--use-file-for-fake-video-capture=${cameraPath}`,
    ]);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
});

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export const SCREEN_SIZE = { width: 390, height: 760 };

// The `videos` table lists this duration for each shipped tutorial.
const DURATION_SEC = 30;
const FRAME_RATE = 10;
const CAPTION_HEIGHT = 100;
const FONT_PATH = 'node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';

const FRAME_HTML = `
  <style>
    @font-face { font-family: Inter; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}); }
    body { margin: 0; background: #111; }
    p { display: grid; place-content: center; height: ${CAPTION_HEIGHT}px; margin: 0 20px;
        color: #fff; font: 20px/1.3 Inter; text-align: center; }
    main { position: relative; }
    img { display: block; width: 100%; }
    mark { position: absolute; background: none; border-radius: 14px; outline: 4px solid #f59e0b;
           outline-offset: 3px; }
  </style>
  <p></p><main><img><mark></mark></main>`;

/** Runs in the browser. */
async function showFrame({ caption, imageBase64, box }) {
  const [text, image, highlight] = ['p', 'img', 'mark'].map((tag) => document.querySelector(tag));
  text.textContent = caption;
  image.src = `data:image/png;base64,${imageBase64}`;
  highlight.style.cssText = box
    ? `left: ${box.x}px; top: ${box.y}px; width: ${box.width}px; height: ${box.height}px`
    : 'display: none';
  await Promise.all([image.decode(), document.fonts.load('20px Inter')]);
}

/** Each scene gets an equal part of the video, and each of its screenshots an equal part of that. */
function buildTimeline(scenes) {
  const frameCount = DURATION_SEC * FRAME_RATE;
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const position = (frameIndex / frameCount) * scenes.length;
    const images = scenes[Math.floor(position)];
    return images[Math.floor((position % 1) * images.length)];
  });
}

export function runFfmpeg(input, options, outputPath) {
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...options.split(' '), outputPath], {
    input,
  });
}

/** @param {{caption: string, screenshots: {image: Buffer, box?: object}[]}[]} scenes */
export async function encodeVideo(browser, scenes, outputPath) {
  const viewport = { ...SCREEN_SIZE, height: SCREEN_SIZE.height + CAPTION_HEIGHT };
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
  await page.setContent(FRAME_HTML);

  const sceneImages = [];
  for (const { caption, screenshots } of scenes) {
    const images = [];
    for (const { image, box } of screenshots) {
      await page.evaluate(showFrame, { caption, imageBase64: image.toString('base64'), box });
      images.push(await page.screenshot());
    }
    sceneImages.push(images);
  }
  await page.close();

  // Phones decode only yuv420p, and faststart lets playback begin before the download ends.
  runFfmpeg(
    Buffer.concat(buildTimeline(sceneImages)),
    `-f image2pipe -framerate ${FRAME_RATE} -i - -c:v libx264 -crf 24 -g 50 -pix_fmt yuv420p -movflags +faststart`,
    outputPath
  );
}

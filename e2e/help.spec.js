import { expect, test } from './support/fixtures.js';

test('acceptance 12: a Help video plays inside the app', async ({ app, page, guard }) => {
  await app.signIn(guard);
  await app.pressButton('Help');

  await app.pressButton('Run a patrol, 0:30');

  const getPlaybackPosition = () => page.locator('video').evaluate((video) => video.currentTime);
  await expect.poll(getPlaybackPosition).toBeGreaterThan(1);
});

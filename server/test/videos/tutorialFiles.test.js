import { BUILT_IN_VIDEOS } from '@gatebook/domain/builtInVideos';
import { expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { createClient } from '../support/testServer.js';

const TUTORIAL_PATHS = BUILT_IN_VIDEOS.map((video) => video.videoPath);

function downloadFile(path) {
  return getSuccessBody(createClient().get(path).responseType('blob'));
}

/** Reads the timescale and duration fields of a version 0 `mvhd` box. */
function readDurationSec(mp4) {
  const boxIndex = mp4.indexOf('mvhd');
  return mp4.readUInt32BE(boxIndex + 20) / mp4.readUInt32BE(boxIndex + 16);
}

test('GET /videos lists BUILT_IN_VIDEOS after the migrations', async ({ guard }) => {
  const response = await guard.get('/videos');

  expect(response.body.items).toMatchObject(BUILT_IN_VIDEOS);
});

test.for(TUTORIAL_PATHS)('%s has a duration of 30 s', async (path) => {
  const mp4 = await downloadFile(path);

  expect(readDurationSec(mp4)).toBe(30);
});

test.for(TUTORIAL_PATHS)('%s is encoded as H.264', async (path) => {
  const mp4 = await downloadFile(path);

  expect(mp4.includes('avc1')).toBe(true);
});

test.for(TUTORIAL_PATHS)('%s is smaller than 1 MB', async (path) => {
  const mp4 = await downloadFile(path);

  expect(mp4.length).toBeLessThan(1_000_000);
});

test('returns 206 for a Range request', async () => {
  const response = await createClient().get('/tutorials/patrol.mp4').set('Range', 'bytes=0-1');

  expect(response.status).toBe(206);
  expect(response.headers['content-length']).toBe('2');
});

test('returns malformed_request for an unsatisfiable Range', async () => {
  const response = await createClient().get('/tutorials/patrol.mp4').set('Range', 'bytes=5000000-');

  expect(response.body.code).toBe('malformed_request');
});

test.for(['missing.mp4', '..%2Fpackage.json'])(
  'returns 404 for the file name %s',
  async (fileName) => {
    const response = await createClient().get(`/tutorials/${fileName}`);

    expect(response.status).toBe(404);
  }
);

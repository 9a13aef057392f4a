import { request as createRequest } from 'node:http';
import { expect, onTestFinished } from 'vitest';

import { createUser } from '../support/fixtures.js';
import { postMedia } from '../support/incidentFixtures.js';
import { test } from '../support/siteTest.js';
import { baseUrl } from '../support/testServer.js';
import { buildWalkIn } from '../support/visitFixtures.js';
import { POLL_OPTIONS } from '../support/waitUntil.js';

// With its overhead, each upload reserves 8 MB, so three reach a user's limit.
const STALLED_UPLOAD_BYTES = 7.75 * 1024 * 1024;

/** Sends only the headers, and again after a 429, until `signal` is aborted. */
function startStalledUpload(user, signal) {
  const headers = {
    Authorization: `Bearer ${user.token}`,
    'Content-Type': 'multipart/form-data; boundary=part',
    'Content-Length': STALLED_UPLOAD_BYTES,
  };
  const request = createRequest(`${baseUrl}/media`, { method: 'POST', headers, signal });
  request.on('error', () => {});
  request.on('response', () => {
    request.destroy();
    startStalledUpload(user, signal);
  });
  request.flushHeaders();
}

/** Returns the function that aborts the uploads. */
function exhaustUploadMemory(user) {
  const controller = new AbortController();
  const abortUploads = () => controller.abort();
  onTestFinished(abortUploads);
  for (let index = 0; index < 3; index += 1) startStalledUpload(user, controller.signal);
  return abortUploads;
}

/** The upload names no record, so one that is read gets a 400. */
function pollUploadStatus(user) {
  return expect.poll(
    async () => (await postMedia(user, { queuedAt: 'invalid' })).status,
    POLL_OPTIONS
  );
}

test("one user's stalled uploads cause a 429 for that user only", async ({ guard, otherGuard }) => {
  exhaustUploadMemory(guard);

  await pollUploadStatus(guard).toBe(429);
  await pollUploadStatus(otherGuard).toBe(400);
});

test('an aborted upload releases its memory', async ({ guard }) => {
  const abortUploads = exhaustUploadMemory(guard);
  await pollUploadStatus(guard).toBe(429);

  abortUploads();

  await pollUploadStatus(guard).toBe(400);
});

test("a check-in succeeds while the process's upload memory is exhausted", async ({
  site,
  guard,
}) => {
  for (let index = 0; index < 4; index += 1) exhaustUploadMemory(await createUser('guard', [site]));
  await pollUploadStatus(guard).toBe(429);

  const response = await guard.post('/visits', buildWalkIn(guard));

  expect(response.status).toBe(201);
});

import { expect } from 'vitest';

import { test } from '../support/siteTest.js';
import { createClient, logLines } from '../support/testServer.js';
import { buildWalkIn } from '../support/visitFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

test('GET /health succeeds without a token', async () => {
  const response = await createClient().get('/health');

  expect(response.body).toEqual({ status: 'ok' });
});

test('returns 400 for malformed JSON', async ({ guard }) => {
  const response = await guard.post('/visits', '{"siteId":').type('json');

  expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
});

test.for([
  ['vehicle', { vehicle: 'car' }],
  ['watchlistAdmission.hits', { watchlistAdmission: { reason: 'Escorted' } }],
])('returns the fallback message for an invalid %s', async ([field, fields], { guard }) => {
  const response = await guard.post('/visits', buildWalkIn(guard, fields));

  expect(response.body).toEqual({ code: 'invalid_input', field, message: 'Check this value' });
});

test('returns 404 for a malformed ID', async ({ guard }) => {
  const response = await guard.get('/visits/1');

  expect(response.status).toBe(404);
});

test('omits Access-Control-Allow-Origin by default', async () => {
  const response = await createClient().get('/health').set('Origin', 'https://example.com');

  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});

test('omits the token and the query string from the request log', async ({ guard, site }) => {
  logLines.length = 0;

  await guard.get('/visits', { siteId: site.id, q: 'confidential' });

  await waitUntil(() => logLines.some((line) => line.includes('"path":"/visits"')));
  expect(logLines.join('')).not.toContain(guard.token);
  expect(logLines.join('')).not.toContain('confidential');
});

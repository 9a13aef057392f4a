import { DateTime } from 'luxon';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { describe, expect } from 'vitest';

import { createFeedClient } from '../support/feedClient.js';
import { createUser, getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { baseUrl } from '../support/testServer.js';
import { createTimeEntry, postTimeEntry } from '../support/timeEntryFixtures.js';
import { getOperation } from '../support/validRequests/index.js';
import {
  buildVisitor,
  buildWalkIn,
  createBooking,
  createCompletedVisit,
  createWalkIn,
  postBookingFile,
} from '../support/visitFixtures.js';

describe('the snapshot', () => {
  test.for([
    ['just before yesterday', false, { days: -1, milliseconds: -1 }],
    ['at the start of yesterday', true, { days: -1 }],
    ['at the end of tomorrow', true, { days: 2, milliseconds: -1 }],
    ['just after tomorrow', false, { days: 2 }],
  ])('includes a booking %s: %s', async ([, isIncluded, offset], { site, guard }) => {
    const scheduledAt = DateTime.local({ zone: site.timezone }).startOf('day').plus(offset);
    const { id } = await createBooking(guard, { scheduledAt });

    const { records } = await createFeedClient(guard, site);

    expect(`visits/${id}` in records).toBe(isIncluded);
  });

  test('keeps a departed visitor after an import of 250 bookings', async ({ site, guard }) => {
    const { visitorId } = await createCompletedVisit(guard);
    const rows = Array.from(
      { length: 250 },
      (_, index) => `Guest ${index},Priya Nair,Audit,Lobby,2027-03-04,10:00`
    );
    const csvText = ['Name,Host,Purpose,Destination,Date,Time', ...rows].join('\n');
    expect(await getSuccessBody(postBookingFile(guard, csvText))).toMatchObject({ newCount: 250 });

    const { records } = await createFeedClient(guard, site);

    expect(records[`visitors/${visitorId}`]).toMatchObject({ fullName: 'Jonas Berg' });
  });
});

describe('the Site-Version header', () => {
  test('equals siteVersion of the first page that has the write', async ({ site, guard }) => {
    const client = await createFeedClient(guard, site);

    const response = await guard.post('/visits', buildWalkIn(guard));

    expect(response.headers['site-version']).toBe('2');
    expect(await client.pullChanges()).toMatchObject({ siteVersion: 2 });
  });

  test('is set on a 204', async ({ guard }) => {
    const { id } = await createBooking(guard);

    const response = await guard.delete(`/visits/${id}`);

    expect(response).toMatchObject({ status: 204, headers: { 'site-version': '3' } });
  });

  test("names the record's own site when a write changes two", async ({ site, otherSite }) => {
    const guard = await createUser('guard', [site, otherSite]);
    await createTimeEntry(guard, 'in');

    const response = await postTimeEntry(guard, 'out', { siteId: otherSite.id });

    expect(response.headers['site-version']).toBe('2');
  });

  test('is absent for a write that is not in the feed', async ({ site, supervisor }) => {
    const response = await supervisor.post('/checkpoints', { siteId: site.id, name: 'Main gate' });

    expect([response.status, response.headers['site-version']]).toEqual([201, undefined]);
  });

  test('is absent for a repeated request', async ({ guard }) => {
    const postWalkIn = () => guard.post('/visits', buildWalkIn(guard)).set('Idempotency-Key', 'a');
    await postWalkIn();

    const response = await postWalkIn();

    expect([response.status, response.headers['site-version']]).toEqual([201, undefined]);
  });

  test('is described in the OpenAPI document', () => {
    expect(getOperation('createVisit').responses[201].headers).toHaveProperty('Site-Version');
  });
});

describe('compression', () => {
  test.for([
    ['/sync', 'gzip'],
    ['/sync', 'gzip, deflate, br'],
    ['/sync', 'deflate'],
    ['/visits', 'gzip'],
  ])('GET %s has the same body with %s as without', async ([path, encodings], { site, guard }) => {
    await createWalkIn(guard, { visitor: buildVisitor('王小明') });
    await createWalkIn(guard);
    const getPage = (value) => guard.get(path, { siteId: site.id }).set('Accept-Encoding', value);

    const compressedResponse = await getPage(encodings);
    const plainResponse = await getPage('identity');

    expect(encodings.split(', ')).toContain(compressedResponse.headers['content-encoding']);
    expect(plainResponse.headers).not.toHaveProperty('content-encoding');
    expect(compressedResponse.body).toEqual(plainResponse.body);
  });

  // Unlike supertest, gunzipSync rejects a stream with a missing or wrong trailer.
  test('GET /sync sends one complete gzip stream', async ({ site, guard }) => {
    const headers = { Authorization: `Bearer ${guard.token}`, 'Accept-Encoding': 'gzip' };
    const request = http.get(`${baseUrl}/sync?siteId=${site.id}`, { headers });
    const [response] = await once(request, 'response');

    const text = gunzipSync(await buffer(response));

    expect(JSON.parse(text)).toMatchObject({ isSnapshot: true, userVersion: 0 });
  });
});

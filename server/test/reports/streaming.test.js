import express from 'express';
import { once } from 'node:events';
import { get } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { MAX_CONCURRENT_EXPORT_COUNT, throttleQueries } from '../../src/reports/exportPool.js';
import { sendFile } from '../../src/reports/sendFile.js';
import { createSite, createUser } from '../support/fixtures.js';
import { buildReportQuery, insertIncidents, requestReport } from '../support/reportFiles.js';
import { baseUrl, db, logLines } from '../support/testServer.js';
import { buildWalkIn } from '../support/visitFixtures.js';
import { POLL_OPTIONS } from '../support/waitUntil.js';

const BUSY_EXPORT_CONNECTIONS = `
  pg_stat_activity WHERE datname = current_database()
    AND application_name = 'gatebook_export' AND state <> 'idle'`;

// The 50 MB incident CSV exceeds the socket buffers, so an unread download stays in progress.
const site = await createSite();
const supervisor = await createUser('supervisor', [site]);
await insertIncidents(supervisor, 5000, 'Gate open '.repeat(1000));

const openDownloads = [];
const lockingClients = [];

async function openDownload(url) {
  const request = get(url, { headers: { Authorization: `Bearer ${supervisor.token}` } });
  const [response] = await once(request, 'response');
  openDownloads.push(response);
  return response;
}

/** Resolves with the unread response. */
function startExport(fields) {
  const query = buildReportQuery(supervisor, { type: 'incident', ...fields });
  return openDownload(`${baseUrl}/reports?${new URLSearchParams(query)}`);
}

function fillExportPool() {
  return Promise.all(Array.from({ length: MAX_CONCURRENT_EXPORT_COUNT }, () => startExport()));
}

/** Returns the promises of the responses. */
function requestExports(requestCount) {
  const responses = Array.from({ length: requestCount }, () =>
    requestReport(supervisor, { type: 'incident', to: '2026-03-01' }).then()
  );
  onTestFinished(() => Promise.all(responses));
  return responses;
}

async function lockIncidentTable() {
  const client = await db.connect();
  lockingClients.push(client);
  await client.query('BEGIN; LOCK TABLE incidents');
}

async function countBusyConnections() {
  const { rows } = await db.query(`SELECT count(*) FROM ${BUSY_EXPORT_CONNECTIONS}`);
  return rows[0].count;
}

afterEach(async () => {
  for (const client of lockingClients.splice(0)) client.release(true);
  for (const response of openDownloads.splice(0)) response.destroy();
  await expect.poll(countBusyConnections, POLL_OPTIONS).toBe(0);
});

test.for([{ format: 'csv' }, { format: 'pdf', to: '2026-03-02' }])(
  'an aborted $format download releases its connection and logs no failure',
  async (fields) => {
    logLines.length = 0;
    const response = await startExport(fields);
    expect(await countBusyConnections()).toBe(1);

    response.destroy();

    await expect.poll(countBusyConnections, POLL_OPTIONS).toBe(0);
    expect(logLines.join('')).not.toContain('Request failed');
  }
);

test('a check-in succeeds while every export connection is in use', async () => {
  await fillExportPool();

  const response = await supervisor.post('/visits', buildWalkIn(supervisor));

  expect(response.status).toBe(201);
});

test('ends a stalled download when another export waits for its connection', async () => {
  await fillExportPool();

  const response = await requestReport(supervisor);

  expect(response.status).toBe(200);
});

test('returns 429 when waiting for an export connection times out', async () => {
  await lockIncidentTable();
  requestExports(MAX_CONCURRENT_EXPORT_COUNT);
  await expect.poll(countBusyConnections, POLL_OPTIONS).toBe(MAX_CONCURRENT_EXPORT_COUNT);

  // All but one of these replace the exports whose lock timeout expires.
  const response = await Promise.race(requestExports(MAX_CONCURRENT_EXPORT_COUNT + 1));

  expect(response).toMatchObject({
    status: 429,
    headers: { 'retry-after': '60' },
    body: { message: 'The server is busy with other reports. Try again in a minute.' },
  });
});

test('queues exports that exceed MAX_CONCURRENT_EXPORT_COUNT', async () => {
  const responses = await Promise.all(Array.from({ length: 10 }, () => requestReport(supervisor)));

  expect(responses.map((response) => response.status)).toEqual(Array(10).fill(200));
});

test('aborts the response when the database connection fails during streaming', async () => {
  const response = await startExport();

  await db.query(`SELECT pg_terminate_backend(pid) FROM ${BUSY_EXPORT_CONNECTIONS}`);

  await expect(readText(response)).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('returns 503 when the database connection fails before the first row', async () => {
  await lockIncidentTable();
  const responsePromise = requestReport(supervisor, { type: 'incident' }).then();
  const terminateBlockedExport = () =>
    db.query(
      `SELECT pg_terminate_backend(pid) FROM ${BUSY_EXPORT_CONNECTIONS} AND wait_event_type = 'Lock'`
    );

  await expect.poll(terminateBlockedExport, POLL_OPTIONS).toMatchObject({ rowCount: 1 });

  expect(await responsePromise).toMatchObject({
    status: 503,
    body: { code: 'database_unavailable' },
  });
});

test.for([
  ['delays a statement while a request has a connection', { idleCount: 1, totalCount: 2 }, 0],
  ['sends a statement immediately while the pool is idle', { idleCount: 2, totalCount: 2 }, 1],
])('throttleQueries %s', async ([, requestPool, expectedCallCount]) => {
  const query = vi.fn();

  const resultPromise = throttleQueries({ query }, requestPool).query('SELECT $1', [1]);

  expect(query).toHaveBeenCalledTimes(expectedCallCount);
  await resultPromise;
  expect(query).toHaveBeenCalledExactlyOnceWith('SELECT $1', [1]);
});

test('sendFile closes the generator when the client reads nothing for the stall timeout', async () => {
  let isGeneratorStopped = false;
  async function* generateInfiniteChunks() {
    try {
      for (;;) yield Buffer.alloc(1_000_000);
    } finally {
      isGeneratorStopped = true;
    }
  }
  const server = express()
    .use((_request, response) =>
      sendFile(response, 'report.csv', generateInfiniteChunks(), () => 500)
    )
    .listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');

  await openDownload(`http://127.0.0.1:${server.address().port}`);

  await expect.poll(() => isGeneratorStopped, POLL_OPTIONS).toBe(true);
});

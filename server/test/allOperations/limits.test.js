import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { buildIncident } from '../support/incidentFixtures.js';
import { buildReportQuery, insertNumberedVisits, readCsvRows } from '../support/reportFiles.js';
import { test } from '../support/siteTest.js';
import { baseUrl } from '../support/testServer.js';
import {
  buildValidRequest,
  createAdminStaff,
  getOperation,
  REQUEST_NAMES,
  sendRequest,
} from '../support/validRequests/index.js';

const MEGABYTE = 1024 * 1024;

const PAGINATED_REQUEST_NAMES = REQUEST_NAMES.filter((requestName) =>
  getOperation(requestName).parameters?.some(({ name }) => name === 'limit')
);

async function sendRequestWithFields(requestName, partName, fields) {
  const staff = await createAdminStaff();
  const request = await buildValidRequest(requestName, staff);
  return sendRequest(staff.admin, { ...request, [partName]: { ...request[partName], ...fields } });
}

describe('JSON body size limit', () => {
  function postPaddedIncident(guard, byteCount) {
    return guard.post('/incidents', JSON.stringify(buildIncident(guard)).padEnd(byteCount));
  }

  test('accepts 100,000 bytes', async ({ guard }) => {
    const response = await postPaddedIncident(guard, 100_000);

    expect(response.status).toBe(201);
  });

  test('returns 413 for 100,001 bytes', async ({ guard }) => {
    const response = await postPaddedIncident(guard, 100_001);

    expect(response).toMatchObject({
      status: 413,
      body: { message: 'The request is larger than 100 kB' },
    });
  });
});

describe.for([
  ['createVisitor', 'fullName', 200, 'Use at most 200 characters'],
  ['createVisit', 'hostName', 200, 'Use at most 200 characters'],
  ['createCheckpoint', 'name', 200, 'Use at most 200 characters'],
  ['createIncident', 'description', 10_000, 'Use at most 10,000 characters'],
  ['submitDailyReport', 'summary', 10_000, 'Use at most 10,000 characters'],
  ['submitDailyReport', 'notes', 10_000, 'Use at most 10,000 characters'],
])('%s: %s length limit', ([requestName, field, maxLength, message]) => {
  test(`accepts ${maxLength} 4-byte characters`, async () => {
    const text = '𠮷'.repeat(maxLength);

    const response = await sendRequestWithFields(requestName, 'body', { [field]: text });

    expect(response.body[field]).toBe(text);
  });

  test(`returns 400 for ${maxLength + 1} characters`, async () => {
    const text = 'a'.repeat(maxLength + 1);

    const response = await sendRequestWithFields(requestName, 'body', { [field]: text });

    expect(response).toMatchObject({ status: 400, body: { field, message } });
  });
});

describe('password length limit', () => {
  test.for([12, 128])('accepts %i characters', async (length) => {
    const password = 'p'.repeat(length);

    const response = await sendRequestWithFields('createUser', 'body', { password });

    expect(response.status).toBe(201);
  });
});

describe('page size limit', () => {
  test.for([
    [50, undefined],
    [500, 500],
  ])('returns %i records when limit is %s', async ([expectedCount, limit], { guard, site }) => {
    await insertNumberedVisits(guard, 501);

    const { items } = await getSuccessBody(guard.get('/visits', { siteId: site.id, limit }));

    expect(items).toHaveLength(expectedCount);
  });

  test.for(PAGINATED_REQUEST_NAMES)('%s returns 400 when limit is 501', async (requestName) => {
    const response = await sendRequestWithFields(requestName, 'query', { limit: 501 });

    expect(response).toMatchObject({
      status: 400,
      body: { field: 'limit', message: 'Ask for 1 to 500 records' },
    });
  });
});

describe('upload size limit', () => {
  async function sendPaddedFile(requestName, byteCount) {
    const staff = await createAdminStaff();
    const request = await buildValidRequest(requestName, staff);
    const file = Buffer.alloc(byteCount, ' ');
    request.file.copy(file);
    return sendRequest(staff.admin, { ...request, file });
  }

  test('importBookings accepts a file of 2 MB', async () => {
    const response = await sendPaddedFile('importBookings', 2 * MEGABYTE);

    expect(response.body.newCount).toBe(1);
  });

  test.for([
    ['importBookings', 2, 'A file can be at most 2 MB. Split it into smaller files.'],
    ['uploadMedia', 10, 'A photo can be at most 10 MB'],
  ])('%s returns 413 for %i MB + 1 byte', async ([requestName, megabyteCount, message]) => {
    const response = await sendPaddedFile(requestName, megabyteCount * MEGABYTE + 1);

    expect(response).toMatchObject({ status: 413, body: { field: 'file', message } });
  });
});

describe('report row limit', () => {
  test('returns 200 for a PDF of 20,000 rows', async ({ supervisor }) => {
    await insertNumberedVisits(supervisor, 20_000);
    const query = new URLSearchParams(buildReportQuery(supervisor, { format: 'pdf' }));
    const headers = { Authorization: `Bearer ${supervisor.token}` };

    const response = await fetch(`${baseUrl}/reports?${query}`, { headers });
    // The rows are counted before the first page, so the remaining pages need not be rendered.
    await response.body.cancel();

    expect(response.status).toBe(200);
  });

  test('exports a CSV of more than 20,000 rows', async ({ supervisor }) => {
    await insertNumberedVisits(supervisor, 20_001);

    expect(await readCsvRows(supervisor)).toHaveLength(20_001);
  });
});

import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { FUZZ_SEED } from '../support/fuzzSeed.js';
import { buildIncident } from '../support/incidentFixtures.js';
import { createInvalidRequest } from '../support/invalidRequests.js';
import { createEdgeCaseText } from '../support/invalidValues.js';
import { MARCH_TIMESTAMP, requestReport } from '../support/reportFiles.js';
import { logLines } from '../support/testServer.js';
import {
  buildValidRequest,
  createAdminStaff,
  getOperation,
  populateSite,
  REQUEST_NAMES,
} from '../support/validRequests/index.js';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 20);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 500;

const ZOD_DEFAULT_MESSAGE_PATTERN = /^(Invalid|Too big|Too small|Unrecognized)\b/;

let populatedStaff;

beforeAll(async () => {
  populatedStaff = await createAdminStaff();
  await populateSite(populatedStaff.site);
});

/** A list request uses the populated site. Any other request uses a new site. */
async function createFuzzTarget(requestName) {
  const operation = getOperation(requestName);
  const isList = operation.method === 'get' && !operation.path.includes('{');
  const staff = isList ? populatedStaff : await createAdminStaff();
  const validRequest = await buildValidRequest(requestName, staff);
  return { sender: staff.admin, invalidRequest: createInvalidRequest(validRequest, operation) };
}

function assertSuccessOrClientError(request, response) {
  const failureMessage = `${fc.stringify(request)}\n${logLines.join('')}`;
  expect(response.status, failureMessage).toBeLessThan(500);
  if (response.ok) return;
  const { mapping, ...error } = response.body;
  if (mapping) expect(error.code, failureMessage).toBe('import_unreadable');
  expect(Object.keys(error), failureMessage).toEqual(['code', 'field', 'message']);
  expect(response.body.message, failureMessage).not.toMatch(ZOD_DEFAULT_MESSAGE_PATTERN);
}

test.for(REQUEST_NAMES)(
  '%s accepts edge-case input or rejects it with a 4xx',
  { timeout: TIMEOUT_MS },
  async (requestName) => {
    let fuzzTarget = await createFuzzTarget(requestName);

    const property = fc.asyncProperty(fc.gen(), async (generateValue) => {
      const request = generateValue(() => fuzzTarget.invalidRequest);
      const { method, url, headers, payload } = request;
      logLines.length = 0;

      const response = await fuzzTarget.sender[method](url).set(headers).send(payload);

      assertSuccessOrClientError(request, response);
      // A successful write has changed the records that the next run needs.
      if (response.ok && method !== 'get') fuzzTarget = await createFuzzTarget(requestName);
    });

    // With one seed, requests of the same shape would all get the same values.
    const seed = FUZZ_SEED * REQUEST_NAMES.length + REQUEST_NAMES.indexOf(requestName);
    await fc.assert(property, { numRuns: RUN_COUNT, seed, unbiased: true, endOnFailure: true });
  }
);

test.for(['csv', 'pdf'])(
  'exports stored edge-case text as %s',
  { timeout: TIMEOUT_MS },
  async (format) => {
    const { admin } = await createAdminStaff();
    for (const description of fc.sample(createEdgeCaseText('Gate'), {
      numRuns: RUN_COUNT * 3,
      seed: FUZZ_SEED,
    })) {
      await admin.post(
        '/incidents',
        buildIncident(admin, { description, createdAt: MARCH_TIMESTAMP })
      );
    }

    const response = await requestReport(admin, { type: 'incident', format }).buffer();

    expect(response.status).toBe(200);
  }
);

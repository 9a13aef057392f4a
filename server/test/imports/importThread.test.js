import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';

import { hashSha256 } from '../../src/accounts/secrets.js';
import { runInTransaction } from '../../src/db/pool.js';
import { convertToApiError } from '../../src/http/errorHandler.js';
import { createImportThread } from '../../src/imports/importThread.js';
import { createLogger } from '../../src/logger.js';
import { lockSite } from '../../src/sites/queries.js';
import { test } from '../support/siteTest.js';
import { database, db } from '../support/testServer.js';

const FILE = Buffer.from(
  'Name,Host,Purpose,Destination,Date,Time\nJonas Berg,Priya Nair,Delivery,Lobby,2027-03-04,10:00'
);

function buildContext({ id, role, siteIds, token }, site) {
  return {
    operationId: 'importBookings',
    tokenHash: hashSha256(token),
    user: { id, role, siteIds },
    body: { siteId: site.id, dryRun: true },
    file: FILE,
  };
}

function createThread(databaseUrl, queueTimeoutMs) {
  const thread = createImportThread(
    { databaseUrl, logLevel: 'silent' },
    createLogger('silent'),
    queueTimeoutMs
  );
  onTestFinished(thread.stopThread);
  return thread;
}

test('a connection error in the thread maps to a 503', async ({ guard, site }) => {
  const { runImport } = createThread(`${database.url}_missing`);

  const error = await runImport(buildContext(guard, site)).catch(convertToApiError);

  expect(error).toMatchObject({ status: 503, code: 'database_unavailable' });
});

test('runImport rejects when its thread exits, and the next call starts a new thread', async ({
  guard,
  site,
}) => {
  const { runImport, stopThread } = createThread(database.url);
  const context = buildContext(guard, site);

  const [firstImport] = await Promise.allSettled([
    runImport(context),
    waitForImmediate().then(stopThread),
  ]);
  const secondImport = await runImport(context);

  expect(firstImport.reason.message).toBe('The import thread exited without a reply');
  expect(secondImport.body.newCount).toBe(1);
});

test('runs 30 concurrent previews', async ({ guard, site }) => {
  const { runImport } = createThread(database.url);

  const results = await Promise.all(Array(30).fill(buildContext(guard, site)).map(runImport));

  expect(results.map(({ body }) => body.newCount)).toEqual(Array(30).fill(1));
});

test('rejects an import with a 429 after queueTimeoutMs', async ({ guard, site }) => {
  const { runImport } = createThread(database.url, 0);

  const error = await runImport(buildContext(guard, site)).catch(convertToApiError);

  expect(error).toMatchObject({ status: 429, code: 'imports_busy' });
});

test('rejects an import with a 429 while 2 run and 30 wait', async ({ guard, site }) => {
  const { runImport } = createThread(database.url);
  const context = { ...buildContext(guard, site), body: { siteId: site.id } };
  let imports;

  const error = await runInTransaction(db, async (client) => {
    await lockSite(client, site.id);
    imports = Array(33).fill(context).map(runImport);
    return imports.pop().catch(convertToApiError);
  });
  await Promise.all(imports);

  expect(error).toMatchObject({ status: 429, code: 'imports_busy' });
});

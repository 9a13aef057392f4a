import { expect, onTestFinished } from 'vitest';

import { hashSha256 } from '../../src/accounts/secrets.js';
import { createImportThread } from '../../src/bookingImport/importThread.js';
import { convertToApiError } from '../../src/http/errorHandler.js';
import { createLogger } from '../../src/logger.js';
import { test } from '../support/siteTest.js';
import { database } from '../support/testServer.js';

const FILE = Buffer.from(
  'Name,Host,Purpose,Destination,Date,Time\nJonas Berg,Priya Nair,Delivery,Lobby,2027-03-04,10:00'
);

function buildContext({ id, role, siteIds, token }, site) {
  return {
    tokenHash: hashSha256(token),
    user: { id, role, siteIds },
    body: { siteId: site.id, dryRun: true },
    file: FILE,
  };
}

function createThread(databaseUrl) {
  const thread = createImportThread({ databaseUrl, logLevel: 'silent' }, createLogger('silent'));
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

  const [firstImport] = await Promise.allSettled([runImport(context), stopThread()]);
  const secondImport = await runImport(context);

  expect(firstImport.reason.message).toBe('The import thread exited without a reply');
  expect(secondImport.body.newCount).toBe(1);
});

import supertest from 'supertest';
import { afterAll, inject, onTestFinished } from 'vitest';

import { parseConfig } from '../../src/config.js';
import { createPool } from '../../src/db/pool.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createTemporaryDatabase } from './databases.js';
import { assertMatchesOpenApi } from './openApiAssertions.js';
import { TEST_LIMITS } from './testLimits.js';

// Vitest loads this module once per test file, so each file has its own server and database.

export const database = await createTemporaryDatabase(inject('templateDatabaseName'));
export const logLines = [];

const logger = createLogger('info', { write: (line) => logLines.push(line) });
const environment = {
  DATABASE_URL: database.url,
  PORT: '0',
  TRUST_PROXY: 'loopback',
  ACCESS_CONTROL_ALLOW_LOOPBACK: 'true',
  ...TEST_LIMITS,
};
const { port, stopServer } = await startServer(parseConfig(environment), logger);

export const baseUrl = `http://127.0.0.1:${port}`;
export const db = createPool(database.url, logger, { max: 2 });

afterAll(async () => {
  await stopServer();
  await db.end();
  await database.dropDatabase();
});

/** Starts another server in this process, with `variables` overridden, until the test ends. */
export async function startExtraServer(variables) {
  const messages = [];
  const extraLogger = createLogger('info', {
    write: (line) => messages.push(JSON.parse(line).msg),
  });
  const server = await startServer(parseConfig({ ...environment, ...variables }), extraLogger);
  onTestFinished(server.stopServer);
  const serverUrl = `http://127.0.0.1:${server.port}`;
  return {
    logMessages: messages,
    /** Returns `user` with the request methods of this server. */
    connectUser: (user) => ({ ...user, ...createClient(user?.token, serverUrl) }),
  };
}

export async function countBlockedQueries() {
  const { rowCount } = await db.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`
  );
  return rowCount;
}

/** A supertest client that checks every JSON response against the OpenAPI document. */
export function createClient(token, serverUrl = baseUrl) {
  function createRequest(method, path) {
    const request = supertest(serverUrl)[method](path);
    if (token) request.set('Authorization', `Bearer ${token}`);
    return request.expect((response) => assertMatchesOpenApi(method, path, response));
  }

  return {
    get: (path, query = {}) => createRequest('get', path).query(query),
    post: (path, body) => createRequest('post', path).send(body),
    patch: (path, body) => createRequest('patch', path).send(body),
    delete: (path, query = {}) => createRequest('delete', path).query(query),
  };
}

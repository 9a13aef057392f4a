import express from 'express';
import { promisify } from 'node:util';
import { z } from 'zod';

import { getTokenHash } from './authentication.js';
import { authorizeSites, authorizeUser } from './authorization.js';
import { parseDelegation } from './delegation.js';
import { ApiError } from './errors.js';
import { textFields } from './schemas.js';
import { readUpload, runWithUploadMemory } from './uploads.js';
import { parseInput } from './validation.js';
import { runWrite } from './writePath.js';

/**
 * One operation of the API. The router and openapi.json are both built from it. A `get` has
 * `handleRequest`, and any other method has the WriteSteps of writePath.js.
 *
 * @typedef {object} Route
 * @property {string} operationId
 * @property {string} summary
 * @property {'get' | 'post' | 'patch' | 'delete'} method
 * @property {string} path
 * @property {'anonymous' | 'guard' | 'supervisor' | 'admin'} role The minimum role.
 * @property {boolean} [isFieldWork] Devices queue this write, so it accepts a delegation.
 * @property {boolean} [isUrgent] Neither USER_WRITE_LIMIT nor its site's other writes delay it.
 * @property {boolean} [ignoresWriteLimit] USER_WRITE_LIMIT does not apply.
 * @property {boolean} [checksDatabase] It runs even when the last database check found a problem.
 * @property {z.ZodType} [params]
 * @property {z.ZodType} [query] A `siteId` here or in `body` must be one of the user's sites.
 * @property {boolean} [readsAllSites] Lets a supervisor name any site.
 * @property {z.ZodType} [headers] A write's own request headers, by lowercase name.
 * @property {z.ZodType} [body]
 * @property {{maxBytes: number, sizeMessage: string}} [upload] The request is multipart: `body`
 *   describes its text parts, and `context.file` is the content of its `file` part.
 * @property {z.ZodType} [response] Absent when the response is a 204.
 * @property {string[]} [fileTypes] The handler writes one of these media types to `context.response`.
 * @property {number} [status]
 * @property {(context: object) => Promise<unknown>} [handleRequest] Returns the response body, or
 *   ends `context.response` itself.
 * @property {boolean} [ignoresIdempotencyKey] The write runs again when its request is repeated.
 * @property {(context: object) => Promise<object>} [runWriteInThread] Has a worker thread call
 *   `runWrite`, for a write that would block the event loop.
 */

const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

// Any content type is read as JSON, so that a body is never silently ignored.
const readJsonBody = promisify(express.json({ limit: 100_000, type: () => true }));

export const writeHeadersSchema = z.object({ 'idempotency-key': textFields.line.optional() });

export function getSuccessStatus(route) {
  return route.status ?? (route.response || route.fileTypes ? 200 : 204);
}

function parseParams(schema, params) {
  const { data, error } = schema.safeParse(params);
  if (error) throw new ApiError('not_found');
  return data;
}

async function parseRequest(route, request, response) {
  const file = route.upload && (await readUpload(route.upload, request, response));
  if (route.body && !route.upload) await readJsonBody(request, response);
  return {
    file,
    params: route.params && parseParams(route.params, request.params),
    query: route.query && parseInput(route.query, request.query),
    headers: route.headers && parseInput(route.headers, request.headers),
    body: route.body && parseInput(route.body, request.body ?? {}),
    idempotencyKey: route.ignoresIdempotencyKey
      ? undefined
      : parseInput(writeHeadersSchema, request.headers)['idempotency-key'],
  };
}

async function runRead(route, context) {
  authorizeSites(route, context.user, context);
  return { body: await route.handleRequest(context) };
}

function runOperation(route, context) {
  if (route.method === 'get') return runRead(route, context);
  return route.runWriteInThread ? route.runWriteInThread(context) : runWrite(route, context);
}

/** `response.json` also computes an ETag, which only a read can use. */
function sendJson(route, response, responseBody) {
  response.status(getSuccessStatus(route));
  if (route.method === 'get') response.json(responseBody);
  else response.setHeader('Content-Type', JSON_CONTENT_TYPE).end(JSON.stringify(responseBody));
}

async function handleAuthorizedRequest(route, requestContext) {
  const { request, response } = requestContext;
  const context = { ...requestContext, ...(await parseRequest(route, request, response)) };
  const { body, siteVersion } = await runOperation(route, context);
  if (route.fileTypes || response.headersSent) return;
  if (siteVersion) response.setHeader('Site-Version', siteVersion);
  if (route.response && body) sendJson(route, response, body);
  else response.status(204).end();
}

async function handleRoute(route, dependencies, request, response) {
  const { operationId, role, upload } = route;
  const { countWrite, databaseMonitor, db } = dependencies;
  if (!route.checksDatabase && !databaseMonitor.canServeRoute(route)) {
    throw new ApiError('database_unavailable');
  }
  const tokenHash = role === 'anonymous' ? undefined : getTokenHash(request);
  const delegation = parseDelegation(route, request);
  const user = await authorizeUser(db, route, tokenHash, delegation, request.headers);
  await countWrite(route, user);

  const context = { ...dependencies, operationId, tokenHash, delegation, user, request, response };
  const handleRequest = () => handleAuthorizedRequest(route, context);
  await (upload ? runWithUploadMemory(upload, user, request, handleRequest) : handleRequest());
}

export function createRouter(routes, dependencies) {
  const router = express.Router();
  for (const route of routes) {
    router[route.method](route.path, (request, response) =>
      handleRoute(route, dependencies, request, response)
    );
  }
  return router;
}

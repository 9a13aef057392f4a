import { canReadAllSites } from '@gatebook/domain/roles';
import express from 'express';
import { promisify } from 'node:util';
import { z } from 'zod';

import { authenticateRequest } from './authentication.js';
import { requireRole, requireSiteMember } from './authorization.js';
import { ApiError } from './errors.js';
import { isCommittedWrite } from './idempotency.js';
import { textFields } from './schemas.js';
import { readUpload } from './uploads.js';
import { parseInput } from './validation.js';

/**
 * One operation of the API. The router and openapi.json are both built from it.
 *
 * @typedef {object} Route
 * @property {string} operationId
 * @property {string} summary
 * @property {'get' | 'post' | 'patch' | 'delete'} method
 * @property {string} path
 * @property {'anonymous' | 'guard' | 'supervisor' | 'admin'} role The minimum role.
 * @property {z.ZodType} [params]
 * @property {z.ZodType} [query] A `siteId` here or in `body` must be one of the user's sites.
 * @property {boolean} [readsAllSites] Lets a supervisor name any site.
 * @property {z.ZodType} [body]
 * @property {{maxBytes: number, sizeMessage: string}} [upload] The request is multipart: `body`
 *   describes its text parts, and `context.file` is the content of its `file` part.
 * @property {z.ZodType} [response] Absent when the response is a 204.
 * @property {string[]} [fileTypes] The handler writes one of these media types to `context.response`.
 * @property {number} [status]
 * @property {(context: object) => Promise<unknown>} handleRequest Returns the response body.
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
    body: route.body && parseInput(route.body, request.body ?? {}),
    idempotencyKey: parseInput(writeHeadersSchema, request.headers)['idempotency-key'],
  };
}

async function authorizeRequest(route, db, request) {
  if (route.role === 'anonymous') return {};
  const session = await authenticateRequest(db, request);
  requireRole(session.user, route.role);
  return session;
}

function authorizeSites(route, { user, query, body }) {
  if (route.readsAllSites && canReadAllSites(user)) return;
  for (const siteId of [query?.siteId, body?.siteId]) {
    if (siteId) requireSiteMember(user, siteId);
  }
}

/**
 * Returns the response body. A committed write has none when its record was deleted since, or its
 * user left the site: an error would tell the client that the write was refused.
 */
async function runHandler(route, context) {
  try {
    authorizeSites(route, context);
    return await route.handleRequest(context);
  } catch (error) {
    const isRecordUnreadable = error.status === 403 || error.status === 404;
    if (isRecordUnreadable && (await isCommittedWrite(context))) return undefined;
    throw error;
  }
}

/** `response.json` also computes an ETag, which only a read can use. */
function sendJson(route, response, responseBody) {
  response.status(getSuccessStatus(route));
  if (route.method === 'get') response.json(responseBody);
  else response.setHeader('Content-Type', JSON_CONTENT_TYPE).end(JSON.stringify(responseBody));
}

export function createRouter(routes, dependencies) {
  const router = express.Router();
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      const session = await authorizeRequest(route, dependencies.db, request);
      const input = await parseRequest(route, request, response);

      const { operationId } = route;
      const context = { ...dependencies, ...session, ...input, operationId, request, response };
      const responseBody = await runHandler(route, context);
      if (route.fileTypes) return;
      if (!route.response || !responseBody) response.status(204).end();
      else sendJson(route, response, responseBody);
    });
  }
  return router;
}

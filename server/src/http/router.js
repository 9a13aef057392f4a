import express from 'express';
import { promisify } from 'node:util';
import { z } from 'zod';

import { authenticateRequest } from './authentication.js';
import { requireRole, requireSiteMember } from './authorization.js';
import { ApiError } from './errors.js';
import { textFields } from './schemas.js';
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
 * @property {z.ZodType} [body]
 * @property {z.ZodType} [response] Absent when the response is a 204.
 * @property {number} [status]
 * @property {(context: object) => Promise<unknown>} handleRequest Returns the response body.
 */

// Any content type is read as JSON, so that a body is never silently ignored.
const readJsonBody = promisify(express.json({ limit: 100_000, type: () => true }));

export const writeHeadersSchema = z.object({ 'idempotency-key': textFields.line.optional() });

export function getSuccessStatus(route) {
  return route.status ?? (route.response ? 200 : 204);
}

function parseParams(schema, params) {
  const { data, error } = schema.safeParse(params);
  if (error) throw new ApiError('not_found');
  return data;
}

async function parseRequest(route, request, response) {
  if (route.body) await readJsonBody(request, response);
  return {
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

export function createRouter(routes, dependencies) {
  const router = express.Router();
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      const session = await authorizeRequest(route, dependencies.db, request);
      const input = await parseRequest(route, request, response);
      for (const siteId of [input.query?.siteId, input.body?.siteId]) {
        if (siteId) requireSiteMember(session.user, siteId);
      }

      const { operationId } = route;
      const context = { ...dependencies, ...session, ...input, operationId, request };
      const responseBody = await route.handleRequest(context);
      response.status(getSuccessStatus(route));
      if (route.response) response.json(responseBody);
      else response.end();
    });
  }
  return router;
}

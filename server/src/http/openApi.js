import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { delegationHeadersSchema } from './delegation.js';
import { getSuccessStatus, writeHeadersSchema } from './router.js';
import { errorSchema } from './schemas.js';

const binarySchema = z.string().meta({ format: 'binary' });

const UNREADABLE_RECORD_RESPONSE = {
  description: 'The write with this key succeeded, but its record is deleted or no longer readable',
};

const SITE_VERSION_HEADER = {
  description:
    'A page of GET /sync whose `siteVersion` is at least this includes the write. ' +
    'Absent for a repeated request, and for a write that is not in the change feed.',
  schema: { type: 'integer' },
};

const WRITE_RESPONSE_HEADERS = { 'Site-Version': { $ref: '#/components/headers/SiteVersion' } };

function describeJson(schema) {
  return schema && { 'application/json': { schema } };
}

function describeRequestContent({ upload, body }) {
  if (!upload) return describeJson(body);
  return { 'multipart/form-data': { schema: body.safeExtend({ file: binarySchema }) } };
}

function describeResponseContent({ fileTypes, response }) {
  if (!fileTypes) return describeJson(response);
  return Object.fromEntries(fileTypes.map((mediaType) => [mediaType, { schema: binarySchema }]));
}

function describeWriteHeaders({ isFieldWork, headers }) {
  const delegationShape = isFieldWork && delegationHeadersSchema.partial().shape;
  return writeHeadersSchema.extend({ ...delegationShape, ...headers?.shape });
}

function describeRoute(route) {
  const isAnonymous = route.role === 'anonymous';
  const acceptsIdempotencyKey = route.method !== 'get' && !route.path.startsWith('/auth/');
  return {
    operationId: route.operationId,
    summary: route.summary,
    description: `Minimum role: ${route.role}.`,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    security: isAnonymous ? [] : [{ bearerToken: [] }],
    request: {
      params: route.params,
      query: route.query,
      headers: acceptsIdempotencyKey ? describeWriteHeaders(route) : undefined,
      body: route.body && { content: describeRequestContent(route) },
    },
    responses: {
      ...(acceptsIdempotencyKey && { 204: UNREADABLE_RECORD_RESPONSE }),
      [getSuccessStatus(route)]: {
        description: 'Success',
        ...(route.method !== 'get' && { headers: WRITE_RESPONSE_HEADERS }),
        content: describeResponseContent(route),
      },
      default: { description: 'Error', content: describeJson(errorSchema) },
    },
  };
}

export function buildOpenApiDocument(routes) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('headers', 'SiteVersion', SITE_VERSION_HEADER);
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Gatebook API', version: '1.0.0' },
  });
}

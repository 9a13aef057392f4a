import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';

import { buildOpenApiDocument } from '../../src/http/openApi.js';
import { routes } from '../../src/routes.js';

export const openApiDocument = buildOpenApiDocument(routes);

/** A JSON reviver that defaults additionalProperties to false in each object schema. */
function forbidUndeclaredFields(_key, value) {
  return value?.type?.includes?.('object') && value.properties
    ? { additionalProperties: false, ...value }
    : value;
}

const ajv = addFormats(new Ajv({ strict: false }));
ajv.addSchema(JSON.parse(JSON.stringify(openApiDocument), forbidUndeclaredFields), 'api');

function findOperation(method, path) {
  const [pathname] = path.split('?');
  for (const [template, operations] of Object.entries(openApiDocument.paths)) {
    const pattern = new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`);
    if (operations[method] && pattern.test(pathname)) return operations[method];
  }
  return undefined;
}

export function assertMatchesOpenApi(method, path, response) {
  const operation = findOperation(method, path);
  if (!operation || response.type !== 'application/json') return;
  const { content } = operation.responses[response.status] ?? operation.responses.default;
  if (!ajv.validate(`api${content['application/json'].schema.$ref}`, response.body)) {
    const errors = JSON.stringify(ajv.errors);
    throw new Error(`${operation.operationId} ${response.status} violates its schema: ${errors}`);
  }
}

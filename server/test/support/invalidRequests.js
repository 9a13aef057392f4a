import fc from 'fast-check';

import { createEdgeCaseText, createReplacement, invalidCursor } from './invalidValues.js';

const BOUNDARY = 'part-boundary';

const MALFORMED_JSON_TEXTS = ['', 'null', '[]', '"text"', '{"a":}', '{}{}', '['.repeat(50_000)];

const MALFORMED_PARTS = [
  'Content-Disposition: form-data\r\n\r\nunnamed',
  'Content-Disposition: form-data; name="id[__proto__][a]"\r\n\r\nnested',
  'Content-Disposition: form-data; name="file"; filename="second"\r\n\r\nsecond file',
  'Content-Disposition: form-data; name="id"\r\nContent-Type: text/plain; charset=x\r\n\r\ntext',
  'no header',
];

const invalidHeaders = fc.constantFrom(
  { 'Content-Type': 'application/json; charset=unknown' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': ';' },
  { 'Content-Encoding': 'gzip' },
  { 'Idempotency-Key': 'k'.repeat(201) },
  { Authorization: 'Bearer \xff' }
);

/** Returns `[keys, value]` for each value at any depth of `container`. */
function listValues(container) {
  return Object.entries(container ?? {}).flatMap(([key, value]) => [
    [[key], value],
    ...(typeof value === 'object' ? listValues(value) : []).map(([keys, nestedValue]) => [
      [key, ...keys],
      nestedValue,
    ]),
  ]);
}

function replaceValue(container, [key, ...nestedKeys], value) {
  const newValue = nestedKeys.length > 0 ? replaceValue(container[key], nestedKeys, value) : value;
  return Array.isArray(container)
    ? container.with(key, newValue)
    : { ...container, [key]: newValue };
}

/** Mutates only the path of accessControlRef, so that every event goes to the stub receiver. */
function createFieldReplacement(key, validValue) {
  if (key !== 'accessControlRef') return createReplacement(validValue);
  return createEdgeCaseText('').map((text) => `${validValue}/${text}`);
}

function createFieldMutations(request, partName) {
  return listValues(request[partName]).map(([keys, validValue]) =>
    createFieldReplacement(keys.at(-1), validValue).map((value) =>
      replaceValue(request, [partName, ...keys], value)
    )
  );
}

function createFileMutation(request) {
  const { file } = request;
  return fc
    .tuple(fc.noBias(fc.nat(file.length)), createEdgeCaseText(''), fc.nat(20))
    .map(([index, text, removedCount]) => ({
      ...request,
      file: Buffer.concat([
        file.subarray(0, index),
        Buffer.from(text),
        file.subarray(index + removedCount),
      ]),
    }));
}

/** An array becomes a repeated parameter. */
function listTextEntries(fields = {}) {
  return Object.entries(fields).flatMap(([key, value]) =>
    value === undefined ? [] : [value].flat().map((item) => [key, String(item)])
  );
}

function encodeMultipart({ body, file }, extraParts = []) {
  const parts = [
    ...extraParts,
    ...listTextEntries(body).map(
      ([name, text]) => `Content-Disposition: form-data; name="${name}"\r\n\r\n${text}`
    ),
    'Content-Disposition: form-data; name="file"; filename="upload"\r\n\r\n',
  ];
  const head = parts.map((part) => `--${BOUNDARY}\r\n${part}`).join('\r\n');
  return Buffer.concat([Buffer.from(head), file, Buffer.from(`\r\n--${BOUNDARY}--\r\n`)]);
}

function encodeRequest(request) {
  const { method, path, params, query, body, file } = request;
  const pathname = path.replace(/\{(\w+)\}/g, (_placeholder, name) =>
    encodeURIComponent(String(params[name]).toWellFormed())
  );
  return {
    method,
    url: `${pathname}?${new URLSearchParams(listTextEntries(query))}`,
    headers: {
      'Content-Type': file ? `multipart/form-data; boundary=${BOUNDARY}` : 'application/json',
    },
    payload: file ? encodeMultipart(request) : JSON.stringify(body),
  };
}

function createMalformedPayload(request) {
  const { payload } = encodeRequest(request);
  return fc.oneof(
    fc.noBias(fc.nat(payload.length - 1)).map((length) => payload.slice(0, length)),
    request.file
      ? fc.constantFrom(...MALFORMED_PARTS).map((part) => encodeMultipart(request, [part]))
      : fc.constantFrom(...MALFORMED_JSON_TEXTS)
  );
}

/** Returns an arbitrary of `{method, url, headers, payload}`: `request` with one part changed. */
export function createInvalidRequest(request, operation) {
  const hasCursor = operation.parameters?.some(({ name }) => name === 'cursor');
  const mutations = ['params', 'query', 'body'].flatMap((partName) =>
    createFieldMutations(request, partName)
  );
  if (request.file) mutations.push(createFileMutation(request));
  if (hasCursor) {
    mutations.push(
      invalidCursor.map((cursor) => replaceValue(request, ['query', 'cursor'], cursor))
    );
  }

  const encodedRequest = encodeRequest(request);
  const malformedParts = [invalidHeaders.map((headers) => ({ headers }))];
  if (request.body) malformedParts.push(fc.record({ payload: createMalformedPayload(request) }));

  return fc.oneof(
    ...mutations.map((mutation) => mutation.map(encodeRequest)),
    fc.oneof(...malformedParts).map((part) => ({ ...encodedRequest, ...part }))
  );
}

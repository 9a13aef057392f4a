import { throwApiError } from './errors.js';

/**
 * Adds `response.sendRecord(status, record)`, with which writes respond. Routes mutate records in
 * place, so a repeated key returns the record as it is now.
 */
export function createIdempotencyMiddleware() {
  const results = new Map();

  return function replayRepeatedKey(request, response, next) {
    const key = request.get('Idempotency-Key');
    const resultKey = `${request.user.id}/${key}`;
    const fingerprint = JSON.stringify([request.method, request.url, request.body]);
    const result = results.get(resultKey);
    if (result && result.fingerprint !== fingerprint) {
      throwApiError(
        422,
        'idempotency_key_reused',
        'This change was already sent with other details'
      );
    }

    response.sendRecord = (status, record) => {
      if (key) results.set(resultKey, { fingerprint, status, record });
      response.status(status).json(record);
    };
    if (result) response.status(result.status).json(result.record);
    else next();
  };
}

import pino from 'pino';

// Allowlists: headers hold tokens, the query string holds search text, and the `detail` of a
// PostgreSQL error holds row values.
export const logSerializers = {
  req: (request) => ({ method: request.method, path: request.originalUrl.split('?')[0] }),
  res: (response) => ({ statusCode: response.statusCode }),
  err: (error) => ({ type: error.name, code: error.code, stack: error.stack }),
};

export function createLogger(level, destination) {
  return pino({ level, serializers: logSerializers }, destination);
}

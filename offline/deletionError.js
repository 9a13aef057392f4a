import { RequestError } from '../api/RequestError';

/** Returns a rejection handler that rethrows a `not_found` error with the specific `message`. */
export function createDeletionErrorHandler(message) {
  return function rethrowError(error) {
    if (error.code !== 'not_found') throw error;
    throw new RequestError({ status: error.status, code: error.code, message });
  };
}

import { isForeignKeyViolation, isTransientDatabaseError } from '../db/errors.js';
import { ApiError, ERROR_CATALOGUE } from './errors.js';

function findConstraintErrorCode(constraint) {
  if (constraint.endsWith('_pkey')) return 'duplicate_id';
  return Object.keys(ERROR_CATALOGUE).find(
    (code) => ERROR_CATALOGUE[code].constraint === constraint
  );
}

export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  const constraintErrorCode = error.constraint && findConstraintErrorCode(error.constraint);
  if (constraintErrorCode) return new ApiError(constraintErrorCode);
  if (isForeignKeyViolation(error)) return new ApiError('related_record_changed');
  // Express and its body parser set `status` on the errors that a request causes.
  if (error.status === 413) return new ApiError('body_too_large');
  if (error.status >= 400 && error.status < 500) return new ApiError('malformed_request');
  if (isTransientDatabaseError(error)) return new ApiError('database_unavailable');
  return new ApiError('internal_error');
}

export function handleError(error, request, response, _next) {
  const { status, headers, code, field, message, conflict, mapping } = convertToApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  // Destroying the socket keeps a partly sent body from looking complete.
  if (response.headersSent) response.destroy();
  else response.status(status).set(headers).json({ code, field, message, conflict, mapping });
}

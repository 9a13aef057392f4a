import multer from 'multer';
import { promisify } from 'node:util';

import { ApiError } from './errors.js';

const MAX_FIELD_COUNT = 10;
const MAX_FIELD_BYTES = 20_000;
const IDLE_TIMEOUT_MS = 30_000;

// Joining the chunks of a file briefly doubles its size in memory.
const MAX_RESERVED_BYTES = 96 * 1024 * 1024;
const MAX_RESERVED_BYTES_PER_USER = MAX_RESERVED_BYTES / 4;
// Covers the text parts, and the buffers of the socket and the parser.
const REQUEST_OVERHEAD_BYTES = 256 * 1024;

const reservations = new Set();

function sumByteCounts(items) {
  return items.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/**
 * Reserves memory for the upload of `request` while `handleRequest` runs. Throws a 429 when the
 * uploads of this process, or those of `user`, would exceed their limit.
 */
export async function runWithUploadMemory({ maxBytes }, user, request, handleRequest) {
  const fileByteCount = Math.min(Number(request.get('Content-Length') ?? maxBytes), maxBytes);
  const reservation = { userId: user.id, byteCount: fileByteCount + REQUEST_OVERHEAD_BYTES };
  const allReservations = [...reservations, reservation];
  const userReservations = allReservations.filter(({ userId }) => userId === user.id);
  if (
    sumByteCounts(allReservations) > MAX_RESERVED_BYTES ||
    sumByteCounts(userReservations) > MAX_RESERVED_BYTES_PER_USER
  ) {
    throw new ApiError('uploads_busy');
  }
  reservations.add(reservation);
  try {
    return await handleRequest();
  } finally {
    reservations.delete(reservation);
  }
}

/**
 * Reads a multipart body into memory. Returns the content of its `file` part, and leaves the text
 * parts in `request.body`.
 *
 * @param {{maxBytes: number, sizeMessage: string}} upload
 * @returns {Promise<Buffer>}
 */
export async function readUpload({ maxBytes, sizeMessage }, request, response) {
  const limits = { fileSize: maxBytes, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES };
  // multer would wait forever for a request that was aborted during its authorization.
  if (request.destroyed) throw new ApiError('malformed_request');
  request.setTimeout(IDLE_TIMEOUT_MS);
  try {
    await promisify(multer({ limits }).single('file'))(request, response);
  } catch (error) {
    if (error.code !== 'LIMIT_FILE_SIZE') throw new ApiError('malformed_request');
    throw new ApiError('file_too_large', { message: sizeMessage });
  }
  request.setTimeout(0);
  if (!request.file) throw new ApiError('file_required');
  return request.file.buffer;
}

import multer from 'multer';
import { promisify } from 'node:util';

import { ApiError } from './errors.js';

const MAX_FIELD_COUNT = 10;
const MAX_FIELD_BYTES = 20_000;

/**
 * Reads a multipart body into memory. Returns the content of its `file` part, and leaves the text
 * parts in `request.body`.
 *
 * @param {{maxBytes: number, sizeMessage: string}} upload
 * @returns {Promise<Buffer>}
 */
export async function readUpload({ maxBytes, sizeMessage }, request, response) {
  const limits = { fileSize: maxBytes, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES };
  try {
    await promisify(multer({ limits }).single('file'))(request, response);
  } catch (error) {
    if (error.code !== 'LIMIT_FILE_SIZE') throw new ApiError('malformed_request');
    throw new ApiError('file_too_large', { message: sizeMessage });
  }
  if (!request.file) throw new ApiError('file_required');
  return request.file.buffer;
}

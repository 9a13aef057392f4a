import { promisify } from 'node:util';
import zlib from 'node:zlib';

// A site's devices get the same page, which can have megabytes, except for `userVersion`. So the
// start of the JSON text is serialized and compressed once, and each response adds its own end.

const compressWithGzip = promisify(zlib.gzip);

/** Returns the JSON text of `fields` without its closing brace, plain and as an open gzip stream. */
export async function encodeSharedFields(fields) {
  const plainStart = Buffer.from(JSON.stringify(fields).slice(0, -1));
  const finishFlush = zlib.constants.Z_SYNC_FLUSH;
  const gzipStart = await compressWithGzip(plainStart, { finishFlush });
  return { plainStart, gzipStart, checksum: zlib.crc32(plainStart) };
}

/** A gzip stream ends with its last deflate block, then its text's CRC-32 and length (RFC 1952). */
function buildGzipEnd({ plainStart, checksum }, plainEnd) {
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(zlib.crc32(plainEnd, checksum), 0);
  trailer.writeUInt32LE(plainStart.length + plainEnd.length, 4);
  return Buffer.concat([zlib.deflateRawSync(plainEnd), trailer]);
}

function sendParts(response, start, end) {
  response.type('json').set('Content-Length', start.length + end.length);
  response.write(start);
  response.end(end);
}

/** Sends one JSON object with the fields of `encodeSharedFields` and `ownFields`. */
export function sendSharedBody({ request, response }, encodedFields, ownFields) {
  const plainEnd = Buffer.from(`,${JSON.stringify(ownFields).slice(1)}`);
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip');
    sendParts(response, encodedFields.gzipStart, buildGzipEnd(encodedFields, plainEnd));
  } else {
    sendParts(response, encodedFields.plainStart, plainEnd);
  }
}

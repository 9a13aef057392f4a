import { pipeline } from 'node:stream/promises';

const STALL_CHECK_INTERVAL_MS = 500;
// A slow client's progress shows only between writes, so each one is small.
const MAX_WRITE_BYTES = 65_536;

const DISCONNECT_CODES = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

function* splitChunk(chunk) {
  const bytes = typeof chunk === 'string' ? Buffer.from(chunk) : chunk;
  for (let offset = 0; offset < bytes.length; offset += MAX_WRITE_BYTES) {
    yield bytes.subarray(offset, offset + MAX_WRITE_BYTES);
  }
}

async function* splitChunks(firstChunk, otherChunks) {
  yield* splitChunk(firstChunk);
  for await (const chunk of otherChunks) yield* splitChunk(chunk);
}

/**
 * Streams the async generator `chunks` as a download, and returns once that generator has stopped.
 *
 * @param {() => number} getStallTimeoutMs A client that accepts no chunk for this long is
 *   disconnected. The time that `chunks` takes does not count.
 */
export async function sendFile(response, fileName, chunks, getStallTimeoutMs) {
  if (response.destroyed) return;
  let lastProgressTime = performance.now();
  const stallTimer = setInterval(() => {
    if (response.writableLength === 0) lastProgressTime = performance.now();
    else if (performance.now() - lastProgressTime >= getStallTimeoutMs()) response.destroy();
  }, STALL_CHECK_INTERVAL_MS);
  response.on('drain', () => {
    lastProgressTime = performance.now();
  });
  try {
    // Until the first chunk exists, a failure can still be answered with an error response.
    const { value: firstChunk } = await chunks.next();
    response.attachment(fileName);
    await pipeline(splitChunks(firstChunk, chunks), response);
  } catch (error) {
    if (!DISCONNECT_CODES.includes(error.code)) throw error;
  } finally {
    clearInterval(stallTimer);
    await chunks.return();
  }
}

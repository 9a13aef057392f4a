import { pipeline } from 'node:stream/promises';

const STALL_TIMEOUT_MS = 120_000;

const DISCONNECT_CODES = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

async function* refreshTimerPerChunk(chunks, timer) {
  for await (const chunk of chunks) {
    timer.refresh();
    yield chunk;
  }
}

/**
 * Streams the async generator `chunks` as a download, and returns once that generator has stopped.
 * A client that does not accept a chunk within `stallTimeoutMs` is disconnected.
 */
export async function sendFile(response, fileName, chunks, stallTimeoutMs = STALL_TIMEOUT_MS) {
  if (response.destroyed) return;
  const stallTimer = setTimeout(() => response.destroy(), stallTimeoutMs);
  try {
    // Until the first chunk exists, a failure can still be answered with an error response.
    const { value: firstChunk } = await chunks.next();
    response.attachment(fileName).write(firstChunk);
    await pipeline(refreshTimerPerChunk(chunks, stallTimer), response);
  } catch (error) {
    if (!DISCONNECT_CODES.includes(error.code)) throw error;
  } finally {
    clearTimeout(stallTimer);
    await chunks.return();
  }
}

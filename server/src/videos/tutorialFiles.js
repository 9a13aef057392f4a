import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { ApiError } from '../http/errors.js';

const SEND_OPTIONS = {
  root: fileURLToPath(new URL('../../tutorials', import.meta.url)),
  // The files hold no site's data, so any client may cache and embed them.
  headers: { 'Cache-Control': 'no-cache', 'Cross-Origin-Resource-Policy': 'cross-origin' },
};

/** Answers Range requests, which iOS needs for playback. */
export async function sendTutorialFile({ params, response }) {
  try {
    await promisify(response.sendFile).call(response, params.fileName, SEND_OPTIONS);
  } catch (error) {
    // A player closes the connection whenever it seeks.
    if (response.destroyed || response.headersSent) return;
    // sendFile has already declared the body to be a video.
    response.type('json');
    throw error.status === 404 ? new ApiError('not_found') : error;
  }
}

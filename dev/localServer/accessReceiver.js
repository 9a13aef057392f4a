import express from 'express';

import { startLoopbackServer } from './loopbackServer.js';

// Fixed, because the seed stores the URL in the development database.
const PORT = Number(process.env.ACCESS_RECEIVER_PORT ?? 3917);

export const ACCESS_RECEIVER_URL = `http://127.0.0.1:${PORT}/events`;

/** Starts the access system of the sample sites, which prints and accepts every event. */
export async function startAccessReceiver() {
  const app = express().post('/events', express.json(), (request, response) => {
    console.log(`Sample access system: received ${request.body?.type}`);
    response.sendStatus(204);
  });
  try {
    return await startLoopbackServer(app, PORT);
  } catch (error) {
    throw new Error(`Cannot listen on port ${PORT} (${error.code}). Set ACCESS_RECEIVER_PORT.`, {
      cause: error,
    });
  }
}

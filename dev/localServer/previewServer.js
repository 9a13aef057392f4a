import express from 'express';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { startTemporaryServer } from './localServer.js';

const BUILD_DIRECTORY = 'dev/dist';

/** Serves the built preview, connected to a real server on a temporary database. */
export async function startPreviewServer() {
  if (!existsSync(BUILD_DIRECTORY))
    throw new Error(`${BUILD_DIRECTORY} is missing. Run: npm run build:preview`);
  const staticServer = express().use(express.static(BUILD_DIRECTORY)).listen(0, '127.0.0.1');
  await once(staticServer, 'listening');
  const origin = `http://127.0.0.1:${staticServer.address().port}`;
  const apiServer = await startTemporaryServer({ CORS_ORIGINS: origin });

  async function stopServer() {
    staticServer.close();
    await apiServer.stopServer();
  }

  return {
    baseUrl: apiServer.baseUrl,
    previewUrl: `${origin}/?apiUrl=${apiServer.baseUrl}`,
    stopServer,
  };
}

import express from 'express';
import { existsSync } from 'node:fs';

import { startTemporaryServer } from './localServer.js';
import { startLoopbackServer } from './loopbackServer.js';

const BUILD_DIRECTORY = 'dev/dist';

/** Serves the built preview, connected to a real server on a temporary database. */
export async function startPreviewServer() {
  if (!existsSync(BUILD_DIRECTORY))
    throw new Error(`${BUILD_DIRECTORY} is missing. Run: npm run build:preview`);
  const staticServer = await startLoopbackServer(express().use(express.static(BUILD_DIRECTORY)));
  const apiServer = await startTemporaryServer({ CORS_ORIGINS: staticServer.baseUrl });

  async function stopServer() {
    await staticServer.stopServer();
    await apiServer.stopServer();
  }

  return {
    baseUrl: apiServer.baseUrl,
    previewUrl: `${staticServer.baseUrl}/?apiUrl=${apiServer.baseUrl}`,
    stopServer,
  };
}

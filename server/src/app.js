import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import pinoHttp from 'pino-http';

import { handleError } from './http/errorHandler.js';
import { ApiError } from './http/errors.js';
import { createRouter } from './http/router.js';
import { logSerializers } from './logger.js';
import { routes } from './routes.js';

function disableHttpCache(_request, response, next) {
  // Responses hold personal data.
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** A write's response is too small to gain, and a file streams at its client's pace. */
function isJsonRead(request, response) {
  return request.method === 'GET' && /^application\/json/.test(response.get('Content-Type'));
}

function rejectUnknownPath() {
  throw new ApiError('not_found');
}

/** @param dependencies Become part of the context that every route handler receives. */
export function createApp(dependencies) {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.use(pinoHttp({ logger, serializers: logSerializers, wrapSerializers: false }));
  app.use(helmet());
  app.use(
    cors({
      origin: config.corsOrigins,
      exposedHeaders: ['Content-Disposition', 'Date', 'ETag', 'Retry-After', 'Site-Version'],
      maxAge: 600,
    })
  );
  app.use(disableHttpCache);
  app.use(compression({ filter: isJsonRead }));
  app.use(createRouter(routes, dependencies));
  app.use(rejectUnknownPath);
  app.use(handleError);
  return app;
}

import { z } from 'zod';

import { ApiError } from '../http/errors.js';

export const healthRoutes = [
  {
    operationId: 'getHealth',
    summary: "Check that the database is reachable and writable, and has this release's schema",
    method: 'get',
    path: '/health',
    role: 'anonymous',
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
    checksDatabase: true,
    async handleRequest({ databaseMonitor }) {
      if (!(await databaseMonitor.checkDatabase())) throw new ApiError('database_unavailable');
      return { status: 'ok' };
    },
  },
];

import { z } from 'zod';

export const healthRoutes = [
  {
    operationId: 'getHealth',
    summary: 'Check that the server reaches its database',
    method: 'get',
    path: '/health',
    role: 'anonymous',
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
    async handleRequest({ db }) {
      await db.query('SELECT 1');
      return { status: 'ok' };
    },
  },
];

import { getElapsedMs, SECOND_MS } from '@evenkeel/domain/time';
import * as z from 'zod';
import type { Routes } from '../../http/routes';
import { findOldestUnsentTime } from '../sms/outbox';

const healthSchema = z.object({
  database: z.enum(['up', 'down']),
  /** Null when no text is waiting, or when the database is down. */
  oldestUnsentTextAgeSec: z.number().nullable(),
});

export const healthRoutes: Routes = async (app, { context }) => {
  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Report the state of the database and the outbox',
        response: { 200: healthSchema, 503: healthSchema },
      },
    },
    async (request, reply) => {
      try {
        const createdAt = await findOldestUnsentTime(context.db);
        const oldestUnsentTextAgeSec = createdAt
          ? Math.round(getElapsedMs(createdAt, context.clock.getNow()) / SECOND_MS)
          : null;
        return reply.send({ database: 'up', oldestUnsentTextAgeSec });
      } catch (error) {
        request.log.error({ err: error }, 'Health check failed');
        return reply.status(503).send({ database: 'down', oldestUnsentTextAgeSec: null });
      }
    },
  );
};

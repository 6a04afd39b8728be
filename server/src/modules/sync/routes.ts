import {
  pullRequestSchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  syncStatusSchema,
} from '@evenkeel/domain/sync';
import type { Routes } from '../../http/routes';
import { assertPremium, requireSession } from '../auth/authentication';
import { findProfile } from '../profile/queries';
import { getLatestCursors, pullRows } from './pull';
import { pushRows } from './push';
import { SYNC_TABLES } from './tables';

const MAX_PUSH_BYTES = 8 * 1024 * 1024;

export const syncRoutes: Routes = async (app, { context }) => {
  requireSession(app, context.db);

  app.get(
    '/sync/status',
    {
      schema: {
        summary: "Get each table's latest cursor, and the profile",
        response: { 200: syncStatusSchema },
      },
    },
    async ({ user }) => ({
      cursors: await getLatestCursors(context.db, user.id),
      profile: await findProfile(context, user.id),
    }),
  );

  app.post(
    '/sync/pull',
    {
      schema: {
        summary: 'Get the rows changed after a cursor',
        body: pullRequestSchema,
        response: { 200: pullResponseSchema },
      },
    },
    async ({ user, body }) => {
      if (SYNC_TABLES[body.table].requiresPremium) assertPremium(user);
      return pullRows(context.db, user.id, body.table, body.since);
    },
  );

  app.post(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Store rows; the latest updatedAt wins',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    async ({ user, body }) => {
      if (SYNC_TABLES[body.table].requiresPremium) assertPremium(user);
      return pushRows(context, user.id, body.table, body.rows);
    },
  );
};

import { profileInputSchema, profileSchema } from '@evenkeel/domain/profile';
import type { Routes } from '../../http/routes';
import { requireSession } from '../auth/authentication';
import { runUserTransaction } from '../sync/revisions';
import { getProfile } from './queries';
import { saveProfile } from './saveProfile';

export const profileRoutes: Routes = async (app, { context }) => {
  requireSession(app, context.db);

  app.get(
    '/profile',
    {
      schema: {
        summary: 'Get the profile; 404 before onboarding',
        response: { 200: profileSchema },
      },
    },
    ({ user }) => getProfile(context, user.id),
  );

  app.put(
    '/profile',
    {
      schema: {
        summary: 'Create or replace the profile',
        body: profileInputSchema,
        response: { 200: profileSchema },
      },
    },
    async ({ user, body }) => {
      await runUserTransaction(context, user.id, (transaction) => saveProfile(transaction, body));
      return getProfile(context, user.id);
    },
  );
};

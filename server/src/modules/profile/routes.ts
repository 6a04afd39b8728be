import { codeEntrySchema } from '@evenkeel/domain/auth';
import { profileInputSchema, profileSchema } from '@evenkeel/domain/profile';
import { noContentResponse, type Routes } from '../../http/routes';
import { requireSession } from '../auth/authentication';
import { runUserTransaction } from '../sync/revisions';
import { sendPhoneCode, verifyPhoneCode } from './phoneVerification';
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

  app.post(
    '/phone/request',
    {
      schema: {
        summary: "Record consent to texts, and text a code to the profile's phone",
        response: noContentResponse,
      },
    },
    async ({ user }, reply) => {
      await sendPhoneCode(context, user.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/phone/verify',
    {
      schema: {
        summary: "Verify the profile's phone",
        body: codeEntrySchema,
        response: { 200: profileSchema },
      },
    },
    async ({ user, body }) => {
      await verifyPhoneCode(context, user.id, body.code);
      return getProfile(context, user.id);
    },
  );
};

import { caregiverInputSchema, caregiverSchema } from '@evenkeel/domain/caregivers';
import { idParamsSchema, noContentResponse, type Routes } from '../../http/routes';
import { requireSession } from '../auth/authentication';
import { runUserTransaction } from '../sync/revisions';
import { addCaregiver, editCaregiver, removeCaregiver, resendInvitation } from './contacts';

const response = { 200: caregiverSchema };

export const caregiverRoutes: Routes = async (app, { context }) => {
  requireSession(app, context.db);

  app.post(
    '/caregivers',
    {
      schema: {
        summary: 'Add a caregiver and text the invitation',
        body: caregiverInputSchema,
        response,
      },
    },
    ({ user, body }) =>
      runUserTransaction(context, user.id, (transaction) => addCaregiver(transaction, body)),
  );

  app.put(
    '/caregivers/:id',
    {
      schema: {
        summary: 'Edit a caregiver; a changed number is invited again',
        params: idParamsSchema,
        body: caregiverInputSchema,
        response,
      },
    },
    ({ user, params, body }) =>
      runUserTransaction(context, user.id, (transaction) =>
        editCaregiver(transaction, params.id, body),
      ),
  );

  app.delete(
    '/caregivers/:id',
    {
      schema: {
        summary: 'Remove a caregiver',
        params: idParamsSchema,
        response: noContentResponse,
      },
    },
    async ({ user, params }, reply) => {
      await runUserTransaction(context, user.id, (transaction) =>
        removeCaregiver(transaction, params.id),
      );
      return reply.status(204).send();
    },
  );

  app.post(
    '/caregivers/:id/invitation',
    { schema: { summary: 'Text the invitation again', params: idParamsSchema, response } },
    ({ user, params }) =>
      runUserTransaction(context, user.id, (transaction) =>
        resendInvitation(transaction, params.id),
      ),
  );
};

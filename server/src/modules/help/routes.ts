import {
  helpCancellationSchema,
  helpRequestInputSchema,
  helpRequestSchema,
  positionSchema,
} from '@evenkeel/domain/helpRequests';
import * as z from 'zod';
import { describeRawResponse, idParamsSchema, type Routes } from '../../http/routes';
import { requireSession } from '../auth/authentication';
import { runUserTransaction } from '../sync/revisions';
import { cancelHelpRequest, deleteHelpRequest } from './cancellation';
import { getHelpStatus } from './deliveries';
import { findSharedRequest } from './locationLinks';
import { renderExpiredPage, renderLocationPage } from './locationPage';
import { createHelpRequest, saveHelpLocation } from './requests';

const response = { 200: helpRequestSchema };

export const helpRoutes: Routes = async (app, { context }) => {
  requireSession(app, context.db);

  app.post(
    '/help-requests',
    {
      schema: {
        summary: 'Text the caregivers after the 5-second undo window',
        body: helpRequestInputSchema,
        response,
      },
    },
    ({ user, body }) =>
      runUserTransaction(context, user.id, (transaction) =>
        createHelpRequest(transaction, body, context.config.PUBLIC_URL),
      ),
  );

  app.get(
    '/help-requests/:id',
    { schema: { summary: 'Get a request and its deliveries', params: idParamsSchema, response } },
    ({ user, params }) => getHelpStatus({ tx: context.db, userId: user.id }, params.id),
  );

  app.put(
    '/help-requests/:id/location',
    {
      schema: {
        summary: "Set an open request's position",
        params: idParamsSchema,
        body: positionSchema,
        response,
      },
    },
    ({ user, params, body }) =>
      runUserTransaction(context, user.id, (transaction) =>
        saveHelpLocation(transaction, params.id, body),
      ),
  );

  app.post(
    '/help-requests/:id/cancel',
    {
      schema: {
        summary: 'Undo a request, or text an all-clear if it was sent',
        params: idParamsSchema,
        body: helpCancellationSchema,
        response,
      },
    },
    ({ user, params, body }) =>
      runUserTransaction(context, user.id, (transaction) =>
        cancelHelpRequest(transaction, params.id, body?.sentAt),
      ),
  );

  app.delete(
    '/help-requests/:id',
    {
      schema: {
        summary: 'Delete a request; returns its tombstone',
        params: idParamsSchema,
        response,
      },
    },
    ({ user, params }) =>
      runUserTransaction(context, user.id, (transaction) =>
        deleteHelpRequest(transaction, params.id),
      ),
  );
};

export const locationRoutes: Routes = async (app, { context }) => {
  app.get(
    '/location/:token',
    {
      schema: {
        summary: "A caregiver's location page",
        params: z.object({ token: z.string() }),
        response: describeRawResponse('text/html', 'The page'),
      },
    },
    async ({ params, headers }, reply) => {
      const now = context.clock.getNow();
      const sharedRequest = await findSharedRequest(context.db, params.token, now);
      return reply
        .status(sharedRequest ? 200 : 404)
        .type('text/html; charset=utf-8')
        .header(
          'content-security-policy',
          "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
        )
        .send(
          sharedRequest
            ? renderLocationPage(sharedRequest, now, headers['user-agent'])
            : renderExpiredPage(),
        );
    },
  );
};

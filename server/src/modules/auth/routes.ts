import {
  codeRequestSchema,
  codeVerificationSchema,
  credentialsSchema,
} from '@evenkeel/domain/auth';
import { noContentResponse, type Routes } from '../../http/routes';
import { BEARER_SECURITY, getBearerToken } from './authentication';
import { revokeSession } from './sessions';
import { sendSignInCode, verifySignInCode } from './signIn';

export const authRoutes: Routes = async (app, { context }) => {
  app.post(
    '/auth/request',
    {
      schema: {
        summary: 'Email a sign-in code',
        body: codeRequestSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await sendSignInCode(context, request.body.email, request.ip);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a code for a session token',
        body: codeVerificationSchema,
        response: { 200: credentialsSchema },
      },
    },
    ({ body }) => verifySignInCode(context, body.email, body.code),
  );

  app.post(
    '/auth/sign-out',
    {
      schema: {
        summary: 'Revoke the session token',
        security: BEARER_SECURITY,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await revokeSession(context.db, getBearerToken(request));
      return reply.status(204).send();
    },
  );
};

import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Database } from '../../db/database';
import { HttpError } from '../../http/errors';
import { findSessionUser, type SessionUser } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set in plugins that call `requireSession`. */
    user: SessionUser;
  }
}

export const BEARER_SECURITY = [{ bearerToken: [] }];

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Missing or invalid Bearer token');
}

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw createUnauthorizedError();
  return token;
}

/** Makes every route of the plugin `app` require a session token. */
export function requireSession(app: FastifyInstance, db: Database): void {
  app.decorateRequest('user');
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: BEARER_SECURITY };
  });
  app.addHook('onRequest', async (request) => {
    const user = await findSessionUser(db, getBearerToken(request));
    if (!user) throw createUnauthorizedError();
    request.user = user;
  });
}

export function assertPremium(user: SessionUser): void {
  if (!user.premium) {
    throw new HttpError(403, 'premium_required', 'The account has no activated kit');
  }
}

import { MINUTE_MS } from '@evenkeel/domain/time';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { toHelpContext, type ServerContext } from './context';
import { createNotFoundError, handleError } from './http/errors';
import { accountRoutes } from './modules/account/routes';
import { authRoutes } from './modules/auth/routes';
import { caregiverRoutes } from './modules/caregivers/routes';
import { healthRoutes } from './modules/health/routes';
import { helpRoutes, locationRoutes } from './modules/help/routes';
import { memoRoutes } from './modules/memos/routes';
import { profileRoutes } from './modules/profile/routes';
import { hubRoutes, sleepRoutes } from './modules/sleep/routes';
import { smsRoutes } from './modules/sms/routes';
import { syncRoutes } from './modules/sync/routes';

// Long enough to upload the largest memo over a slow mobile connection.
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

/** A Fastify instance with the plugins and handlers that every route shares. */
export async function createBaseApp(context: ServerContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    trustProxy: context.config.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  // Fastify's default handler logs and returns the URL.
  app.setNotFoundHandler(() => {
    throw createNotFoundError('Route');
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await app.register(helmet);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Evenkeel API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}

export async function registerRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  await app.register(authRoutes, { context });
  await app.register(profileRoutes, { context });
  await app.register(syncRoutes, { context });
  await app.register(caregiverRoutes, { context });
  await app.register(helpRoutes, { context: toHelpContext(context) });
  await app.register(locationRoutes, { context });
  await app.register(smsRoutes, { context });
  await app.register(memoRoutes, { context });
  await app.register(sleepRoutes, { context });
  await app.register(hubRoutes, { context });
  await app.register(accountRoutes, { context });
  await app.register(healthRoutes, { context });
}

export async function buildApp(context: ServerContext): Promise<FastifyInstance> {
  const app = await createBaseApp(context);
  await registerRoutes(app, context);
  return app;
}

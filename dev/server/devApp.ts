import path from 'node:path';
import { createDiskFileStorage } from '@evenkeel/server/adapters/fileStorage';
import { systemClock } from '@evenkeel/server/adapters/systemClock';
import { createBaseApp, registerRoutes } from '@evenkeel/server/app';
import type { AppConfig } from '@evenkeel/server/config';
import { createServerContext, type ServerContext } from '@evenkeel/server/context';
import { createLogger } from '@evenkeel/server/logger';
import { handleInboundSms } from '@evenkeel/server/modules/sms/inbound';
import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { FakeMailer } from './fakes/FakeMailer';
import { FakeSmsSender } from './fakes/FakeSmsSender';
import { renderInboxPage } from './inboxPage';

const inboxFormSchema = z.object({ phone: z.string(), text: z.string() });

/** The real server with fake senders, the inbox page, and CORS for the browser preview. */
export async function buildDevApp(
  config: AppConfig,
  previewPort: string,
): Promise<{ app: FastifyInstance; context: ServerContext }> {
  const mailer = new FakeMailer();
  const smsSender = new FakeSmsSender();
  const fileStorage = createDiskFileStorage(
    process.env.FILE_STORAGE_DIRECTORY ?? path.join(__dirname, '../.storage'),
  );
  const context = createServerContext(config, {
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer,
    smsSender,
    fileStorage,
  });

  const app = await createBaseApp(context);
  // Before the routes, so that a 401 from their authentication hook has the CORS headers too.
  await app.register(cors, {
    origin: [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`],
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });
  await registerRoutes(app, context);
  await app.register(formBody);

  app.get('/', (_request, reply) => reply.redirect('/inbox'));
  // The default policy would upgrade the forms to https.
  app.get('/inbox', (_request, reply) =>
    reply
      .removeHeader('content-security-policy')
      .type('text/html')
      .send(renderInboxPage(mailer, smsSender)),
  );
  app.post('/inbox/reply', async (request, reply) => {
    const { phone, text } = inboxFormSchema.parse(request.body);
    await handleInboundSms(context, phone, text);
    return reply.redirect('/inbox');
  });
  app.post('/inbox/failure', (request, reply) => {
    const { phone } = inboxFormSchema.parse(request.body);
    if (!smsSender.failingNumbers.delete(phone)) smsSender.failingNumbers.add(phone);
    return reply.redirect('/inbox');
  });
  return { app, context };
}

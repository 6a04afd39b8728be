import * as z from 'zod';
import { KANNEL_RECEIPT_STATUSES } from '../../adapters/kannel';
import { HttpError } from '../../http/errors';
import type { Routes } from '../../http/routes';
import { isSameSecret } from '../auth/secrets';
import { recordSmsOutcomes } from './dispatcher';
import { handleInboundSms } from './inbound';

const secretQuerySchema = z.object({ secret: z.string() });
const inboundQuerySchema = secretQuerySchema.extend({
  from: z.string(),
  text: z.string().default(''),
});
const receiptQuerySchema = secretQuerySchema.extend({
  id: z.coerce.number().int(),
  status: z.string(),
});

// Kannel retries a callback that does not get status 200 or 202.
const emptyResponse = { 200: z.string().describe('Empty') };

export const smsRoutes: Routes = async (app, { context }) => {
  app.addHook('onRequest', async (request) => {
    const secret = secretQuerySchema.safeParse(request.query).data?.secret ?? '';
    if (!isSameSecret(secret, context.config.SMS_WEBHOOK_SECRET)) {
      throw new HttpError(401, 'invalid_secret', 'Missing or invalid secret');
    }
  });

  app.get(
    '/sms/inbound',
    {
      schema: {
        summary: "Kannel's callback for a reply",
        querystring: inboundQuerySchema,
        response: emptyResponse,
      },
    },
    async ({ query }) => {
      await handleInboundSms(context, query.from, query.text);
      return '';
    },
  );

  app.get(
    '/sms/receipt',
    {
      schema: {
        summary: "Kannel's callback for a delivery receipt",
        querystring: receiptQuerySchema,
        response: emptyResponse,
      },
    },
    async ({ query }) => {
      const status = KANNEL_RECEIPT_STATUSES.get(query.status);
      if (status) await recordSmsOutcomes(context, [{ id: query.id, status }]);
      return '';
    },
  );
};

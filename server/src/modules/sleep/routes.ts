import { activationRequestSchema } from '@evenkeel/domain/kits';
import { profileSchema } from '@evenkeel/domain/profile';
import * as z from 'zod';
import { describeRawResponse, noContentResponse, type Routes } from '../../http/routes';
import {
  assertPremium,
  BEARER_SECURITY,
  createUnauthorizedError,
  getBearerToken,
  requireSession,
} from '../auth/authentication';
import { getProfile } from '../profile/queries';
import {
  audioFileNameSchema,
  getAudioContentType,
  getAudioFile,
  storeAudioFile,
} from './audioRelay';
import { activateKit, findHubOwnerId } from './kits';

const MAX_SEGMENT_BYTES = 512 * 1024;
const params = z.object({ fileName: audioFileNameSchema });

export const sleepRoutes: Routes = async (app, { context }) => {
  requireSession(app, context.db);

  app.post(
    '/premium/activate',
    {
      schema: {
        summary: 'Activate a kit',
        body: activationRequestSchema,
        response: { 200: profileSchema },
      },
    },
    async ({ user, body }) => {
      await activateKit(context, user.id, body.code);
      return getProfile(context, user.id);
    },
  );

  app.get(
    '/sleep-audio/:fileName',
    {
      schema: {
        summary: "Get a playlist or segment of the owner's live audio",
        params,
        response: describeRawResponse('application/octet-stream', 'The file'),
      },
    },
    async ({ user, params: { fileName } }, reply) => {
      assertPremium(user);
      const content = await getAudioFile(context.db, user.id, fileName, context.clock.getNow());
      return reply.type(getAudioContentType(fileName)).send(content);
    },
  );
};

export const hubRoutes: Routes = async (app, { context }) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: MAX_SEGMENT_BYTES },
    (_request, body, done) => done(null, body),
  );

  // The token is checked after the body is read: ffmpeg closes the connection without waiting for
  // the response, and Node discards a body that is still unread then.
  app.put(
    '/hub/audio/:fileName',
    {
      schema: {
        summary: "Upload a playlist or segment with the hub's token",
        security: BEARER_SECURITY,
        params,
        body: z.instanceof(Buffer),
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      const userId = await findHubOwnerId(context.db, getBearerToken(request));
      if (!userId) throw createUnauthorizedError();
      await storeAudioFile(context.db, {
        userId,
        fileName: request.params.fileName,
        content: request.body,
        uploadedAt: context.clock.getNow(),
      });
      return reply.status(204).send();
    },
  );
};

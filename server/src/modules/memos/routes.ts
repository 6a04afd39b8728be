import * as z from 'zod';
import { describeRawResponse, idParamsSchema, type Routes } from '../../http/routes';
import { requireSession } from '../auth/authentication';
import { assertMemoSize, openMemoAudio, storeMemoAudio } from './files';

export const memoRoutes: Routes = async (app, { context }) => {
  requireSession(app, context.db);
  // The handler streams the body, whatever its content type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _payload, done) => done(null));

  app.put(
    '/memos/:id/file',
    {
      schema: {
        summary: "Store a synced memo's audio, at most 10 MB",
        params: idParamsSchema,
        response: { 200: z.object({ remotePath: z.string() }) },
      },
    },
    async ({ user, params, headers, raw }) => {
      assertMemoSize(Number(headers['content-length'] ?? 0));
      try {
        return { remotePath: await storeMemoAudio(context, user.id, params.id, raw) };
      } finally {
        // Discards the rest of a refused body, so that the client gets to read the response.
        raw.resume();
      }
    },
  );

  app.get(
    '/memos/:id/file',
    {
      schema: {
        summary: "Get a memo's audio",
        params: idParamsSchema,
        response: describeRawResponse('audio/mp4', 'The audio'),
      },
    },
    async ({ user, params }, reply) => {
      const { stream, byteCount } = await openMemoAudio(context, user.id, params.id);
      return reply.type('audio/mp4').header('content-length', byteCount).send(stream);
    },
  );
};

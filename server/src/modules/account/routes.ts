import { Readable } from 'node:stream';
import { describeRawResponse, noContentResponse, type Routes } from '../../http/routes';
import { requireSession } from '../auth/authentication';
import { runUserTransaction } from '../sync/revisions';
import { deleteAccount } from './deletion';
import { generateExportArchive } from './exportArchive';

export const accountRoutes: Routes = async (app, { context }) => {
  requireSession(app, context.db);

  app.get(
    '/export',
    {
      schema: {
        summary: 'Get all data as JSON, CSV and audio',
        response: describeRawResponse('application/zip', 'The archive'),
      },
    },
    ({ user }, reply) =>
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="evenkeel-export.zip"')
        .send(Readable.from(generateExportArchive(context, user.id), { objectMode: false })),
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account and all its data', response: noContentResponse } },
    async ({ user }, reply) => {
      await runUserTransaction(context, user.id, deleteAccount);
      return reply.status(204).send();
    },
  );
};

import { idSchema } from '@evenkeel/domain/fields';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { ServerContext } from '../context';

/** A module's routes, as a Fastify plugin. */
export type Routes = FastifyPluginAsyncZod<{ context: ServerContext }>;

export const idParamsSchema = z.object({ id: idSchema });
export const noContentResponse = { 204: z.undefined().describe('Done') };

/** The response schema of a route that returns a file or a page. */
export function describeRawResponse(
  contentType: string,
  description: string,
): Record<number, unknown> {
  return { 200: { description, content: { [contentType]: { schema: z.unknown() } } } };
}
